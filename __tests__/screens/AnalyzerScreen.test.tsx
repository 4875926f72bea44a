import { act, render, screen } from '@testing-library/react-native'
import App from '@tonefall/App'
import { HOP_SIZE } from '@tonefall/utils/audio-constants'
import React, { Profiler } from 'react'

import {
    changeAppState,
    changeWindow,
    feedAudio,
    launchApp,
    pressButton,
    pressControl,
    pressTab,
    settleApp,
} from '../../test/app-harness'
import {
    createFakeServices,
    SCREENSHOT_URI,
} from '../../test/fakes/fake-services'
import {
    createSine,
    createWhiteNoise,
    mixSignals,
} from '../../test/signals/basic-signals'

const NOISE = createWhiteNoise(1, { durationSec: 1.5 })

describe('readouts', () => {
    test('show the note, cents and frequency of a tone', async () => {
        const services = await launchApp()

        await feedAudio(services, createSine(439, { durationSec: 1 }))

        expect(screen.getByLabelText('Pitch A4 −4¢ 439.0 Hz')).toBeOnTheScreen()
    })

    test('show a pitch above 1 kHz in whole hertz', async () => {
        const services = await launchApp()

        await feedAudio(services, createSine(1760, { durationSec: 1 }))

        expect(screen.getByLabelText('Pitch A6 0¢ 1,760 Hz')).toBeOnTheScreen()
    })

    test('show no pitch for noise', async () => {
        const services = await launchApp()

        await feedAudio(services, NOISE)

        expect(screen.getByLabelText('Pitch —')).toBeOnTheScreen()
    })

    test('mark the level as approximate until the microphone is calibrated', async () => {
        const services = await launchApp()

        await feedAudio(
            services,
            createSine(1000, { durationSec: 1.5, rms: 0.1 }),
        )

        expect(
            screen.getByLabelText('Level 74.0 dBA approx.'),
        ).toBeOnTheScreen()
    })

    test('mark clipped input as an overload', async () => {
        const services = await launchApp()
        const clippedSine = createSine(1000, { durationSec: 0.5, rms: 1 }).map(
            sample => Math.max(-1, Math.min(1, sample)),
        )

        await feedAudio(services, clippedSine)

        expect(screen.getByLabelText(/^Overload/)).toBeOnTheScreen()
    })

    test('search for the peak within the selected preset', async () => {
        const services = await launchApp()
        await pressButton('Frequency range: Full range')
        await pressControl('radio', 'Birding')

        await feedAudio(
            services,
            mixSignals(
                createSine(200, { durationSec: 0.5, rms: 0.2 }),
                createSine(3000, { durationSec: 0.5, rms: 0.02 }),
            ),
        )

        expect(screen.getByLabelText('Peak 3,000 Hz')).toBeOnTheScreen()
    })

    test.each(['Auto', 'Manual'])(
        'keep the level under %s noise suppression',
        async mode => {
            const services = await launchApp()
            await pressButton('Denoise: Off')
            await pressControl('radio', mode)

            await feedAudio(
                services,
                createSine(1000, { durationSec: 3, rms: 0.1 }),
            )

            expect(
                screen.getByLabelText(/^Level 74\.0 dBA/, {
                    includeHiddenElements: true,
                }),
            ).toBeTruthy()
        },
    )
})

describe('detections', () => {
    const SCORES = { Dog: 0.9, Speech: 0.7, Rain: 0.5 }

    test('appear as the two most confident chips', async () => {
        const services = await launchApp()
        services.soundClassifier.setScores(SCORES)

        await feedAudio(services, NOISE)

        expect(screen.getByLabelText('Dog 90%')).toBeOnTheScreen()
        expect(screen.getByLabelText('Speech 70%')).toBeOnTheScreen()
        expect(screen.queryByLabelText('Rain 50%')).toBeNull()
    })

    test('include further sounds in Overlay mode', async () => {
        const services = await launchApp({
            settings: { displayMode: 'overlay' },
        })
        services.soundClassifier.setScores(SCORES)

        await feedAudio(services, NOISE)

        expect(screen.getByLabelText('Rain 50%')).toBeOnTheScreen()
    })

    test('disappear when the classifier fails, while the level continues', async () => {
        const services = await launchApp()
        services.soundClassifier.setScores(SCORES)
        await feedAudio(services, NOISE)

        services.soundClassifier.isFailing = true
        await feedAudio(
            services,
            createSine(1000, { durationSec: 1.5, rms: 0.1 }),
        )

        expect(screen.queryByLabelText('Dog 90%')).toBeNull()
        expect(screen.getByLabelText(/^Level 74\.0 dBA/)).toBeOnTheScreen()
    })
})

