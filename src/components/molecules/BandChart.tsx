import ColormapGradient from '@tonefall/components/atoms/ColormapGradient'
import HorizontalAxis, {
    HORIZONTAL_AXIS_HEIGHT,
} from '@tonefall/components/atoms/HorizontalAxis'
import LivePath, { EMPTY_PATH } from '@tonefall/components/atoms/LivePath'
import PlotLabel from '@tonefall/components/atoms/PlotLabel'
import VerticalAxis from '@tonefall/components/atoms/VerticalAxis'
import { NOMINAL_CENTERS_HZ } from '@tonefall/dsp/band-analyzer'
import { useAnalyzerEvent } from '@tonefall/hooks/useAnalyzerEvent'
import type { HeldBandLevels } from '@tonefall/hooks/useBandLevels'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useSetting } from '@tonefall/hooks/useSetting'
import { useTheme } from '@tonefall/hooks/useTheme'
import { fontFamilies } from '@tonefall/theme/fonts'
import type { PlotSize } from '@tonefall/types/plots'
import {
    createBarsPath,
    createMarkersPath,
    getBandCenterX,
    getBandLevelY,
} from '@tonefall/utils/band-bars'
import { range } from 'd3-array'
import React, { useEffect, useId } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import Svg from 'react-native-svg'

const LEVEL_STEP_DB = 20
const MIN_CEILING_DB = 100
/** Lower levels mean that the band has no signal. */
const MIN_SHOWN_LEVEL_DB = -20
/** Narrower bars have their value written along them. */
const MIN_UPRIGHT_LABEL_SPACING = 20

interface BandChartProps {
    size: PlotSize
    levels: HeldBandLevels
    isVisible: boolean
}

const BandChart: React.FC<BandChartProps> = ({
    size: { width, height },
    levels,
    isVisible,
}) => {
    const { colors } = useTheme()
    const { formatNumber, formatFrequencyTick } = useFormatters()
    const [colormap] = useSetting('colormap')
    const gradientId = useId()
    const barsPath = useSharedValue(EMPTY_PATH)
    const peaksPath = useSharedValue(EMPTY_PATH)

    const { centersHz, levelsDb, peakLevelsDb } = levels
    const area = {
        left: 32,
        right: width - 24,
        top: 28,
        bottom: height - HORIZONTAL_AXIS_HEIGHT,
    }
    const ceilingDb =
        LEVEL_STEP_DB *
        Math.ceil(Math.max(MIN_CEILING_DB, ...peakLevelsDb) / LEVEL_STEP_DB)
    const layout = { area, ceilingDb }
    const getX = (bandIndex: number): number =>
        getBandCenterX(area, bandIndex, centersHz.length)
    const hasUprightValues = getX(1) - getX(0) >= MIN_UPRIGHT_LABEL_SPACING
    const valueY = area.bottom - 12

    const drawBars = (): void => {
        barsPath.set(createBarsPath(layout, levels.levelsDb))
        peaksPath.set(createMarkersPath(layout, levels.peakLevelsDb))
    }
    useAnalyzerEvent('draw', drawBars, isVisible)
    useEffect(drawBars)

    const levelTicks = range(0, ceilingDb + 1, LEVEL_STEP_DB).map(levelDb => ({
        position: getBandLevelY(layout, levelDb),
        label: formatNumber(levelDb),
    }))
    const frequencyTicks = NOMINAL_CENTERS_HZ.octave.map(centerHz => ({
        position: getX(centersHz.indexOf(centerHz)),
        label: formatFrequencyTick(centerHz),
    }))

    return (
        <Svg width={width} height={height}>
            <ColormapGradient
                id={gradientId}
                colormap={colormap}
                startFraction={0.2}
                x1={0}
                y1={area.bottom}
                x2={0}
                y2={getBandLevelY(layout, 90)}
            />
            <VerticalAxis area={area} ticks={levelTicks} unit="dB" />
            <HorizontalAxis
                area={area}
                ticks={frequencyTicks}
                width={width}
                unit="Hz"
            />
            <LivePath path={barsPath} fill={`url(#${gradientId})`} />
            <LivePath
                path={peaksPath}
                stroke={colors.secondaryAccent}
                strokeWidth={2}
            />
            {levelsDb.map((levelDb, bandIndex) => (
                <PlotLabel
                    key={centersHz[bandIndex]}
                    x={getX(bandIndex)}
                    y={valueY}
                    fill={colors.text}
                    fontFamily={fontFamilies.semiBold}
                    fontSize={hasUprightValues ? 12 : 9}
                    transform={
                        hasUprightValues
                            ? undefined
                            : `rotate(-90 ${getX(bandIndex)} ${valueY})`
                    }
                >
                    {formatNumber(
                        levelDb < MIN_SHOWN_LEVEL_DB ? null : levelDb,
                    )}
                </PlotLabel>
            ))}
        </Svg>
    )
}

export default BandChart
