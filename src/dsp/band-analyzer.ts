import type { BandLevels, BandResolution } from '@tonefall/types/analyzer'
import {
    HOP_DURATION_SEC,
    HOP_SIZE,
    SAMPLE_RATE_HZ,
} from '@tonefall/utils/audio-constants'

import { BandFilter } from './band-filter'
import { convertPowerToDb } from './decibels'
import { Decimator } from './decimator'
import { getSmoothingFactor } from './time-weighting'

export const NOMINAL_CENTERS_HZ: Record<BandResolution, readonly number[]> = {
    octave: [31.5, 63, 125, 250, 500, 1000, 2000, 4000, 8000, 16000],
    thirdOctave: [
        25, 31.5, 40, 50, 63, 80, 100, 125, 160, 200, 250, 315, 400, 500, 630,
        800, 1000, 1250, 1600, 2000, 2500, 3150, 4000, 5000, 6300, 8000, 10000,
        12500, 16000, 20000,
    ],
}

/** The base-ten octave of IEC 61260-1. */
const OCTAVE_RATIO = 10 ** 0.3
/** The lower edge of the 31.5 Hz octave, and of the 25 Hz third-octave. */
const LOWEST_EDGE_HZ = 1000 * OCTAVE_RATIO ** -5.5
/** The two highest octaves run at 48 kHz, and each lower one at half the rate of the next. */
const HALVING_COUNT = 8
const FAST_SMOOTHING_FACTOR = getSmoothingFactor('fast', HOP_DURATION_SEC)

interface Band {
    filter: BandFilter
    halvingCount: number
    fastMeanSquare: number
    meanSquareSum: number
}

function createBand(index: number, bandsPerOctave: number): Band {
    const octaveIndex = Math.floor(index / bandsPerOctave)
    const halvingCount = Math.max(0, HALVING_COUNT - octaveIndex)
    const filter = new BandFilter(
        LOWEST_EDGE_HZ * OCTAVE_RATIO ** (index / bandsPerOctave),
        LOWEST_EDGE_HZ * OCTAVE_RATIO ** ((index + 1) / bandsPerOctave),
        SAMPLE_RATE_HZ / 2 ** halvingCount,
    )
    return { filter, halvingCount, fastMeanSquare: 0, meanSquareSum: 0 }
}

/** A multirate octave or third-octave filter bank. */
export class BandAnalyzer {
    readonly resolution: BandResolution
    private readonly bands: Band[]
    private readonly decimators = Array.from(
        { length: HALVING_COUNT },
        (_, index) => new Decimator(2, HOP_SIZE / 2 ** index),
    )
    private readonly levels: BandLevels
    private hopCount = 0

    constructor(resolution: BandResolution) {
        const nominalCentersHz = NOMINAL_CENTERS_HZ[resolution]
        this.resolution = resolution
        this.bands = nominalCentersHz.map((_, index) =>
            createBand(index, resolution === 'octave' ? 1 : 3),
        )
        this.levels = {
            nominalCentersHz,
            levelsDb: new Float32Array(nominalCentersHz.length),
            equivalentLevelsDb: new Float32Array(nominalCentersHz.length),
        }
    }

    /** Levels are those of the mean square times `powerScale`. The next call reuses the result. */
    analyzeHop(hop: Float32Array, powerScale: number): BandLevels {
        const signals = [hop]
        this.decimators.forEach((decimator, index) =>
            signals.push(decimator.decimate(signals[index])),
        )
        this.hopCount++

        this.bands.forEach((band, index) => {
            const meanSquare = band.filter.measureMeanSquare(
                signals[band.halvingCount],
            )
            band.fastMeanSquare +=
                FAST_SMOOTHING_FACTOR * (meanSquare - band.fastMeanSquare)
            band.meanSquareSum += meanSquare
            this.levels.levelsDb[index] = convertPowerToDb(
                band.fastMeanSquare * powerScale,
            )
            this.levels.equivalentLevelsDb[index] = convertPowerToDb(
                (band.meanSquareSum / this.hopCount) * powerScale,
            )
        })
        return this.levels
    }
}
