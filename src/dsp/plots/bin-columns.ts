import type { FrequencyAxis } from '@tonefall/types/plots'
import { BIN_COUNT, BIN_WIDTH_HZ } from '@tonefall/utils/audio-constants'
import { getAxisFraction } from '@tonefall/utils/frequency-axis'

/**
 * Groups FFT bins into the columns of a plot. A column without a bin is left
 * out, and the bins next to the axis are included, so that a line through the
 * columns reaches both ends.
 */
export class BinColumns {
    /** Position of each column on the axis; the first and last may lie outside 0 to 1. */
    readonly fractions: number[]
    /** The first bin of each column, and the end of the last column. */
    private readonly boundaryBins: number[] = []
    private readonly maxima: Float32Array

    constructor(axis: FrequencyAxis, columnCount: number) {
        const firstBin = Math.floor(axis.minHz / BIN_WIDTH_HZ)
        const lastBin = Math.min(
            Math.ceil(axis.maxHz / BIN_WIDTH_HZ),
            BIN_COUNT - 1,
        )
        const getFraction = (bin: number): number =>
            getAxisFraction(axis, bin * BIN_WIDTH_HZ)

        let previousColumnIndex = NaN
        for (let bin = firstBin; bin <= lastBin; bin++) {
            const columnIndex = Math.floor(getFraction(bin) * columnCount)
            if (columnIndex !== previousColumnIndex) {
                this.boundaryBins.push(bin)
                previousColumnIndex = columnIndex
            }
        }
        this.fractions = this.boundaryBins.map((bin, index) => {
            const endBin = this.boundaryBins[index + 1] ?? lastBin + 1
            return getFraction((bin + endBin - 1) / 2)
        })
        this.boundaryBins.push(lastBin + 1)
        this.maxima = new Float32Array(this.fractions.length)
    }

    /**
     * Returns the maximum of each column, in an array that the next call
     * reuses. A mean would lower a narrow tone, and sampling would skip it.
     */
    findMaxima(binValues: Float32Array | Uint8ClampedArray): Float32Array {
        const { boundaryBins, maxima } = this
        let bin = boundaryBins[0]
        for (let column = 0, count = maxima.length; column < count; column++) {
            let maximum = 0
            for (const endBin = boundaryBins[column + 1]; bin < endBin; bin++) {
                const value = binValues[bin]
                if (value > maximum) {
                    maximum = value
                }
            }
            maxima[column] = maximum
        }
        return maxima
    }
}
