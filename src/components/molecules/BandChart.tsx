import ColormapGradient from '@tonefall/components/atoms/ColormapGradient'
import HorizontalAxis, {
    HORIZONTAL_AXIS_HEIGHT,
} from '@tonefall/components/atoms/HorizontalAxis'
import LivePath, { EMPTY_PATH } from '@tonefall/components/atoms/LivePath'
import VerticalAxis from '@tonefall/components/atoms/VerticalAxis'
import { NOMINAL_CENTERS_HZ } from '@tonefall/dsp/band-analyzer'
import type { HeldBandLevels } from '@tonefall/hooks/useBandLevels'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { usePlotDrawing } from '@tonefall/hooks/usePlotDrawing'
import { useSetting } from '@tonefall/hooks/useSetting'
import { useTheme } from '@tonefall/hooks/useTheme'
import type { PlotSize } from '@tonefall/types/plots'
import {
    createBarsPath,
    createMarkersPath,
    getBandCenterX,
    getBandLevelY,
} from '@tonefall/utils/band-bars'
import { range } from 'd3-array'
import React, { useCallback, useId, useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import Svg from 'react-native-svg'

import BandValues from './BandValues'

const LEVEL_STEP_DB = 20
const MIN_CEILING_DB = 100

interface BandChartProps {
    size: PlotSize
    /** As of the latest readout tick. */
    levels: HeldBandLevels
    /** Read on every frame, for the bars. */
    readLevels: () => HeldBandLevels
    isVisible: boolean
}

const BandChart: React.FC<BandChartProps> = ({
    size: { width, height },
    levels,
    readLevels,
    isVisible,
}) => {
    const { colors } = useTheme()
    const { formatNumber, formatFrequencyTick } = useFormatters()
    const [colormap] = useSetting('colormap')
    const gradientId = useId()
    const barsPath = useSharedValue(EMPTY_PATH)
    const peaksPath = useSharedValue(EMPTY_PATH)

    const { centersHz, levelsDb, peakLevelsDb } = levels
    const ceilingDb =
        LEVEL_STEP_DB *
        Math.ceil(Math.max(MIN_CEILING_DB, ...peakLevelsDb) / LEVEL_STEP_DB)
    const layout = useMemo(() => {
        const bottom = height - HORIZONTAL_AXIS_HEIGHT
        return {
            area: { left: 32, right: width - 24, top: 28, bottom },
            ceilingDb,
        }
    }, [ceilingDb, height, width])
    const { area } = layout

    const drawBars = useCallback(() => {
        const latestLevels = readLevels()
        barsPath.set(createBarsPath(layout, latestLevels.levelsDb))
        peaksPath.set(createMarkersPath(layout, latestLevels.peakLevelsDb))
    }, [barsPath, layout, peaksPath, readLevels])
    usePlotDrawing(drawBars, isVisible)

    const levelTicks = range(0, ceilingDb + 1, LEVEL_STEP_DB).map(levelDb => ({
        position: getBandLevelY(layout, levelDb),
        label: formatNumber(levelDb),
    }))
    const frequencyTicks = NOMINAL_CENTERS_HZ.octave.map(centerHz => ({
        position: getBandCenterX(
            area,
            centersHz.indexOf(centerHz),
            centersHz.length,
        ),
        label: formatFrequencyTick(centerHz),
    }))

    return (
        <>
            <Svg width={width} height={height}>
                <VerticalAxis area={area} ticks={levelTicks} unit="dB" />
                <HorizontalAxis
                    area={area}
                    ticks={frequencyTicks}
                    width={width}
                    unit="Hz"
                />
            </Svg>
            <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
                <ColormapGradient
                    id={gradientId}
                    colormap={colormap}
                    startFraction={0.2}
                    x1={0}
                    y1={area.bottom}
                    x2={0}
                    y2={getBandLevelY(layout, 90)}
                />
                <LivePath path={barsPath} fill={`url(#${gradientId})`} />
                <LivePath
                    path={peaksPath}
                    stroke={colors.secondaryAccent}
                    strokeWidth={2}
                />
            </Svg>
            <BandValues area={area} levelsDb={levelsDb} />
        </>
    )
}

export default BandChart
