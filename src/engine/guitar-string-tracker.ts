import { Decimator } from '@tonefall/dsp/decimator'
import { OnsetDetector } from '@tonefall/dsp/guitar/onset-detector'
import { StringEstimator } from '@tonefall/dsp/guitar/string-estimator'
import { StrumSpectrum } from '@tonefall/dsp/guitar/strum-spectrum'
import type { GuitarStringReading } from '@tonefall/types/pitch'
import {
    DECIMATED_SAMPLE_RATE_HZ,
    HOP_SIZE,
} from '@tonefall/utils/audio-constants'
import { GUITAR_STRINGS } from '@tonefall/utils/guitar-strings'
import {
    getIntervalCents,
    getNoteFrequencyHz,
    STANDARD_A4_HZ,
} from '@tonefall/utils/notes'

const DECIMATION_FACTOR = 3
const WINDOW_RATE_HZ = DECIMATED_SAMPLE_RATE_HZ / DECIMATION_FACTOR
/** A first reading from 0.77 s of the strum, and the final one from 1.54 s. */
const WINDOW_SIZES = [4096, 8192]
/** Hops skipped after the last onset, in which the remaining strings are struck. */
const ATTACK_HOP_COUNT = 1
/** The spectrum, E2 with A2, D3 with G3, B3 and E4 each take one hop. */
const STEP_START_STRING_INDICES = [0, 2, 4, 5]

/** One entry per string; null for a string that is not heard. */
type StringFrequenciesHz = (number | null)[]

function createUnheardFrequencies(): StringFrequenciesHz {
    return GUITAR_STRINGS.map(() => null)
}

/** Reports the six open strings after each strum, and repeats that reading once per hop. */
export class GuitarStringTracker {
    private readonly onReadings: (readings: GuitarStringReading[]) => void
    private readonly onsetDetector = new OnsetDetector()
    private readonly decimator = new Decimator(DECIMATION_FACTOR, HOP_SIZE)
    private readonly strumSamples = new Float32Array(Math.max(...WINDOW_SIZES))
    private strumSampleCount = 0
    private hopsSinceOnset = 0
    private pendingWindowSizes: number[] = []
    private analysis: Iterator<void> | null = null
    private a4Hz = STANDARD_A4_HZ
    /** Those of the strum in progress, which `frequenciesHz` copies at each reading. */
    private strumFrequenciesHz = createUnheardFrequencies()
    private frequenciesHz = createUnheardFrequencies()
    private readings = this.createReadings()

    constructor(onReadings: (readings: GuitarStringReading[]) => void) {
        this.onReadings = onReadings
    }

    setA4Hz(a4Hz: number): void {
        this.a4Hz = a4Hz
        this.readings = this.createReadings()
    }

    /** `samples` is one hop at 16 kHz. */
    push(samples: Float32Array): void {
        if (this.onsetDetector.detectOnset(samples)) {
            this.strumSampleCount = 0
            this.hopsSinceOnset = 0
            this.strumFrequenciesHz = createUnheardFrequencies()
            this.pendingWindowSizes = [...WINDOW_SIZES]
        }
        if (this.pendingWindowSizes.length > 0) {
            this.recordStrum(this.decimator.decimate(samples))
        }
        if (this.analysis?.next().done) {
            this.analysis = null
        }
        this.onReadings(this.readings)
    }

    /** Abandons the strum in progress and keeps the last reading. */
    reset(): void {
        this.onsetDetector.reset()
        this.pendingWindowSizes = []
        this.analysis = null
    }

    private recordStrum(samples: Float32Array): void {
        if (this.hopsSinceOnset++ <= ATTACK_HOP_COUNT) {
            return
        }
        const accepted = samples.subarray(
            0,
            this.strumSamples.length - this.strumSampleCount,
        )
        this.strumSamples.set(accepted, this.strumSampleCount)
        this.strumSampleCount += accepted.length
        if (this.strumSampleCount >= this.pendingWindowSizes[0]) {
            this.analysis = this.analyzeStrum(
                this.strumSamples.subarray(0, this.pendingWindowSizes.shift()),
                this.strumFrequenciesHz,
            )
        }
    }

    /**
     * Updates the strings of `strumFrequenciesHz` that are heard in `samples`. The others keep their
     * first reading, because upper partials decay early. Each `yield` ends the work of one hop.
     */
    private *analyzeStrum(
        samples: Float32Array,
        strumFrequenciesHz: StringFrequenciesHz,
    ): Generator<void> {
        const nominalsHz = GUITAR_STRINGS.map(({ midiNote }) =>
            getNoteFrequencyHz(midiNote, this.a4Hz),
        )
        const estimator = new StringEstimator(
            new StrumSpectrum(samples, WINDOW_RATE_HZ),
            nominalsHz,
        )
        const frequenciesHz: StringFrequenciesHz = []
        for (const [stringIndex, nominalHz] of nominalsHz.entries()) {
            if (STEP_START_STRING_INDICES.includes(stringIndex)) {
                yield
            }
            frequenciesHz.push(estimator.estimateFrequencyHz(nominalHz))
        }
        if (estimator.isGuitarSound()) {
            frequenciesHz.forEach((frequencyHz, index) => {
                strumFrequenciesHz[index] =
                    frequencyHz ?? strumFrequenciesHz[index]
            })
            this.frequenciesHz = [...strumFrequenciesHz]
            this.readings = this.createReadings()
        }
    }

    private createReadings(): GuitarStringReading[] {
        return GUITAR_STRINGS.map(({ noteName, midiNote }, index) => {
            const frequencyHz = this.frequenciesHz[index]
            return {
                noteName,
                offsetCents:
                    frequencyHz === null
                        ? null
                        : getIntervalCents(
                              frequencyHz,
                              getNoteFrequencyHz(midiNote, this.a4Hz),
                          ),
            }
        })
    }
}
