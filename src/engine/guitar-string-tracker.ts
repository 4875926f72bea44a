import type { GuitarStringReading } from '@tonefall/types/pitch'
import { DECIMATED_SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'
import { GUITAR_STRINGS } from '@tonefall/utils/guitar-strings'
import { getNoteFrequencyHz, STANDARD_A4_HZ } from '@tonefall/utils/notes'
import FFT from 'fft.js'

const WINDOW_SIZE = 32768
const MIN_PEAK_TO_MEDIAN_RATIO = 30

/** Reports the strongest spectral peak near each open guitar string, once per window. */
export class GuitarStringTracker {
    private readonly onReadings: (readings: GuitarStringReading[]) => void
    private readonly samples = new Float32Array(WINDOW_SIZE)
    private sampleCount = 0
    private a4Hz = STANDARD_A4_HZ

    constructor(onReadings: (readings: GuitarStringReading[]) => void) {
        this.onReadings = onReadings
    }

    setA4Hz(a4Hz: number): void {
        this.a4Hz = a4Hz
    }

    push(samples: Float32Array): void {
        const accepted = samples.subarray(0, WINDOW_SIZE - this.sampleCount)
        this.samples.set(accepted, this.sampleCount)
        this.sampleCount += accepted.length
        if (this.sampleCount === WINDOW_SIZE) {
            this.onReadings(this.measureStrings())
            this.reset()
        }
    }

    reset(): void {
        this.sampleCount = 0
    }

    private measureStrings(): GuitarStringReading[] {
        const fft = new FFT(WINDOW_SIZE)
        const spectrum = fft.createComplexArray()
        fft.realTransform(spectrum, this.samples)
        return GUITAR_STRINGS.map(({ noteName, midiNote }) => {
            const centerBin =
                (getNoteFrequencyHz(midiNote, this.a4Hz) * WINDOW_SIZE) /
                DECIMATED_SAMPLE_RATE_HZ
            const peaks = []
            for (
                let bin = Math.round(centerBin * 0.95);
                bin < centerBin * 1.05;
                bin++
            ) {
                peaks.push({
                    bin,
                    power: spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2,
                })
            }
            peaks.sort((a, b) => b.power - a.power)
            const isHeard =
                peaks[0].power >
                MIN_PEAK_TO_MEDIAN_RATIO * peaks[peaks.length >> 1].power
            return {
                noteName,
                offsetCents: isHeard
                    ? 1200 * Math.log2(peaks[0].bin / centerBin)
                    : null,
            }
        })
    }
}
