import { parseNumber } from '@tonefall/utils/parse-number'

test.each([
    ['442.5', ',', 442.5],
    ['442,5', ',', 442.5],
    ['442.5', '.', 442.5],
    ['10,000', ',', 10000],
    ['10.000', '.', 10000],
    ['0,125', ',', 0.125],
    ['1,234.5', '.', 1234.5],
    ['1.234,5', ',', 1234.5],
    ['10\u202f000', '\u202f', 10000],
    ['10’000', '’', 10000],
    [' 440 Hz ', ',', 440],
    ['1,5 kHz', ',', 1500],
    ['.5', ',', 0.5],
    ['440.', ',', 440],
    ['−3', ',', -3],
    ['４４０．５', ',', 440.5],
])(
    'reads %j with the group separator %j as %d',
    (text, groupSeparator, expectedValue) => {
        expect(parseNumber(text, groupSeparator)).toBe(expectedValue)
    },
)

test.each(['', ' ', 'abc', '4x4', '1.2.3', '1,2,3', '0x10', '1e3', '-'])(
    'rejects %j',
    text => {
        expect(parseNumber(text, ',')).toBeNaN()
    },
)