describe('capture', () => {
    test('pause releases the microphone and the screen lock', async () => {
        const { audioInput, keepAwake } = await launchApp()
        expect(keepAwake.setActive).toHaveBeenLastCalledWith(true)

        await pressButton('Pause listening')

        expect(audioInput.openCaptureCount).toBe(0)
        expect(keepAwake.setActive).toHaveBeenLastCalledWith(false)
    })

    test('stops in the background and resumes on return', async () => {
        const { audioInput } = await launchApp()

        await changeAppState('background')
        expect(audioInput.openCaptureCount).toBe(0)

        await changeAppState('active')
        expect(audioInput.openCaptureCount).toBe(1)
    })

    test('explains an interruption by a call', async () => {
        const { audioInput } = await launchApp()

        await act(async () => audioInput.interrupt('call'))

        expect(
            screen.getByRole('alert', { name: /Paused for a call/ }),
        ).toBeOnTheScreen()
    })

    test('can be retried after a failure', async () => {
        const services = createFakeServices()
        services.audioInput.startErrorCode = 'unavailable'
        await launchApp({}, services)

        services.audioInput.startErrorCode = null
        await pressButton('Try again')

        expect(services.audioInput.openCaptureCount).toBe(1)
    })

    test('continues one session across a rotation', async () => {
        const services = await launchApp()
        await feedAudio(services, createWhiteNoise(1, { durationSec: 10 }))

        await changeWindow({ width: 844, height: 390 })
        await feedAudio(services, createWhiteNoise(2, { durationSec: 10.1 }))
        await changeWindow({ width: 390, height: 844 })
        await pressTab('Meter')

        expect(services.audioInput.startCount).toBe(1)
        expect(screen.getByLabelText('Time 0:20')).toBeOnTheScreen()
    })
})

describe('screenshot', () => {
    test('hands the captured image to the share sheet', async () => {
        const { shareSheet } = await launchApp()

        await pressButton('Screenshot')

        expect(shareSheet.shareFiles).toHaveBeenCalledWith([
            { uri: SCREENSHOT_URI, mimeType: 'image/png' },
        ])
    })

    test('shows a message when the capture fails', async () => {
        const { screenshotCapturer } = await launchApp()
        screenshotCapturer.captureView.mockRejectedValue(
            new Error('out of memory'),
        )

        await pressButton('Screenshot')

        expect(screen.getByText(/could not be shared/)).toBeOnTheScreen()
    })
})

test('React commits at most 10 times a second while the waterfall runs', async () => {
    const durationSec = 4
    const services = createFakeServices()
    services.soundClassifier.setScript([{ Dog: 0.9 }, { Speech: 0.6 }, {}])
    const onRender = jest.fn()
    render(
        <Profiler id="app" onRender={onRender}>
            <App services={services} />
        </Profiler>,
    )
    await settleApp()
    await feedAudio(services, NOISE)
    const signal = createWhiteNoise(2, { durationSec })
    onRender.mockClear()

    // One call per hop, because `act` would batch the commits of a longer block.
    for (let offset = 0; offset < signal.length; offset += HOP_SIZE) {
        await feedAudio(services, signal.subarray(offset, offset + HOP_SIZE))
    }

    expect(onRender.mock.calls.length).toBeGreaterThan(durationSec)
    expect(onRender.mock.calls.length).toBeLessThanOrEqual(10 * durationSec)
})
