import LivePath from '@tonefall/components/atoms/LivePath'
import PlotLabel from '@tonefall/components/atoms/PlotLabel'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { usePlotDrawing } from '@tonefall/hooks/usePlotDrawing'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { useTheme } from '@tonefall/hooks/useTheme'
import { clamp } from '@tonefall/utils/clamp'
import { range } from 'd3-array'
import React, { memo, useCallback } from 'react'
import { StyleSheet } from 'react-native'
import {
    Easing,
    useDerivedValue,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'

/** The gauge is drawn in these units and scaled to `width`. */
export const GAUGE_VIEW_BOX = { width: 300, height: 186 }

const CENTER = { x: 150, y: 140 }
const RADIUS = 108
const MIN_DB = 20
const MAX_DB = 120
const HALF_SWEEP_RAD = (106 * Math.PI) / 180
/** Exposure above this level can damage hearing. */
const HAZARD_DB = 85
const LEVEL_ANIMATION = { duration: 60, easing: Easing.linear }

function getPoint(levelDb: number, radius: number): { x: number; y: number } {
    'worklet'
    const angleRad =
        HALF_SWEEP_RAD *
        ((2 * (clamp(levelDb, MIN_DB, MAX_DB) - MIN_DB)) / (MAX_DB - MIN_DB) -
            1)
    return {
        x: CENTER.x + radius * Math.sin(angleRad),
        y: CENTER.y - radius * Math.cos(angleRad),
    }
}

/** Two arc segments, so that neither exceeds a half circle. */
function createArcPath(startDb: number, endDb: number, radius: number): string {
    'worklet'
    const start = getPoint(startDb, radius)
    const middle = getPoint(
        (startDb + clamp(endDb, MIN_DB, MAX_DB)) / 2,
        radius,
    )
    const end = getPoint(endDb, radius)
    const arc = `A${radius} ${radius} 0 0 1`
    return `M${start.x} ${start.y}${arc} ${middle.x} ${middle.y}${arc} ${end.x} ${end.y}`
}

const TICKS_PATH = range(MIN_DB, MAX_DB + 1, 5)
    .map(levelDb => {
        const inner = getPoint(levelDb, RADIUS + 10)
        const outer = getPoint(levelDb, RADIUS + (levelDb % 20 === 0 ? 16 : 13))
        return `M${inner.x} ${inner.y}L${outer.x} ${outer.y}`
    })
    .join('')

interface LevelGaugeProps {
    width: number
    isVisible: boolean
}

const LevelGauge: React.FC<LevelGaugeProps> = ({ width, isVisible }) => {
    const { colors } = useTheme()
    const { formatNumber } = useFormatters()
    const { analyzerEngine } = useRuntime()
    const levelDb = useSharedValue(MIN_DB)
    const levelPath = useDerivedValue(() =>
        createArcPath(MIN_DB, levelDb.get(), RADIUS),
    )

    const drawLevel = useCallback(() => {
        const { weightedLevelDb } = analyzerEngine.getLevelReading()
        levelDb.set(withTiming(weightedLevelDb ?? MIN_DB, LEVEL_ANIMATION))
    }, [analyzerEngine, levelDb])
    usePlotDrawing(drawLevel, isVisible)

    const svgProps = {
        width,
        height: (width * GAUGE_VIEW_BOX.height) / GAUGE_VIEW_BOX.width,
        viewBox: `0 0 ${GAUGE_VIEW_BOX.width} ${GAUGE_VIEW_BOX.height}`,
    }

    return (
        <>
            <Svg {...svgProps} fill="none">
                <Path
                    d={TICKS_PATH}
                    stroke={colors.mutedText}
                    strokeOpacity={0.6}
                />
                <Path
                    d={createArcPath(MIN_DB, MAX_DB, RADIUS)}
                    stroke={colors.divider}
                    strokeWidth={12}
                    strokeLinecap="round"
                />
                <Path
                    d={createArcPath(HAZARD_DB, MAX_DB, RADIUS - 11)}
                    stroke={colors.error}
                    strokeWidth={2}
                    strokeLinecap="round"
                />

                {range(MIN_DB, MAX_DB + 1, 20).map(labelDb => (
                    <PlotLabel
                        key={labelDb}
                        {...getPoint(labelDb, RADIUS + 29)}
                    >
                        {formatNumber(labelDb)}
                    </PlotLabel>
                ))}
            </Svg>
            <Svg {...svgProps} style={StyleSheet.absoluteFill}>
                <LivePath
                    path={levelPath}
                    stroke={colors.accent}
                    strokeWidth={12}
                    strokeLinecap="round"
                />
            </Svg>
        </>
    )
}

export default memo(LevelGauge)
