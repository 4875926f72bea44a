import { TuningMonitor } from '@tonefall/engine/tuning-monitor'

/** Each offset is one hop, in cents from 440 Hz; null is a hop without a pitch. */
function monitorOffsets(...offsetsCents) {
    const onSettled = jest.fn()
    const monitor = new TuningMonitor(onSettled)
    const tunings = offsetsCents
        .flat()
        .map(offset =>
            monitor.addReading(
                offset === null
                    ? null
                    : { frequencyHz: 440 * 2 ** (offset / 1200), clarity: 1 },
                440,
            ),
        )
    return { tunings, lastTuning: tunings.at(-1), onSettled }
}

const repeatOffset = (offsetCents, hopCount = 20) =>
    Array(hopCount).fill(offsetCents)

it.each([
    [-4, 'flat'],
    [-3, 'inTune'],
    [3, 'inTune'],
    [4, 'sharp'],
])('rates %d cents as %s', (offsetCents, status) => {
    expect(monitorOffsets(repeatOffset(offsetCents)).lastTuning.status).toBe(
        status,
    )
})

it('keeps a note in tune that drifts to 4 cents', () => {
    expect(
        monitorOffsets(repeatOffset(3), repeatOffset(4)).lastTuning.status,
    ).toBe('inTune')
})

it('never shows the two wrong readings of an attack', () => {
    const { tunings } = monitorOffsets(-1200, -1200, repeatOffset(0))

    expect(new Set(tunings.map(tuning => tuning?.note.noteName))).toEqual(
        new Set([undefined, 'A4']),
    )
})

it('ignores a single outlier', () => {
    expect(
        monitorOffsets(repeatOffset(10), 30).lastTuning.note.offsetCents,
    ).toBeCloseTo(10)
})

it('keeps the note through a gap of 0.2 s', () => {
    expect(
        monitorOffsets(repeatOffset(0), repeatOffset(null, 5)).lastTuning.note
            .noteName,
    ).toBe('A4')
})

it('clears the note after a gap of 0.5 s', () => {
    expect(
        monitorOffsets(repeatOffset(0), repeatOffset(null, 12)).lastTuning,
    ).toBeNull()
})

describe('settling', () => {
    it.each([
        ['once for a sustained note', [0, 0, 0], 1],
        ['once for a note that wavers at the limit', [0, 6, 0], 1],
        ['again after the note was detuned', [0, 20, 0], 2],
        ['again after silence', [0, null, 0], 2],
        ['again for another note', [0, 500], 2],
    ])('is reported %s', (_name, offsetsCents, expectedCount) => {
        const { onSettled } = monitorOffsets(
            ...offsetsCents.map(offset => repeatOffset(offset)),
        )

        expect(onSettled).toHaveBeenCalledTimes(expectedCount)
    })

    it('is not reported for a pitch that only passes through the note', () => {
        expect(
            monitorOffsets(-20, -15, -10, -6, -2, 2, 6, 10, 15, 20, 20)
                .onSettled,
        ).not.toHaveBeenCalled()
    })
})
