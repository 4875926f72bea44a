import { act, fireEvent, screen } from '@testing-library/react-native'
import LivePath, { EMPTY_PATH } from '@tonefall/components/atoms/LivePath'
import TunerNeedle from '@tonefall/components/atoms/TunerNeedle'
import PitchTraceChart from '@tonefall/components/molecules/PitchTraceChart'
import { AccessibilityInfo } from 'react-native'

import {
    adjustSlider,
    closeApp,
    feedAudio,
    launchApp,
    pressButton,
    pressTab,
    settleApp,
} from '../../test/app-harness'
import { createFakeServices } from '../../test/fakes/fake-services'
import { advancePlayback } from '../../test/playback-harness'
import { createSine, createWhiteNoise } from '../../test/signals/basic-signals'
import { createStrum } from '../../test/signals/string-signals'
import { measureFrequencyHz } from '../../test/signals/tone-measurements'

let services

async function openTuner(settings = {}) {
    await launchApp(
        { settings: { hasRequestedMicrophone: true, ...settings } },
        services,
    )
    await pressTab('Tuner')
}

function feedSine(frequencyHz, durationSec = 0.6) {
    return feedAudio(services, createSine(frequencyHz, { durationSec }))
}

function feedStrum(offsetsCents) {
    return feedAudio(
        services,
        createStrum(offsetsCents, { seed: 1, sampleRateHz: 48000 }),
    )
}

function getIndicator(name) {
    return screen.getByRole('img', { name })
}

async function typeReferencePitch(text) {
    await pressButton(/^Reference pitch/)
    fireEvent.changeText(screen.getByLabelText('Frequency of A4'), text)
    await pressButton('Save')
}

/** Skips the 0.2 s in which a change takes effect, and returns the next 0.5 s. */
async function captureOutput() {
    let samples
    await act(async () => {
        await advancePlayback(services.audioOutput, 0.2)
        samples = await advancePlayback(services.audioOutput, 0.5)
    })
    return samples
}

beforeEach(() => {
    services = createFakeServices()
})

describe('Mono', () => {
    it.each([
        [435, 'A4, 20 cents too low, tune up', 'Too low, tune up'],
        [471, 'A sharp 4, 18 cents too high, tune down', 'Too high, tune down'],
    ])('says which way to tune %d Hz', async (frequencyHz, summary, status) => {
        await openTuner()

        await feedSine(frequencyHz)

        expect(getIndicator(summary)).toBeOnTheScreen()
        expect(screen.getByText(status)).toBeOnTheScreen()
    })

    it('moves the needle to the offset', async () => {
        await openTuner()

        await feedSine(435, 1)
        await settleApp()

        expect(
            screen.UNSAFE_getByType(TunerNeedle).props.offsetCents.get(),
        ).toBeCloseTo(-19.8, 0)
    })

    it('draws the pitch trace', async () => {
        await openTuner()
        const { path } = screen
            .UNSAFE_getByType(PitchTraceChart.type)
            .findByType(LivePath).props
        expect(path.get()).toBe(EMPTY_PATH)

        await feedSine(435)

        expect(path.get()).toMatch(/^M[\d. ]+(L[\d. ]+){5,}$/)
    })

    it('shows no note once the tone gives way to noise', async () => {
        await openTuner()
        await feedSine(440)

        await feedAudio(services, createWhiteNoise(1, { durationSec: 0.7 }))

        expect(getIndicator('No note heard')).toBeOnTheScreen()
        expect(screen.getByLabelText('Frequency — Hz')).toBeOnTheScreen()
    })

    it('gives one success haptic for a note in tune', async () => {
        await openTuner()

        await feedSine(440, 1.5)

        expect(services.haptics.trigger.mock.calls).toEqual([['success']])
    })
})

