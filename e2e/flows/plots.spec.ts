import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'

import { createSine } from '../../test/signals/basic-signals'
import { dragFingers, longPress } from '../gestures'
import { expect, test } from '../preview'

test('plot gestures work without turning the page, and a swipe still turns it', async ({
    page,
    preview,
}) => {
    await preview.open({
        storedData: {
            settings: {
                preset: 'birding',
                enabledViews: ['waterfall', 'surface', 'waveform'],
                viewOrder: [
                    'waterfall',
                    'surface',
                    'waveform',
                    'spectrum',
                    'octaves',
                    'meter',
                ],
            },
        },
        source: 'silence',
    })
    await preview.playSamples(createSine(6500, { durationSec: 1, rms: 0.1 }))
    await preview.callControl('skipAhead', 20)
    await preview.pressButton('Pause listening')
    const waterfall = preview.getControl('img', /^Waterfall/)
    const expectPage = (name: string) =>
        expect(preview.getControl('tab', name)).toHaveAttribute(
            'aria-selected',
            'true',
        )

    await test.step('a long press reads the tone and can be dragged sideways', async () => {
        await longPress(page, waterfall, [0.9, 0.5], [0.25, 0.5])
        await expect(preview.getControl('slider', 'Cursor')).toHaveAttribute(
            'aria-valuetext',
            /^6,500 Hz, 74\.0 dB, G♯8 .*, −6\.\d\d s$/,
        )
        await expectPage('Waterfall')
    })

    await test.step('the scrubber rewinds', async () => {
        const scrubber = preview.getControl('slider', 'Position in history')
        await dragFingers(page, scrubber, [[0.95, 0.5]], [[0.1, 0.5]])
        await expect(scrubber).toHaveAttribute('aria-valuetext', /earlier$/)
        await expectPage('Waterfall')
    })

    await test.step('a pinch zooms until it is reset', async () => {
        await dragFingers(
            page,
            waterfall,
            [
                [0.5, 0.4],
                [0.5, 0.6],
            ],
            [
                [0.5, 0.2],
                [0.5, 0.8],
            ],
        )
        await expect(waterfall).not.toHaveAccessibleName(/ 1–12 kHz$/)
        await preview.pressButton('Reset zoom')
        await expect(waterfall).toHaveAccessibleName(/ 1–12 kHz$/)
    })

    await test.step('a vertical drag tilts the 3D view', async () => {
        await preview.pressTab('3D')
        const surface = preview.getControl('slider', /^3D spectrogram/)
        await expect(surface).toBeInViewport({ ratio: 0.99 })
        await dragFingers(page, surface, [[0.5, 0.2]], [[0.5, 0.9]])
        await expect(surface).toHaveAttribute('aria-valuetext', 'Tilted 80°')
    })

    await test.step('a horizontal swipe turns the page', async () => {
        await dragFingers(
            page,
            preview.getControl('slider', /^3D spectrogram/),
            [[0.05, 0.5]],
            [[0.95, 0.5]],
        )
        await expectPage('Waterfall')
    })
})

// A browser only logs a path with NaN or Infinity, but react-native-svg throws on Android.
test('every view draws valid SVG in digital silence', async ({
    page,
    preview,
}) => {
    const svgErrors: string[] = []
    page.on('console', message => {
        if (/<\w+> attribute/.test(message.text())) {
            svgErrors.push(message.text())
        }
    })
    await preview.open({ source: 'silence' })
    await preview.playSamples(new Float32Array(SAMPLE_RATE_HZ))
    await preview.callControl('skipAhead', 10)

    for (const tabName of [
        'Spectrum',
        'Waveform',
        'Octaves',
        '3D',
        'Meter',
        'Waterfall',
    ]) {
        await preview.pressTab(tabName)
        await preview.callControl('skipAhead', 1)
    }
    await preview.pressButton('Pause listening')
    await preview.getControl('slider', 'Position in history').waitFor()

    expect(svgErrors).toEqual([])
})
