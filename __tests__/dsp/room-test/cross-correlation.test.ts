import { crossCorrelate } from '@tonefall/dsp/room-test/cross-correlation'

import { createWhiteNoise } from '../../../test/signals/basic-signals'

test('equals the direct sum, also at the boundaries of its blocks', () => {
    const signal = createWhiteNoise(1, { durationSec: 1.5 })
    const reference = createWhiteNoise(2, { durationSec: 0.9 })
    const lags = new Float32Array(40000)

    Array.from(crossCorrelate(signal, reference, lags))

    for (const lag of [0, 1, 16383, 16384, 32768, 39999]) {
        const expectedSum = reference.reduce(
            (sum, sample, index) => sum + sample * (signal[index + lag] ?? 0),
            0,
        )
        expect(lags[lag]).toBeCloseTo(expectedSum, 4)
    }
})
