import { act, fireEvent, screen } from '@testing-library/react-native'
import LivePath from '@tonefall/components/atoms/LivePath'
import Oscilloscope from '@tonefall/components/organisms/Oscilloscope'
import { DEFAULT_TONE } from '@tonefall/models/tone'

import {
    changeAppState,
    closeApp,
    launchApp,
    pressButton,
    pressControl,
    pressTab,
    settleApp,
} from '../../test/app-harness'
import { tonePresetFactory } from '../../test/factories/tone-preset-factory'
import { createFakeServices } from '../../test/fakes/fake-services'
import { advancePlayback } from '../../test/playback-harness'
import {
    measureFrequencyHz,
    measurePeak,
} from '../../test/signals/tone-measurements'

let services

async function openGenerator(tone = {}, storedData = {}) {
    await launchApp(
        {
            settings: {
                tone: { ...DEFAULT_TONE, ...tone },
                hasRequestedMicrophone: true,
            },
            ...storedData,
        },
        services,
    )
    await pressTab('Generator')
}

/** Skips the 0.2 s in which a change takes effect, and returns the next 0.2 s. */
async function captureOutput() {
    const samples = await act(() => advancePlayback(services.audioOutput, 0.4))
    return samples.subarray(samples.length / 2)
}

async function typeValue(label, text) {
    await pressButton(new RegExp(`^${label},`))
    fireEvent.changeText(screen.getByDisplayValue(/./), text)
    await pressButton('Done')
}

async function moveSlider(name, value) {
    const slider = screen
        .getByRole('adjustable', { name })
        .findByProps({ tapToSeek: true })
    fireEvent(slider, 'valueChange', value)
    await settleApp()
}

/** The y coordinates of the oscilloscope's newest trace. */
function getTraceHeights() {
    const strokes = screen
        .UNSAFE_getByType(Oscilloscope)
        .findAllByType(LivePath)
    return strokes
        .at(-1)
        .props.path.get()
        .split('L')
        .map(point => Number(point.split(' ')[1]))
}

beforeEach(() => {
    services = createFakeServices()
})

describe('playback', () => {
    it('plays nothing when opened with a saved volume of 100%', async () => {
        await openGenerator({ volume: 100 })

        expect(
            screen.getByRole('adjustable', { name: 'Volume' }),
        ).toHaveAccessibilityValue({ text: '100%' })
        expect(services.audioOutput.startCount).toBe(0)
    })

    it('is silent after Stop', async () => {
        await openGenerator()
        await pressButton('Play')

        await pressButton('Stop')

        expect(measurePeak(await captureOutput())).toBe(0)
    })

    it('applies the volume while playing', async () => {
        await openGenerator()
        await pressButton('Play')

        await moveSlider('Volume', 100)

        expect(measurePeak(await captureOutput())).toBeCloseTo(
            10 ** (-1 / 20),
            3,
        )
    })

    it('returns from the background paused, with the same settings', async () => {
        await openGenerator({ waveform: 'square', freqHz: 250 })
        await pressButton('Play')

        await changeAppState('background')
        await changeAppState('active')

        expect(measurePeak(await captureOutput())).toBe(0)
        expect(
            screen.getByText('Paused when you left the app.'),
        ).toBeOnTheScreen()
        expect(screen.getByRole('radio', { name: 'Square' })).toBeChecked()
        expect(
            screen.getByRole('button', { name: 'Frequency, 250 Hz' }),
        ).toBeOnTheScreen()
    })

    it('resumes after a call only on a press', async () => {
        await openGenerator()
        await pressButton('Play')
        act(() => services.audioOutput.interrupt('call'))
        expect(measurePeak(await captureOutput())).toBe(0)

        await pressButton('Resume')

        expect(measureFrequencyHz(await captureOutput())).toBeCloseTo(440, 1)
    })

    it('explains an output that does not start', async () => {
        services.audioOutput.startErrorCode = 'unavailable'
        await openGenerator()

        await pressButton('Play')

        expect(screen.getByText(/could not be played/)).toBeOnTheScreen()
    })

    it('describes the playing tone and its time base', async () => {
        await openGenerator()

        await pressButton('Play')

        expect(
            screen.getByRole('img', {
                name: 'Oscilloscope showing Sine · 440 Hz at 1 ms per division.',
            }),
        ).toBeOnTheScreen()
    })

    it('keeps the tone across a relaunch', async () => {
        await openGenerator()
        await pressControl('radio', 'Pink noise')
        await closeApp()

        await launchApp({}, services)
        await pressTab('Generator')

        expect(screen.getByRole('radio', { name: 'Pink noise' })).toBeChecked()
    })
})

