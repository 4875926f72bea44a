import { GuitarStringTracker } from '@tonefall/engine/guitar-string-tracker'
import { PitchTracker } from '@tonefall/engine/pitch-tracker'
import type { GuitarStringReading, PitchReading } from '@tonefall/types/pitch'

const HOP_SAMPLE_COUNT = 683

/** Feeds the complete hops of the 16 kHz `signal` to `tracker`. */
export function pushHops(
    tracker: { push(samples: Float32Array): void },
    signal: Float32Array,
): void {
    for (
        let endIndex = HOP_SAMPLE_COUNT;
        endIndex <= signal.length;
        endIndex += HOP_SAMPLE_COUNT
    ) {
        tracker.push(signal.subarray(endIndex - HOP_SAMPLE_COUNT, endIndex))
    }
}

/** Returns one reading per hop. */
export function trackPitch(signal: Float32Array): (PitchReading | null)[] {
    const readings: (PitchReading | null)[] = []
    pushHops(new PitchTracker(reading => readings.push(reading)), signal)
    return readings
}

/** Returns the offsets of the six strings at the end of `signal`. */
export function trackGuitarStrings(
    signal: Float32Array,
    a4Hz = 440,
): (number | null)[] {
    let lastReadings: GuitarStringReading[] = []
    const tracker = new GuitarStringTracker(readings => {
        lastReadings = readings
    })
    tracker.setA4Hz(a4Hz)
    pushHops(tracker, signal)
    return lastReadings.map(({ offsetCents }) => offsetCents)
}
