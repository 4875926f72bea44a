import LivePath, { EMPTY_PATH } from '@tonefall/components/atoms/LivePath'
import { BinColumns } from '@tonefall/dsp/plots/bin-columns'
import { createSpectrumPath } from '@tonefall/dsp/plots/spectrum-paths'
import type { AveragedSpectrum } from '@tonefall/engine/plots/averaged-spectrum'
import { usePlotDrawing } from '@tonefall/hooks/usePlotDrawing'
import { usePlotReading } from '@tonefall/hooks/usePlotReading'
import { useTheme } from '@tonefall/hooks/useTheme'
import type {
    FrequencyAxis,
    LevelRange,
    PlotPoint,
} from '@tonefall/types/plots'
import { clamp } from '@tonefall/utils/clamp'
import { getAxisFraction } from '@tonefall/utils/frequency-axis'
import { getLevelFraction } from '@tonefall/utils/level-axis'
import React, { useCallback, useId, useMemo } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import Svg, { Defs, LinearGradient, Stop } from 'react-native-svg'

import PeakMarker from './PeakMarker'

const MAX_COLUMN_COUNT = 360

interface SpectrumTracesProps {
    spectrum: AveragedSpectrum
    axis: FrequencyAxis
    levelAxis: LevelRange
    width: number
    height: number
    hasPeakMarker: boolean
    isVisible: boolean
}

/** The live trace, the peak hold trace and the peak marker. */
const SpectrumTraces: React.FC<SpectrumTracesProps> = ({
    spectrum,
    axis,
    levelAxis,
    width,
    height,
    hasPeakMarker,
    isVisible,
}) => {
    const { colors } = useTheme()
    const gradientId = useId()
    const livePath = useSharedValue(EMPTY_PATH)
    const heldPath = useSharedValue(EMPTY_PATH)
    const peakPosition = useSharedValue<PlotPoint>({ x: 0, y: height })
    const columns = useMemo(
        () => new BinColumns(axis, Math.min(width, MAX_COLUMN_COUNT)),
        [axis, width],
    )

    const drawTraces = useCallback(() => {
        spectrum.update()
        livePath.set(
            createSpectrumPath(columns, spectrum.displayedPowers, levelAxis, {
                width,
                height,
            }),
        )
        heldPath.set(
            createSpectrumPath(columns, spectrum.heldPowers, levelAxis, {
                width,
                height,
            }),
        )
        const peak = spectrum.findDisplayedPeak(axis)
        if (peak) {
            peakPosition.set({
                x: width * clamp(getAxisFraction(axis, peak.frequencyHz), 0, 1),
                y: height * (1 - getLevelFraction(levelAxis, peak.levelDb)),
            })
        }
    }, [
        axis,
        columns,
        heldPath,
        height,
        levelAxis,
        livePath,
        peakPosition,
        spectrum,
        width,
    ])
    usePlotDrawing(drawTraces, isVisible)

    const readPeak = useCallback(() => {
        const peak = spectrum.findMeasuredPeak(axis)
        return peak && peak.levelDb > levelAxis.minDb ? peak : null
    }, [axis, levelAxis, spectrum])
    const peak = usePlotReading(readPeak, isVisible)

    return (
        <>
            <Svg aria-hidden width={width} height={height}>
                <Defs>
                    <LinearGradient
                        id={gradientId}
                        gradientUnits="userSpaceOnUse"
                        x1={0}
                        y1={0}
                        x2={0}
                        y2={height}
                    >
                        <Stop
                            offset={0}
                            stopColor={colors.accent}
                            stopOpacity={0.55}
                        />
                        <Stop
                            offset={1}
                            stopColor={colors.accent}
                            stopOpacity={0.06}
                        />
                    </LinearGradient>
                </Defs>
                <LivePath
                    path={heldPath}
                    stroke={colors.secondaryAccent}
                    strokeOpacity={0.7}
                />
                <LivePath
                    path={livePath}
                    stroke={colors.accent}
                    strokeWidth={1.5}
                    fill={`url(#${gradientId})`}
                />
            </Svg>
            {hasPeakMarker && peak && (
                <PeakMarker
                    peak={peak}
                    position={peakPosition}
                    plotWidth={width}
                />
            )}
        </>
    )
}

export default SpectrumTraces
