import HorizontalAxis, {
    HORIZONTAL_AXIS_HEIGHT,
} from '@tonefall/components/atoms/HorizontalAxis'
import LivePath, { EMPTY_PATH } from '@tonefall/components/atoms/LivePath'
import VerticalAxis from '@tonefall/components/atoms/VerticalAxis'
import { convertDbToGain } from '@tonefall/dsp/decibels'
import { AmplitudeScale } from '@tonefall/dsp/plots/amplitude-scale'
import {
    createWaveformPath,
    findTriggeredWindow,
    PATH_UNITS_PER_POINT,
} from '@tonefall/dsp/plots/waveform-trace'
import { useAppSelector } from '@tonefall/hooks/useAppSelector'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { usePlotDrawing } from '@tonefall/hooks/usePlotDrawing'
import { usePlotReading } from '@tonefall/hooks/usePlotReading'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { useTheme } from '@tonefall/hooks/useTheme'
import { selectCalibrationOffsetsDb } from '@tonefall/store/reducers/settings'
import { spacing } from '@tonefall/theme/metrics'
import type { PlotSize } from '@tonefall/types/plots'
import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'
import {
    getAreaSize,
    getAreaStyle,
    TOP_OVERLAY_HEIGHT,
    VERTICAL_AXIS_WIDTH,
} from '@tonefall/utils/plot-area'
import { ticks } from 'd3-array'
import React, { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'

const TIME_TICK_SPACING = 72
const AMPLITUDE_TICK_FRACTIONS = [0, 1, -1, 0.5, -0.5]
/** A shorter plot lets its crests pass behind the detection chips. */
const MIN_HEIGHT_BELOW_OVERLAY = 280

interface WaveformPlotProps {
    size: PlotSize
    durationMs: number
    isVisible: boolean
}

const WaveformPlot: React.FC<WaveformPlotProps> = ({
    size,
    durationMs,
    isVisible,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { formatTrimmedNumber } = useFormatters()
    const { analyzerEngine, spectrogramEngine } = useRuntime()
    const offsetsDb = useAppSelector(selectCalibrationOffsetsDb)
    const [amplitudeScale] = useState(() => new AmplitudeScale())
    const path = useSharedValue(EMPTY_PATH)
    const area = {
        left: VERTICAL_AXIS_WIDTH,
        top:
            size.height > MIN_HEIGHT_BELOW_OVERLAY
                ? TOP_OVERLAY_HEIGHT
                : spacing.xl,
        right: size.width - spacing.md,
        bottom: size.height - HORIZONTAL_AXIS_HEIGHT,
    }
    const { width, height } = getAreaSize(area)

    const drawWaveform = useCallback(() => {
        const { recentSamples, history } = spectrogramEngine
        const gain = convertDbToGain(
            offsetsDb[analyzerEngine.getMicrophoneId()] ?? 0,
        )
        const sampleWindow = findTriggeredWindow(
            recentSamples,
            (durationMs * SAMPLE_RATE_HZ) / 1000,
        )
        amplitudeScale.addPeak(
            gain * sampleWindow.peak,
            history.getNewestIndex(),
        )
        path.set(
            createWaveformPath(
                recentSamples,
                sampleWindow,
                amplitudeScale.getLimitPa() / gain,
                { width, height },
            ),
        )
    }, [
        amplitudeScale,
        analyzerEngine,
        durationMs,
        height,
        offsetsDb,
        path,
        spectrogramEngine,
        width,
    ])
    usePlotDrawing(drawWaveform, isVisible)

    const readLimitPa = useCallback(
        () => amplitudeScale.getLimitPa(),
        [amplitudeScale],
    )
    const limitPa = usePlotReading(readLimitPa, isVisible)
    const [limit, unit] =
        limitPa < 1
            ? [1000 * limitPa, t('plots.units.millipascals')]
            : [limitPa, t('plots.units.pascals')]
    const centerY = area.top + height / 2
    const amplitudeTicks = AMPLITUDE_TICK_FRACTIONS.map(fraction => ({
        position: centerY - (fraction * height) / 2,
        label: formatTrimmedNumber(fraction * limit),
    }))
    const timeTicks = ticks(0, durationMs, width / TIME_TICK_SPACING).map(
        timeMs => ({
            position: area.left + (width * timeMs) / durationMs,
            label: formatTrimmedNumber(timeMs),
        }),
    )

    return (
        <>
            <Svg aria-hidden {...size}>
                <VerticalAxis area={area} ticks={amplitudeTicks} unit={unit} />
                <HorizontalAxis
                    hasGrid
                    area={area}
                    ticks={timeTicks}
                    width={size.width}
                    unit={t('plots.units.milliseconds')}
                />
                <Path
                    d={`M${area.left} ${centerY}H${area.right}`}
                    stroke={colors.track}
                />
            </Svg>
            <View
                accessible
                role="img"
                aria-label={t('plots.waveform.summary', {
                    duration: durationMs,
                    limit: formatTrimmedNumber(limit),
                    unit,
                })}
                style={getAreaStyle(area)}
            >
                <Svg
                    width={width}
                    height={height}
                    viewBox={`0 0 ${PATH_UNITS_PER_POINT * width} ${PATH_UNITS_PER_POINT * height}`}
                >
                    <LivePath
                        path={path}
                        stroke={colors.accent}
                        strokeWidth={1.75 * PATH_UNITS_PER_POINT}
                    />
                </Svg>
            </View>
        </>
    )
}

export default WaveformPlot