describe('Poly', () => {
    it('shows each string of a strum, and counts those in tune', async () => {
        await openTuner()
        await pressTab('Poly')

        await feedStrum([0, -18, null, 27, 1, -12])

        expect(getIndicator('E2, in tune')).toBeOnTheScreen()
        expect(getIndicator('A2, 18 cents too low, tune up')).toBeOnTheScreen()
        expect(getIndicator('D3, not heard')).toBeOnTheScreen()
        expect(
            getIndicator('G3, 27 cents too high, tune down'),
        ).toBeOnTheScreen()
        expect(screen.getByText('2 of 6 strings in tune')).toBeOnTheScreen()
    })

    it('announces the result of a strum to VoiceOver', async () => {
        await openTuner()
        await pressTab('Poly')

        await feedStrum([0, -18, null, 27, 1, -12])

        expect(
            AccessibilityInfo.announceForAccessibility,
        ).toHaveBeenLastCalledWith('2 of 6 strings in tune')
    })

    it('asks for a strum in silence', async () => {
        await openTuner()
        await pressTab('Poly')

        await feedAudio(services, new Float32Array(24000))

        expect(screen.getAllByText('not heard')).toHaveLength(6)
        expect(screen.getByText('Strum all six open strings')).toBeOnTheScreen()
    })
})

describe('reference pitch', () => {
    it('accepts 442,5 and measures against it', async () => {
        await openTuner()

        await typeReferencePitch('442,5')
        await feedSine(442.5)

        expect(screen.getByText('A4 = 442.5 Hz')).toBeOnTheScreen()
        expect(screen.getByLabelText('Offset 0.0 cents')).toBeOnTheScreen()
    })

    it('names the range for a value outside it', async () => {
        await openTuner()

        await typeReferencePitch('467')

        expect(
            screen.getByText('Enter a number from 415 to 466 Hz.'),
        ).toBeOnTheScreen()
    })

    it('is set by the slider and kept after a relaunch', async () => {
        await openTuner()
        await pressButton(/^Reference pitch/)
        await adjustSlider('Reference pitch', 1)
        await pressButton('Save')

        await closeApp()
        await launchApp({}, services)
        await pressTab('Tuner')

        expect(screen.getByText('A4 = 441 Hz')).toBeOnTheScreen()
    })
})

describe('reference tone', () => {
    it('plays the note last heard, at the reference pitch', async () => {
        await openTuner({ a4Hz: 432 })
        await feedSine(107)

        await pressButton('Play A2')

        expect(measureFrequencyHz(await captureOutput())).toBeCloseTo(108, 1)
    })

    it('steps by a semitone', async () => {
        await openTuner()
        await pressButton('Play A4')

        await pressButton('Reference tone a semitone higher')

        expect(measureFrequencyHz(await captureOutput())).toBeCloseTo(466.16, 1)
    })

    it('gives no haptic when the microphone hears it', async () => {
        await openTuner()
        await pressButton('Play A4')

        await feedSine(440, 1)

        expect(services.haptics.trigger).not.toHaveBeenCalled()
    })

    it.each(['Poly', 'Log'])('stops on leaving for %s', async tabName => {
        await openTuner()
        await pressButton('Play A4')
        expect(services.audioOutput.isOpen).toBe(true)

        await pressTab(tabName)
        await captureOutput()

        expect(services.audioOutput.isOpen).toBe(false)
    })
})

describe('capture', () => {
    it('runs only while the tuner is shown when the Analyzer is paused', async () => {
        await launchApp({}, services)
        await pressButton('Pause listening')

        await pressTab('Tuner')
        expect(services.audioInput.openCaptureCount).toBe(1)

        await pressTab('Log')
        expect(services.audioInput.openCaptureCount).toBe(0)
    })

    it('shows the blocked state when the microphone is denied', async () => {
        services.microphonePermission.status = 'blocked'

        await openTuner()

        expect(
            screen.getByRole('button', { name: 'Open settings' }),
        ).toBeOnTheScreen()
        expect(screen.queryByRole('img', { name: 'No note heard' })).toBeNull()
    })

    it('clears the note during a call', async () => {
        await openTuner()
        await feedSine(440)

        act(() => services.audioInput.interrupt('call'))
        await settleApp()

        expect(getIndicator('No note heard')).toBeOnTheScreen()
        expect(screen.getByText('Not listening')).toBeOnTheScreen()
    })

    it('recovers from a failure with Try again', async () => {
        services.audioInput.startErrorCode = 'unavailable'
        await openTuner()
        services.audioInput.startErrorCode = null

        await pressButton('Try again')

        expect(screen.getByText('Listening. Play one note.')).toBeOnTheScreen()
    })
})
