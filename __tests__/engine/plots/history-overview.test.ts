import { getHistoryOverview } from '@tonefall/engine/plots/history-overview'

import {
    concatenateSignals,
    createSine,
} from '../../../test/signals/basic-signals'
import { createSpectrogram } from '../../../test/spectrogram-harness'

it('has a full bar where the sound was and empty bars in silence', async () => {
    const signal = concatenateSignals(
        new Float32Array(60000),
        createSine(1000, { durationSec: 0.5 }),
        new Float32Array(108000),
    )
    const { history } = await createSpectrogram(signal)

    const [first, second, ...others] = getHistoryOverview(history, 4)

    expect([first, ...others]).toEqual([0, 0, 0])
    expect(second).toBe(1)
})
