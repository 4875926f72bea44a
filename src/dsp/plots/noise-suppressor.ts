import { BIN_COUNT } from '@tonefall/utils/audio-constants'

const SMOOTHING_FACTOR = 0.85
/** Four subwindows of 12 hops span 2.05 s. */
const SUBWINDOW_COUNT = 4
const SUBWINDOW_FRAME_COUNT = 12
/** The first smoothed powers average too few frames for their minimum to be usable. */
const WARM_UP_FRAME_COUNT = 6
/** Mean power of Gaussian noise over the mean minimum of its smoothed power, by simulation. */
const MINIMUM_BIAS_FACTOR = 1.65
const OVER_SUBTRACTION_FACTOR = 3
/** −17 dB. A floor keeps the texture of the noise instead of leaving holes. */
const MIN_POWER_GAIN = 0.02

/**
 * Spectral subtraction with a per-bin noise floor from minimum statistics
 * (R. Martin, "Spectral subtraction based on minimum statistics", 1994).
 */
export class NoiseSuppressor {
    private readonly smoothedPowers = new Float32Array(BIN_COUNT)
    private readonly subwindowMinima = Array.from(
        { length: SUBWINDOW_COUNT },
        () => new Float32Array(BIN_COUNT),
    )
    private readonly windowMinima = new Float32Array(BIN_COUNT)
    private readonly outputPowers = new Float32Array(BIN_COUNT)
    private frameCount = 0

    /** Discards the noise floor. */
    reset(): void {
        this.frameCount = 0
    }

    /** Returns `binPowers` less the noise floor, in an array that the next call reuses. */
    suppress(binPowers: Float32Array): Float32Array {
        const { smoothedPowers, windowMinima, outputPowers, frameCount } = this
        const subwindowMinima = this.advanceSubwindow()
        // A running mean until the exponential average has enough frames.
        const inputWeight = Math.max(1 - SMOOTHING_FACTOR, 1 / (frameCount + 1))
        const subtractionFactor = MINIMUM_BIAS_FACTOR * OVER_SUBTRACTION_FACTOR
        const minGain = MIN_POWER_GAIN

        for (let bin = 0, binCount = BIN_COUNT; bin < binCount; bin++) {
            const power = binPowers[bin]
            const previous = smoothedPowers[bin]
            const smoothed = previous + inputWeight * (power - previous)
            smoothedPowers[bin] = smoothed
            let minimum = windowMinima[bin]
            if (smoothed < subwindowMinima[bin]) {
                subwindowMinima[bin] = smoothed
                if (smoothed < minimum) {
                    minimum = smoothed
                    windowMinima[bin] = smoothed
                }
            }
            const remainder = power - subtractionFactor * minimum
            const floor = minGain * power
            outputPowers[bin] = remainder > floor ? remainder : floor
        }
        this.frameCount++
        return outputPowers
    }

    /** Returns the minima of the current subwindow, which replaces the oldest one when due. */
    private advanceSubwindow(): Float32Array {
        const { frameCount, subwindowMinima, windowMinima } = this
        const subwindowIndex = Math.floor(frameCount / SUBWINDOW_FRAME_COUNT)
        const current = subwindowMinima[subwindowIndex % SUBWINDOW_COUNT]
        if (frameCount <= WARM_UP_FRAME_COUNT) {
            subwindowMinima.forEach(minima => minima.fill(Infinity))
            windowMinima.fill(Infinity)
        } else if (frameCount % SUBWINDOW_FRAME_COUNT === 0) {
            current.fill(Infinity)
            const [first, second, third, fourth] = subwindowMinima
            for (let bin = 0; bin < BIN_COUNT; bin++) {
                windowMinima[bin] = Math.min(
                    first[bin],
                    second[bin],
                    third[bin],
                    fourth[bin],
                )
            }
        }
        return current
    }
}
