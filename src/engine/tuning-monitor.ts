import { computeMedian } from '@tonefall/dsp/quantiles'
import type { PitchReading } from '@tonefall/types/pitch'
import {
    findNearestNote,
    getIntervalCents,
    type Note,
} from '@tonefall/utils/notes'
import {
    getTuningStatus,
    IN_TUNE_TOLERANCE_CENTS,
    type TuningStatus,
} from '@tonefall/utils/tuning'

/** A pitch is shown after this many consecutive readings, which excludes those of an attack. */
const MIN_READING_COUNT = 3
const MEDIAN_READING_COUNT = 5
/** A larger step between two readings starts a new run. */
const MAX_STEP_CENTS = 80
/** The last tuning stays through a gap of up to 0.34 s. */
const MAX_GAP_HOP_COUNT = 8

/** A note that is in tune stays so within this much more, so that the status does not flicker. */
const HYSTERESIS_CENTS = 1
/** `onSettled` is called after 0.26 s in tune. */
const SETTLING_HOP_COUNT = 6
/** A settled note can settle again once it has been this far off. */
const UNSETTLED_CENTS = 10

export interface Tuning {
    frequencyHz: number
    note: Note
    status: TuningStatus
}

/** Smooths the pitch readings for the Mono tuner, and reports once when a note settles in tune. */
export class TuningMonitor {
    private readonly onSettled: () => void
    private recentFrequenciesHz: number[] = []
    private tuning: Tuning | null = null
    private gapHopCount = 0
    private inTuneHopCount = 0
    private settledMidiNote: number | null = null

    constructor(onSettled: () => void) {
        this.onSettled = onSettled
    }

    /** Call once per hop. Returns the tuning to show. */
    addReading(reading: PitchReading | null, a4Hz: number): Tuning | null {
        const frequencyHz = this.smoothFrequency(reading)
        if (frequencyHz !== undefined) {
            this.gapHopCount = 0
            this.tuning = this.createTuning(frequencyHz, a4Hz)
            this.detectSettling(this.tuning)
        } else if (++this.gapHopCount > MAX_GAP_HOP_COUNT) {
            this.tuning = null
            this.inTuneHopCount = 0
            this.settledMidiNote = null
        }
        return this.tuning
    }

    private smoothFrequency(reading: PitchReading | null): number | undefined {
        if (!reading) {
            this.recentFrequenciesHz = []
            return undefined
        }
        const isSameRun = this.recentFrequenciesHz
            .slice(-1)
            .every(
                previousHz =>
                    Math.abs(
                        getIntervalCents(reading.frequencyHz, previousHz),
                    ) < MAX_STEP_CENTS,
            )
        const run = [
            ...(isSameRun ? this.recentFrequenciesHz : []),
            reading.frequencyHz,
        ]
        this.recentFrequenciesHz = run.slice(-MEDIAN_READING_COUNT)
        return run.length >= MIN_READING_COUNT
            ? computeMedian(this.recentFrequenciesHz)
            : undefined
    }

    private createTuning(frequencyHz: number, a4Hz: number): Tuning {
        const note = findNearestNote(frequencyHz, a4Hz)
        const hysteresisCents =
            this.tuning?.status === 'inTune' ? HYSTERESIS_CENTS : 0
        const status = getTuningStatus(
            note.offsetCents,
            IN_TUNE_TOLERANCE_CENTS + hysteresisCents,
        )
        return { frequencyHz, note, status }
    }

    private detectSettling({ note, status }: Tuning): void {
        this.inTuneHopCount = status === 'inTune' ? this.inTuneHopCount + 1 : 0
        if (Math.abs(note.offsetCents) > UNSETTLED_CENTS) {
            this.settledMidiNote = null
        }
        if (
            this.inTuneHopCount >= SETTLING_HOP_COUNT &&
            this.settledMidiNote !== note.midiNote
        ) {
            this.settledMidiNote = note.midiNote
            this.onSettled()
        }
    }
}
