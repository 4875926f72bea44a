import type {
    FrequencyWeighting,
    TimeWeighting,
} from '@tonefall/types/analyzer'
import { HOP_SIZE, SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'
import { mean } from 'd3-array'

import { getSmoothingFactor } from './time-weighting'
import { SEGMENT_SIZE, WeightingFilter } from './weighting-filter'

export const SEGMENTS_PER_HOP = HOP_SIZE / SEGMENT_SIZE
export const SEGMENT_DURATION_SEC = SEGMENT_SIZE / SAMPLE_RATE_HZ

const FAST_SMOOTHING_FACTOR = getSmoothingFactor('fast', SEGMENT_DURATION_SEC)
const SLOW_SMOOTHING_FACTOR = getSmoothingFactor('slow', SEGMENT_DURATION_SEC)

/** 5 ms, in which the filter's response to the abrupt start dies away. */
const START_UP_SEGMENT_COUNT = 4

/** One frequency weighting with its Fast and Slow averages, as mean squares of the input. */
export class LevelMeter {
    readonly frequencyWeighting: FrequencyWeighting
    /** The latest hop, segment by segment, without time weighting. */
    readonly meanSquares = new Float64Array(SEGMENTS_PER_HOP)
    /** The Fast average after each segment of the latest hop. */
    readonly fastMeanSquares = new Float64Array(SEGMENTS_PER_HOP)
    private readonly filter: WeightingFilter
    private readonly averages: Record<TimeWeighting, number> = {
        fast: 0,
        slow: 0,
    }
    private isStartingUp = true

    constructor(frequencyWeighting: FrequencyWeighting) {
        this.frequencyWeighting = frequencyWeighting
        this.filter = new WeightingFilter(frequencyWeighting)
    }

    measureHop(hop: Float32Array): void {
        const { meanSquares, fastMeanSquares, averages } = this
        this.filter.measureSegments(hop, meanSquares)
        if (this.isStartingUp) {
            this.isStartingUp = false
            const settledMean = mean(
                meanSquares.subarray(START_UP_SEGMENT_COUNT),
            )!
            meanSquares.fill(settledMean, 0, START_UP_SEGMENT_COUNT)
        }
        for (let segment = 0; segment < SEGMENTS_PER_HOP; segment++) {
            const meanSquare = meanSquares[segment]
            averages.fast +=
                FAST_SMOOTHING_FACTOR * (meanSquare - averages.fast)
            averages.slow +=
                SLOW_SMOOTHING_FACTOR * (meanSquare - averages.slow)
            fastMeanSquares[segment] = averages.fast
        }
    }

    getMeanSquare(timeWeighting: TimeWeighting): number {
        return this.averages[timeWeighting]
    }
}
