import { computeMedian } from '@tonefall/dsp/quantiles'

test.each([
    [[10, 2, 9], 9],
    [[10, 2, 9, 1], 5.5],
    [[], undefined],
])('the median of %j is %s', (values, expectedMedian) => {
    expect(computeMedian(values)).toBe(expectedMedian)
})
