/** The largest magnitude in `samples`. */
export function findPeakAmplitude(samples: Float32Array): number {
    let peak = 0
    for (let index = 0, count = samples.length; index < count; index++) {
        const sample = samples[index]
        const magnitude = sample < 0 ? -sample : sample
        if (magnitude > peak) {
            peak = magnitude
        }
    }
    return peak
}
