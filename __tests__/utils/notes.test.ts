import { findNearestNote } from '@tonefall/utils/notes'

test.each([
    [439, 'A4', -3.9],
    [261.63, 'C4', 0],
    [246.94, 'B3', 0],
    [455, 'A#4', -42],
])('%d Hz is %s with %d cents', (frequencyHz, noteName, offsetCents) => {
    expect(findNearestNote(frequencyHz)).toMatchObject({
        noteName,
        offsetCents: expect.closeTo(offsetCents, 1),
    })
})

test('measures against the given A4', () => {
    expect(findNearestNote(415, 415)).toMatchObject({
        noteName: 'A4',
        offsetCents: 0,
    })
})