describe('oscilloscope', () => {
    it('draws the played amplitude to scale', async () => {
        await openGenerator({ volume: 100 })
        await pressButton('Play')

        await captureOutput()

        // At 25% per division, the edges of the screen are at full scale.
        const topY = Math.min(...getTraceHeights())
        const bottomY = Math.max(...getTraceHeights())
        expect((bottomY - topY) / (bottomY + topY)).toBeCloseTo(
            10 ** (-1 / 20),
            2,
        )
    })

    it('stays flat until the device has played a sample', async () => {
        await openGenerator()

        await pressButton('Play')

        expect(new Set(getTraceHeights()).size).toBe(1)
    })

    it('draws nothing while another tab is shown', async () => {
        await openGenerator({ waveform: 'white' })
        await pressButton('Play')
        await captureOutput()
        await pressTab('Log')
        const heights = getTraceHeights()

        await captureOutput()

        expect(getTraceHeights()).toEqual(heights)
    })
})

describe('frequency', () => {
    it.each([
        [
            'typing a decimal comma',
            () => typeValue('Frequency', '442,5'),
            442.5,
        ],
        ['the slider', () => moveSlider('Frequency', 2 / 3), 2000],
        ['a step', () => pressButton('1 Hz lower'), 439],
        ['a note step', () => pressButton('One note higher'), 466.16],
    ])(
        'changes by %s while playing',
        async (_, changeFrequency, expectedHz) => {
            await openGenerator()
            await pressButton('Play')

            await changeFrequency()

            expect(measureFrequencyHz(await captureOutput())).toBeCloseTo(
                expectedHz,
                1,
            )
        },
    )

    it('names the allowed range for a value outside it', async () => {
        await openGenerator()

        await typeValue('Frequency', '25000')

        expect(
            screen.getByText('Enter a number from 20 to 20,000 Hz.'),
        ).toBeOnTheScreen()
    })
})

describe('sweep', () => {
    it('falls after it is reversed', async () => {
        await openGenerator({ waveform: 'sweep' })

        await pressButton('Reverse the sweep')
        await pressButton('Play')

        // 20 kHz · 1000^(−0.3 s / 10 s)
        expect(measureFrequencyHz(await captureOutput()) / 16257).toBeCloseTo(
            1,
            2,
        )
    })

    it('ends after the typed duration', async () => {
        await openGenerator({ waveform: 'sweep' })
        await typeValue('Duration', '1.5')

        await pressButton('Play')
        await act(() => advancePlayback(services.audioOutput, 2))

        expect(services.audioOutput.getPlayedSamples()).toHaveLength(
            1.5 * 48000,
        )
        expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen()
    })
})

describe('saved tones', () => {
    const SQUARE_PRESET = tonePresetFactory.build({
        waveform: 'square',
        freqHz: 250,
        volume: 35,
    })

    it('saves the current tone once', async () => {
        await openGenerator()
        await pressButton('Saved tones')
        expect(screen.getByText('No saved tones yet')).toBeOnTheScreen()

        await pressButton('Save current tone')

        expect(
            screen.getByRole('button', { name: 'Sine · 440 Hz, Volume 20%' }),
        ).toBeOnTheScreen()
        expect(
            screen.getByRole('button', { name: 'Save current tone' }),
        ).toBeDisabled()
    })

    it('applies a saved tone without playing it', async () => {
        await openGenerator({}, { tonePresets: [SQUARE_PRESET] })
        await pressButton('Saved tones')

        await pressButton('Square · 250 Hz, Volume 35%')

        expect(
            screen.getByRole('button', { name: 'Frequency, 250 Hz' }),
        ).toBeOnTheScreen()
        expect(services.audioOutput.startCount).toBe(0)
    })

    it('deletes a saved tone and restores it on Undo', async () => {
        await openGenerator({}, { tonePresets: [SQUARE_PRESET] })
        await pressButton('Saved tones')

        await pressButton('Delete Square · 250 Hz')
        expect(screen.getByText('No saved tones yet')).toBeOnTheScreen()
        await pressButton('Undo')

        expect(screen.getByText('Square · 250 Hz')).toBeOnTheScreen()
    })
})

describe('Show on spectrogram', () => {
    it('runs the microphone while it is on, although the Analyzer is paused', async () => {
        await launchApp({}, services)
        await pressButton('Pause listening')
        await pressTab('Generator')

        await pressControl('switch', 'Show on spectrogram')
        expect(services.audioInput.openCaptureCount).toBe(1)
        await pressControl('switch', 'Show on spectrogram')

        expect(services.audioInput.openCaptureCount).toBe(0)
    })

    it('offers the system settings when the microphone is denied', async () => {
        services.microphonePermission.status = 'blocked'
        await openGenerator()

        await pressControl('switch', 'Show on spectrogram')

        expect(
            screen.getByText('Allow the microphone to see this sound live.'),
        ).toBeOnTheScreen()
    })
})
