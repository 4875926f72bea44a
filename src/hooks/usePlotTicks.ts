import type { FrequencyAxis, LevelRange } from '@tonefall/types/plots'
import type { AxisTick } from '@tonefall/utils/axis-ticks'
import {
    getAxisFraction,
    getFrequencyTicks,
} from '@tonefall/utils/frequency-axis'
import { getLevelFraction } from '@tonefall/utils/level-axis'
import { ticks } from 'd3-array'
import { useTranslation } from 'react-i18next'

import { useFormatters } from './useFormatters'

const FREQUENCY_TICK_SPACING = 60
const LEVEL_TICK_SPACING = 56
const MIN_TICK_COUNT = 3

/** `start` and `end` are the positions of the axis's minimum and maximum. */
interface PlotTicks {
    createFrequencyTicks: (
        axis: FrequencyAxis,
        start: number,
        end: number,
    ) => AxisTick[]
    createLevelTicks: (
        range: LevelRange,
        start: number,
        end: number,
    ) => AxisTick[]
    /** The label of a time axis, `ageSec` before now. */
    formatAgeTick: (ageSec: number) => string
}

export function usePlotTicks(): PlotTicks {
    const { t } = useTranslation()
    const { formatFrequencyTick, formatNumber, formatTrimmedNumber } =
        useFormatters()

    return {
        createFrequencyTicks: (axis, start, end) =>
            getFrequencyTicks(
                axis,
                Math.max(
                    MIN_TICK_COUNT,
                    Math.abs(end - start) / FREQUENCY_TICK_SPACING,
                ),
            ).map(({ frequencyHz, isLabelled }) => ({
                position:
                    start + (end - start) * getAxisFraction(axis, frequencyHz),
                label: isLabelled ? formatFrequencyTick(frequencyHz) : '',
            })),
        createLevelTicks: (range, start, end) =>
            ticks(
                range.minDb,
                range.maxDb,
                Math.max(
                    MIN_TICK_COUNT,
                    Math.abs(end - start) / LEVEL_TICK_SPACING,
                ),
            ).map(levelDb => ({
                position:
                    start + (end - start) * getLevelFraction(range, levelDb),
                label: formatNumber(levelDb),
            })),
        formatAgeTick: ageSec =>
            ageSec === 0
                ? t('common.now')
                : t('common.duration.seconds', {
                      seconds: formatTrimmedNumber(-ageSec),
                  }),
    }
}
