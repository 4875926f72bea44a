import FFT from 'fft.js'

const BLOCK_SIZE = 16384
const TRANSFORM_SIZE = 2 * BLOCK_SIZE
/** Real and imaginary parts of the bins from 0 Hz to the Nyquist frequency. */
const HALF_SPECTRUM_LENGTH = TRANSFORM_SIZE + 2

/** Adds `signal` times the complex conjugate of `reference` to `sum`. */
function addConjugateProduct(
    sum: Float64Array,
    signal: Float32Array,
    reference: Float32Array,
): void {
    for (let index = 0, length = signal.length; index < length; index += 2) {
        const signalReal = signal[index]
        const signalImaginary = signal[index + 1]
        const referenceReal = reference[index]
        const referenceImaginary = reference[index + 1]
        sum[index] +=
            signalReal * referenceReal + signalImaginary * referenceImaginary
        sum[index + 1] +=
            signalImaginary * referenceReal - signalReal * referenceImaginary
    }
}

function copyRealParts(
    complexSamples: Float64Array,
    output: Float32Array,
): void {
    for (let index = 0; index < output.length; index++) {
        output[index] = complexSamples[2 * index]
    }
}

/**
 * Fills `lags[lag]` with `Σ signal[n + lag] · reference[n]` by uniformly
 * partitioned overlap-save. Yields its progress, from 0 to 1, between short steps.
 */
export function* crossCorrelate(
    signal: Float32Array,
    reference: Float32Array,
    lags: Float32Array,
): Generator<number, void> {
    const fft = new FFT(TRANSFORM_SIZE)
    const input = new Float32Array(TRANSFORM_SIZE)
    const output = new Float64Array(2 * TRANSFORM_SIZE)
    const productSum = new Float64Array(2 * TRANSFORM_SIZE)

    function transformSegment(
        samples: Float32Array,
        start: number,
        length: number,
    ): Float32Array {
        input.fill(0).set(samples.subarray(start, start + length))
        fft.realTransform(output, input)
        return new Float32Array(output.subarray(0, HALF_SPECTRUM_LENGTH))
    }

    const partitionCount = Math.ceil(reference.length / BLOCK_SIZE)
    const blockCount = Math.ceil(lags.length / BLOCK_SIZE)
    const stepCount = partitionCount + blockCount
    const referenceSpectra: Float32Array[] = []
    const signalSpectra: Float32Array[] = []

    for (let partition = 0; partition < partitionCount; partition++) {
        const start = partition * BLOCK_SIZE
        referenceSpectra.push(transformSegment(reference, start, BLOCK_SIZE))
        signalSpectra.push(transformSegment(signal, start, TRANSFORM_SIZE))
        yield (partition + 1) / stepCount
    }
    for (let block = 0; block < blockCount; block++) {
        productSum.fill(0)
        referenceSpectra.forEach((spectrum, partition) =>
            addConjugateProduct(productSum, signalSpectra[partition], spectrum),
        )
        fft.completeSpectrum(productSum)
        fft.inverseTransform(output, productSum)
        const start = block * BLOCK_SIZE
        copyRealParts(output, lags.subarray(start, start + BLOCK_SIZE))

        const nextStart = start + partitionCount * BLOCK_SIZE
        signalSpectra.shift()
        signalSpectra.push(transformSegment(signal, nextStart, TRANSFORM_SIZE))
        yield (partitionCount + block + 1) / stepCount
    }
}
