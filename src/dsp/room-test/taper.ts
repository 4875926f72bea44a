function getRaisedCosine(fraction: number): number {
    return 0.5 - 0.5 * Math.cos(Math.PI * fraction)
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
