import { GuitarStringTracker } from '@tonefall/engine/guitar-string-tracker'
import { PitchTracker } from '@tonefall/engine/pitch-tracker'
import type { GuitarStringReading, PitchReading } from '@tonefall/types/pitch'
import { getIntervalCents } from '@tonefall/utils/notes'
import { sort } from 'd3-array'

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

/** Returns the error of each reading in cents, infinite for a missing one. Skips the first 0.17 s. */
export function measurePitchErrorsCents(
    signal: Float32Array,
    expectedHz: number,
): number[] {
    return trackPitch(signal)
        .slice(4)
        .map(reading =>
            reading
                ? Math.abs(getIntervalCents(reading.frequencyHz, expectedHz))
                : Infinity,
        )
}

/** The nearest-rank percentile, which allows infinite values. */
export function get95thPercentile(values: number[]): number {
    return sort(values)[Math.ceil(0.95 * values.length) - 1]
}
