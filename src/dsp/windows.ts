/** Rises from 0 to 1 as `fraction` does. From 0 to 2 it is the Hann window. */
export function getRaisedCosine(fraction: number): number {
    return 0.5 - 0.5 * Math.cos(Math.PI * fraction)
}

/** The periodic Hann window, whose sum is `size` / 2. */
export function createHannWindow(size: number): Float64Array {
    return new Float64Array(size).map((_, index) =>
        getRaisedCosine((2 * index) / size),
    )
}

/** The normalized sinc function, sin(π·x) / (π·x). */
export function getSinc(x: number): number {
    return x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x)
}

/** Fades both ends of `samples` in place with a raised cosine. */
export function applyTaper(
    samples: Float32Array,
    fadeInSampleCount: number,
    fadeOutSampleCount: number,
): void {
    for (let index = 0; index < fadeInSampleCount; index++) {
        samples[index] *= getRaisedCosine(index / fadeInSampleCount)
    }
    const lastIndex = samples.length - 1
    for (let index = 0; index < fadeOutSampleCount; index++) {
        samples[lastIndex - index] *= getRaisedCosine(
            index / fadeOutSampleCount,
        )
    }
}
