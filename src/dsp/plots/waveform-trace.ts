import type { PlotSize } from '@tonefall/types/plots'

/** One period of 40 Hz. */
const TRIGGER_SEARCH_SAMPLE_COUNT = 1200

/** Path coordinates are whole numbers of these units, because Hermes formats integers much faster than fractions. */
export const PATH_UNITS_PER_POINT = 10

interface WaveformWindow {
    /** Fractional index of the trigger. */
    startIndex: number
    sampleCount: number
    /** The DC offset, which is not drawn. */
    mean: number
    /** Largest magnitude about the mean. */
    peak: number
}

/**
 * Selects the latest `sampleCount` samples that start at the rising zero
 * crossing before the highest crest. A periodic signal has one such point per
 * period, however many other crossings its harmonics add.
 */
export function findTriggeredWindow(
    samples: Float32Array,
    sampleCount: number,
): WaveformWindow {
    let sum = 0
    for (let index = 0, count = samples.length; index < count; index++) {
        sum += samples[index]
    }
    const mean = sum / samples.length
    const startIndex = findTriggerIndex(
        samples,
        samples.length - sampleCount - 1,
        mean,
    )

    let peak = 0
    for (
        let index = Math.ceil(startIndex), end = startIndex + sampleCount;
        index < end;
        index++
    ) {
        const deviation = samples[index] - mean
        const magnitude = deviation < 0 ? -deviation : deviation
        if (magnitude > peak) {
            peak = magnitude
        }
    }
    return { startIndex, sampleCount, mean, peak }
}

function findTriggerIndex(
    samples: Float32Array,
    latestIndex: number,
    level: number,
): number {
    let crestIndex = latestIndex
    for (
        let index = latestIndex - TRIGGER_SEARCH_SAMPLE_COUNT;
        index < latestIndex;
        index++
    ) {
        if (samples[index] > samples[crestIndex]) {
            crestIndex = index
        }
    }
    for (let index = crestIndex; index > 0; index--) {
        const previous = samples[index - 1]
        if (previous <= level && samples[index] > level) {
            return index - 1 + (level - previous) / (samples[index] - previous)
        }
    }
    return latestIndex
}

/**
 * Returns an SVG path on which ±`limit` spans the height. Where samples are
 * closer than a point, each group is drawn as its minimum and maximum, so that
 * high frequencies show their envelope instead of an alias.
 */
export function createWaveformPath(
    samples: Float32Array,
    { startIndex, sampleCount, mean }: WaveformWindow,
    limit: number,
    { width, height }: PlotSize,
): string {
    const groupSize = Math.ceil(sampleCount / width)
    const xScale = (PATH_UNITS_PER_POINT * width) / sampleCount
    const centerY = (PATH_UNITS_PER_POINT * height) / 2
    const yScale = -centerY / limit
    const endIndex = Math.ceil(startIndex + sampleCount)
    const coordinates: number[] = []
    const addPoint = (index: number): void => {
        coordinates.push(
            Math.round(xScale * (index - startIndex)),
            Math.round(centerY + yScale * (samples[index] - mean)),
        )
    }

    for (
        let first = Math.floor(startIndex);
        first <= endIndex;
        first += groupSize
    ) {
        let minIndex = first
        let maxIndex = first
        for (
            let index = first + 1;
            index < first + groupSize && index <= endIndex;
            index++
        ) {
            if (samples[index] < samples[minIndex]) {
                minIndex = index
            } else if (samples[index] > samples[maxIndex]) {
                maxIndex = index
            }
        }
        addPoint(minIndex < maxIndex ? minIndex : maxIndex)
        if (minIndex !== maxIndex) {
            addPoint(minIndex < maxIndex ? maxIndex : minIndex)
        }
    }
    return `M${coordinates.join(' ')}`
}
