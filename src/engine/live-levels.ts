import { LevelMeter } from '@tonefall/dsp/level-meter'
import type {
    FrequencyWeighting,
    TimeWeighting,
} from '@tonefall/types/analyzer'
import { HOP_DURATION_SEC } from '@tonefall/utils/audio-constants'

import type { Hop } from './capture-stream'

const OVERLOAD_HOLD_HOP_COUNT = Math.ceil(1 / HOP_DURATION_SEC)

/** The current levels of one uninterrupted capture, as uncalibrated mean squares. */
export class LiveLevels {
    readonly aWeightedMeter = new LevelMeter('A')
    /** The meter of the user's frequency weighting. */
    private selectedMeter = this.aWeightedMeter
    private hasSignal = false
    private hopCountSinceClipping = Infinity

    addHop(hop: Hop, frequencyWeighting: FrequencyWeighting): void {
        this.aWeightedMeter.measureHop(hop.samples)
        if (frequencyWeighting === 'A') {
            this.selectedMeter = this.aWeightedMeter
        } else {
            if (this.selectedMeter.frequencyWeighting !== frequencyWeighting) {
                this.selectedMeter = new LevelMeter(frequencyWeighting)
            }
            this.selectedMeter.measureHop(hop.samples)
        }
        this.hasSignal = hop.samples.some(sample => sample !== 0)
        this.hopCountSinceClipping = hop.isClipped
            ? 0
            : this.hopCountSinceClipping + 1
    }

    /** Null in digital silence, and until a hop was measured with `frequencyWeighting`. */
    getMeanSquare(
        frequencyWeighting: FrequencyWeighting,
        timeWeighting: TimeWeighting,
    ): number | null {
        const meter =
            frequencyWeighting === 'A'
                ? this.aWeightedMeter
                : this.selectedMeter
        return this.hasSignal && meter.frequencyWeighting === frequencyWeighting
            ? meter.getMeanSquare(timeWeighting)
            : null
    }

    /** The highest A-weighted Fast value within the latest hop. */
    getHopMaxMeanSquare(): number {
        return this.aWeightedMeter.fastMeanSquares.reduce((max, meanSquare) =>
            Math.max(max, meanSquare),
        )
    }

    isOverloaded(): boolean {
        return this.hopCountSinceClipping < OVERLOAD_HOLD_HOP_COUNT
    }
}
