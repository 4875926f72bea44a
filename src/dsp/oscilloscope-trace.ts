import { getSinc } from './windows'

/** A polyline. `x` runs from 0 to 1 across the window; `y` is in full-scale units. */
export interface OscilloscopeTrace {
    x: number[]
    y: number[]
}

/** A window of fewer samples is interpolated up to this many points. */
const MIN_POINT_COUNT = 200
/** A window of more samples than twice this is reduced to each column's extremes. */
const COLUMN_COUNT = 200
/** The trigger is searched over this fraction of a window, which must hold one period. */
const TRIGGER_SEARCH_FRACTION = 0.5
/** Samples on each side of the interpolation kernel; enough for a flat response at 20 kHz. */
const KERNEL_RADIUS = 12

const kernelsByFactor = new Map<number, Float32Array>()

/** The number of samples that `createOscilloscopeTrace` needs for a window. */
export function getTraceSampleCount(windowSampleCount: number): number {
    const spanSampleCount = (1 + TRIGGER_SEARCH_FRACTION) * windowSampleCount
    return Math.ceil(spanSampleCount) + 2 * KERNEL_RADIUS + 2
}

/** Returns one window of `samples`, starting at their first rising zero crossing. */
export function createOscilloscopeTrace(
    samples: Float32Array,
    windowSampleCount: number,
): OscilloscopeTrace {
    const factor = Math.ceil(MIN_POINT_COUNT / windowSampleCount)
    const values = factor > 1 ? upsample(samples, factor) : samples
    const windowLength = windowSampleCount * factor
    const triggerPosition = findRisingZeroCrossing(
        values,
        TRIGGER_SEARCH_FRACTION * windowLength,
    )
    const startIndex = Math.floor(triggerPosition)
    const endIndex = Math.ceil(triggerPosition + windowLength) + 1
    const indices = selectIndices(values, startIndex, endIndex)
    return {
        x: indices.map(index => (index - triggerPosition) / windowLength),
        y: indices.map(index => values[index]),
    }
}

/** Returns a fractional index, or 0 when no crossing precedes `searchLength`. */
function findRisingZeroCrossing(
    values: Float32Array,
    searchLength: number,
): number {
    for (let index = 1; index <= searchLength; index++) {
        const previous = values[index - 1]
        if (previous < 0 && values[index] >= 0) {
            return index - 1 + previous / (previous - values[index])
        }
    }
    return 0
}

/** The ends of the range, and the minimum and maximum of each column in time order. */
function selectIndices(
    values: Float32Array,
    startIndex: number,
    endIndex: number,
): number[] {
    const columnLength = Math.ceil((endIndex - startIndex) / COLUMN_COUNT)
    const indices = [startIndex]
    for (let first = startIndex + 1; first < endIndex; first += columnLength) {
        const stop = Math.min(first + columnLength, endIndex)
        let minIndex = first
        let maxIndex = first
        for (let index = first + 1; index < stop; index++) {
            if (values[index] < values[minIndex]) {
                minIndex = index
            } else if (values[index] > values[maxIndex]) {
                maxIndex = index
            }
        }
        indices.push(Math.min(minIndex, maxIndex))
        if (minIndex !== maxIndex) {
            indices.push(Math.max(minIndex, maxIndex))
        }
    }
    indices.push(endIndex - 1)
    return indices
}

/** Band-limited interpolation, as a converter performs it. Drops `KERNEL_RADIUS` samples at each end. */
function upsample(samples: Float32Array, factor: number): Float32Array {
    const tapCount = 2 * KERNEL_RADIUS
    const kernel = kernelsByFactor.get(factor) ?? createLanczosKernel(factor)
    kernelsByFactor.set(factor, kernel)
    const values = new Float32Array((samples.length - tapCount) * factor)
    for (let index = 0, count = values.length; index < count; index++) {
        const sampleOffset = Math.floor(index / factor)
        const kernelOffset = (index % factor) * tapCount
        let sum = 0
        for (let tap = 0; tap < tapCount; tap++) {
            sum += samples[sampleOffset + tap] * kernel[kernelOffset + tap]
        }
        values[index] = sum
    }
    return values
}

/** One row of `2 * KERNEL_RADIUS` taps for each of the `factor` fractional positions. */
function createLanczosKernel(factor: number): Float32Array {
    const tapCount = 2 * KERNEL_RADIUS
    return new Float32Array(factor * tapCount).map((_, index) => {
        const fraction = Math.floor(index / tapCount) / factor
        const distance = (index % tapCount) - (KERNEL_RADIUS - 1) - fraction
        return getSinc(distance) * getSinc(distance / KERNEL_RADIUS)
    })
}
