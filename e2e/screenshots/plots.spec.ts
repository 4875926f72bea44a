import { dragFingers, longPress } from '../gestures'
import { type Preview, test } from '../preview'

const BIRD_RECORDING = '1-100038-A-14.wav'
const DOG_RECORDING = '1-110389-A-0.wav'
const BELL_RECORDING = '1-21421-A-46.wav'
const SIREN_RECORDING = '1-31482-A-42.wav'

async function openWithRecording(
    preview: Preview,
    settings: object,
    fileName: string,
    kind: 'sounds' | 'notes' = 'sounds',
) {
    await preview.open({ storedData: { settings }, source: 'silence' })
    await preview.playRecording(kind, fileName)
    await preview.callControl('skipAhead', 10)
}

test('waterfall', async ({ page, preview }) => {
    await openWithRecording(preview, { preset: 'birding' }, BIRD_RECORDING)
    await preview.saveScreenshot('plots-waterfall')

    await preview.callControl('skipAhead', 20)
    await preview.pressButton('Pause listening')
    const waterfall = preview.getControl('img', /^Waterfall/)
    await dragFingers(
        page,
        preview.getControl('slider', 'Position in history'),
        [[0.9, 0.5]],
        [[0.5, 0.5]],
    )
    await dragFingers(
        page,
        waterfall,
        [
            [0.5, 0.65],
            [0.5, 0.85],
        ],
        [
            [0.5, 0.5],
            [0.5, 0.99],
        ],
    )
    await longPress(page, waterfall, [0.5, 0.6])
    await preview.saveScreenshot('plots-waterfall-paused-cursor')

    await preview.setDevice('small')
    await preview.saveScreenshot('plots-waterfall-small')
    await preview.setDevice('landscape')
    await preview.saveScreenshot('plots-waterfall-landscape')
})

test('waterfall with default settings', async ({ preview }) => {
    await openWithRecording(preview, {}, DOG_RECORDING)
    await preview.saveScreenshot('plots-waterfall-default')
})

test('waterfall with Auto suppression', async ({ preview }) => {
    await openWithRecording(
        preview,
        {
            preset: 'speech',
            waterfallScale: 'logarithmic',
            colormap: 'viridis',
            suppressionMode: 'auto',
            themeMode: 'light',
        },
        SIREN_RECORDING,
    )
    await preview.saveScreenshot('plots-waterfall-auto')
})

test('spectrum and waveform', async ({ page, preview }) => {
    await openWithRecording(
        preview,
        { preset: 'music' },
        'violin-A4.wav',
        'notes',
    )
    await preview.pressTab('Spectrum')
    await preview.callControl('skipAhead', 2)
    await preview.saveScreenshot('plots-spectrum')

    await preview.pressButton('Pause listening')
    await longPress(page, preview.getControl('img', /^Spectrum/), [0.77, 0.5])
    await preview.saveScreenshot('plots-spectrum-cursor')

    await preview.pressTab('Waveform')
    await preview.saveScreenshot('plots-waveform')
    await preview.setDevice('landscape')
    await preview.saveScreenshot('plots-waveform-landscape')
})

test('3D', async ({ page, preview }) => {
    await openWithRecording(preview, { preset: 'speech' }, BELL_RECORDING)
    await preview.pressTab('3D')
    await preview.saveScreenshot('plots-surface')

    await preview.pressButton('Pause listening')
    await dragFingers(
        page,
        preview.getControl('slider', /^3D spectrogram/),
        [[0.5, 0.4]],
        [[0.5, 0.7]],
    )
    await preview.saveScreenshot('plots-surface-tilted')
    await preview.setDevice('landscape')
    await preview.saveScreenshot('plots-surface-landscape')
    await preview.setDevice('small')
    await preview.saveScreenshot('plots-surface-small')
})

test('views before any sound', async ({ page, preview }) => {
    // A call that is active at launch keeps the history empty.
    await page.addInitScript(() => {
        Object.defineProperty(window, 'previewControls', {
            set: controls => controls.interruptCapture('call'),
        })
    })
    await preview.open()
    for (const view of ['Waterfall', 'Spectrum', 'Waveform', '3D']) {
        await preview.pressTab(view)
        await preview.saveScreenshot(`plots-empty-${view.toLowerCase()}`)
    }
})
