import {
    getAdjacentNoteHz,
    getSliderFraction,
    getSliderFrequencyHz,
} from '@tonefall/utils/tone-settings'

describe('getAdjacentNoteHz', () => {
    it.each([
        [440, 1, 466.16],
        [440, -1, 415.3],
        [466.16, 1, 493.88],
        [435, 1, 440],
        [445, -1, 440],
        [20, -1, 20],
        [19912.13, 1, 20000],
    ])(
        'steps from %d Hz in direction %d to %d Hz',
        (frequencyHz, direction, expectedHz) => {
            expect(getAdjacentNoteHz(frequencyHz, direction, 440)).toBe(
                expectedHz,
            )
        },
    )

    it('follows the reference pitch', () => {
        expect(getAdjacentNoteHz(440, 1, 442)).toBe(442)
    })
})

describe('frequency slider', () => {
    it.each([
        [0, 20],
        [1 / 3, 200],
        [2 / 3, 2000],
        [1, 20000],
    ])('maps fraction %d to %d Hz and back', (fraction, frequencyHz) => {
        expect(getSliderFrequencyHz(fraction)).toBe(frequencyHz)
        expect(getSliderFraction(frequencyHz)).toBeCloseTo(fraction)
    })
})
