import { act, screen } from '@testing-library/react-native'
import { convertImageToGrid } from '@tonefall/dsp/art-conversion'
import { PRESET_RANGES } from '@tonefall/utils/frequency-presets'

import { launchApp, pressButton, pressTab } from '../../test/app-harness'
import { correlateWithGrid } from '../../test/art-analysis'
import { createStartedEngine } from '../../test/engine-harness'
import { buildPickedImage } from '../../test/factories/picked-image-factory'
import { advancePlayback } from '../../test/playback-harness'
import { createWhiteNoise, mixSignals } from '../../test/signals/basic-signals'

const isInRing = (x, y) => Math.abs(Math.hypot(x - 50, y - 50) - 30) < 6

test('acceptance check 7: an imported photo plays after the warning, and a second device shows its outline', async () => {
    const services = await launchApp({ settings: { preset: 'birding' } })
    services.imagePicker.image = buildPickedImage((x, y) =>
        isInRing(x, y) ? 40 : 220,
    )
    await pressTab('Art')
    await pressButton('Import image')

    await pressButton('Play')
    expect(screen.getByText('Check your volume')).toBeOnTheScreen()
    expect(services.audioOutput.startCount).toBe(0)

    await pressButton('Play now')
    const playedSamples = await act(() =>
        advancePlayback(services.audioOutput, 8),
    )

    const secondDevice = await createStartedEngine()
    const spectrogram = []
    secondDevice.engine.events.on('spectrum', ({ binPowers }) =>
        spectrogram.push(binPowers.slice()),
    )
    await secondDevice.feed(
        mixSignals(
            playedSamples,
            createWhiteNoise(1, { durationSec: 8, rms: 0.01 }),
        ),
    )
    const ringGrid = convertImageToGrid(
        buildPickedImage((x, y) => (isInRing(x, y) ? 255 : 0)),
    )
    expect(
        correlateWithGrid(spectrogram, ringGrid, PRESET_RANGES.birding),
    ).toBeGreaterThanOrEqual(0.9)
})
