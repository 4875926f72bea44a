import { OctaveStabilizer } from '@tonefall/dsp/pitch/octave-stabilizer'
import {
    PeriodRefiner,
    REFINEMENT_FRAME_SIZE,
} from '@tonefall/dsp/pitch/period-refiner'
import { estimatePeriod, YIN_FRAME_SIZE } from '@tonefall/dsp/pitch/yin'
import type { PitchReading } from '@tonefall/types/pitch'
import { DECIMATED_SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'

const MIN_CLARITY = 0.8
/** 40 to 2,000 Hz, with a margin for the measurement error at both limits. */
const MIN_FREQUENCY_HZ = 39.8
const MAX_FREQUENCY_HZ = 2010

/** Reports the pitch of the 16 kHz stream once per hop. */
export class PitchTracker {
    private readonly onReading: (reading: PitchReading | null) => void
    private readonly frame = new Float32Array(REFINEMENT_FRAME_SIZE)
    private readonly yinFrame = this.frame.subarray(-YIN_FRAME_SIZE)
    private readonly refiner = new PeriodRefiner()
    private readonly stabilizer = new OctaveStabilizer()

    constructor(onReading: (reading: PitchReading | null) => void) {
        this.onReading = onReading
    }

    /** `samples` is one hop. */
    push(samples: Float32Array): void {
        this.frame.set(this.frame.subarray(samples.length))
        this.frame.set(samples, this.frame.length - samples.length)
        this.onReading(
            this.stabilizer.stabilizeReading(this.measurePitch(), samples),
        )
    }

    reset(): void {
        this.frame.fill(0)
        this.stabilizer.reset()
    }

    private measurePitch(): PitchReading | null {
        const estimate = estimatePeriod(this.yinFrame)
        if (!estimate || 1 - estimate.aperiodicity < MIN_CLARITY) {
            return null
        }
        const frequencyHz =
            DECIMATED_SAMPLE_RATE_HZ /
            this.refiner.refinePeriod(this.frame, estimate.period)
        return frequencyHz >= MIN_FREQUENCY_HZ &&
            frequencyHz <= MAX_FREQUENCY_HZ
            ? { frequencyHz, clarity: 1 - estimate.aperiodicity }
            : null
    }
}
