import type { RoomTestResult } from '@tonefall/models/room-test'
import type { FrequencyRange } from '@tonefall/utils/frequency-presets'
import { deviation } from 'd3-array'

import { REVERBERATION_BANDS_HZ } from './room-test/reverberation-time'

export const MID_BAND_RANGE: FrequencyRange = { minHz: 500, maxHz: 1000 }
export const VARIATION_RANGE: FrequencyRange = { minHz: 100, maxHz: 10000 }

/** The mean of the 500 Hz and 1 kHz octaves; null unless both were measured. */
export function getMidReverberationTimeSec({
    reverberationTimesSec,
}: RoomTestResult): number | null {
    const lowerSec =
        reverberationTimesSec[
            REVERBERATION_BANDS_HZ.indexOf(MID_BAND_RANGE.minHz)
        ]
    const upperSec =
        reverberationTimesSec[
            REVERBERATION_BANDS_HZ.indexOf(MID_BAND_RANGE.maxHz)
        ]
    return lowerSec === null || upperSec === null
        ? null
        : (lowerSec + upperSec) / 2
}

/** The standard deviation of the measured levels within `VARIATION_RANGE`; null for fewer than two. */
export function getResponseVariationDb({
    response,
}: RoomTestResult): number | null {
    const points = response.filter(
        ({ frequencyHz }) =>
            frequencyHz >= VARIATION_RANGE.minHz &&
            frequencyHz <= VARIATION_RANGE.maxHz,
    )
    return deviation(points, ({ levelDb }) => levelDb) ?? null
}
