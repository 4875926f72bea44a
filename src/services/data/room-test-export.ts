import { REVERBERATION_BANDS_HZ } from '@tonefall/dsp/room-test/reverberation-time'
import type { RoomTestResult } from '@tonefall/models/room-test'
import { roundNumber } from '@tonefall/utils/round-number'

import type { CsvTable } from './csv-file'

function roundOptionalNumber(
    value: number | null,
    fractionDigitCount: number,
): number | null {
    return value === null ? null : roundNumber(value, fractionDigitCount)
}

/** One table of responses and one of reverberation times; `measured_at` tells the runs apart. */
export function createRoomTestTables(results: RoomTestResult[]): CsvTable[] {
    return [
        {
            name: 'room-response',
            header: ['measured_at', 'freq_hz', 'db'],
            rows: results.flatMap(({ measuredAt, response }) =>
                response.map(({ frequencyHz, levelDb }) => [
                    measuredAt,
                    roundNumber(frequencyHz, 1),
                    roundOptionalNumber(levelDb, 1),
                ]),
            ),
        },
        {
            name: 'room-reverberation',
            header: ['measured_at', 'band_hz', 't20_sec'],
            rows: results.flatMap(({ measuredAt, reverberationTimesSec }) =>
                REVERBERATION_BANDS_HZ.map((bandHz, bandIndex) => [
                    measuredAt,
                    bandHz,
                    roundOptionalNumber(reverberationTimesSec[bandIndex], 2),
                ]),
            ),
        },
    ]
}
