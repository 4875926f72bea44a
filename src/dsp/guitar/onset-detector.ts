const HISTORY_HOP_COUNT = 5
/** A rise of 3 dB above the preceding hops. The latest of them is left out, because a slow strum rises over two. */
const ONSET_POWER_RATIO = 2

/**
 * Detects attacks from the energy of the signal's first difference. That emphasizes the upper
 * partials, which decay first, so a strum stands out while the previous one still rings.
 */
export class OnsetDetector {
    private recentEnergies: number[] = []

    detectOnset(samples: Float32Array): boolean {
        let energy = 0
        for (let index = 1; index < samples.length; index++) {
            const difference = samples[index] - samples[index - 1]
            energy += difference * difference
        }
        const isOnset =
            energy >
            ONSET_POWER_RATIO * Math.max(0, ...this.recentEnergies.slice(0, -1))
        this.recentEnergies = [...this.recentEnergies, energy].slice(
            -HISTORY_HOP_COUNT,
        )
        return isOnset
    }

    reset(): void {
        this.recentEnergies = []
    }
}
