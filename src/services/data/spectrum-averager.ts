import type { SpectrumFrame } from '@tonefall/types/analyzer'
import { BIN_COUNT } from '@tonefall/utils/audio-constants'

/** The averager reuses `binPowers`. */
type AverageListener = (timeSec: number, binPowers: Float64Array) => void

/** Averages the power of the FFT frames within each whole second of Unix time. */
export class SpectrumAverager {
    private readonly powerSums = new Float64Array(BIN_COUNT)
    private frameCount = 0
    private timeSec = 0

    constructor(private readonly onAverage: AverageListener) {}

    push({ timeMs, binPowers }: SpectrumFrame): void {
        const timeSec = Math.floor(timeMs / 1000)
        if (timeSec !== this.timeSec) {
            this.finishSecond()
            this.timeSec = timeSec
        }
        const powerSums = this.powerSums
        for (let binIndex = 0; binIndex < BIN_COUNT; binIndex++) {
            powerSums[binIndex] += binPowers[binIndex]
        }
        this.frameCount++
    }

    finishSecond(): void {
        const { frameCount, powerSums } = this
        if (frameCount === 0) {
            return
        }
        for (let binIndex = 0; binIndex < BIN_COUNT; binIndex++) {
            powerSums[binIndex] /= frameCount
        }
        this.onAverage(this.timeSec, powerSums)
        powerSums.fill(0)
        this.frameCount = 0
    }
}
