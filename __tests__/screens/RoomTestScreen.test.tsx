import { act, screen } from '@testing-library/react-native'

import {
    advanceTime,
    changeAppState,
    feedAudio,
    launchApp,
    pressButton,
    pressTab,
} from '../../test/app-harness'
import { roomTestFactory } from '../../test/factories/room-test-factory'
import { createFakeServices } from '../../test/fakes/fake-services'
import { advancePlayback } from '../../test/playback-harness'
import { createSine, createWhiteNoise } from '../../test/signals/basic-signals'
import {
    createRoomImpulseResponse,
    simulateRoomCapture,
} from '../../test/signals/simulated-room'

const ANALYSIS_TIMEOUT_MS = 2000

let services

async function openRoomTest(roomTests = []) {
    await launchApp(
        { roomTests, settings: { hasRequestedMicrophone: true } },
        services,
    )
    await pressTab('Generator')
    await pressButton('Room test')
}

async function startTest() {
    await pressButton(/^(Start test|Measure again)$/)
    await pressButton('Play now')
}

async function feedCapture(samples) {
    await feedAudio(services, samples)
    await advanceTime(ANALYSIS_TIMEOUT_MS)
}

function getSharedTexts() {
    const [files] = services.shareSheet.shareFiles.mock.lastCall
    return files.map(({ uri }) => services.fileStore.getText(uri))
}

beforeEach(() => {
    services = createFakeServices()
})

it("says that the result includes the phone's microphone", async () => {
    await openRoomTest()

    expect(
        screen.getByText(/includes the phone’s own microphone/),
    ).toBeOnTheScreen()
})

it('plays nothing before the volume warning is confirmed', async () => {
    await openRoomTest()

    await pressButton('Start test')

    expect(screen.getByText('Check your volume')).toBeOnTheScreen()
    expect(services.audioOutput.startCount).toBe(0)
})

it('shows the reverberation of a simulated room beside the previous run', async () => {
    const room = createRoomImpulseResponse({
        seed: 1,
        reverberationTimeSec: 0.35,
        field: 'modal',
    })
    await openRoomTest([roomTestFactory.build()])

    await startTest()
    await feedCapture(
        simulateRoomCapture(room, { latencySec: 0.2, noiseRms: 1e-4 }),
    )

    expect(
        screen.getByLabelText(/^Reverberation 0\.3[2-8] s$/),
    ).toBeOnTheScreen()
    expect(screen.getByText('Previous: 0.65 s')).toBeOnTheScreen()
    expect(
        screen.getByRole('img', {
            name: /250 Hz: 0\.3[2-8] s, previously 0\.80 s/,
        }),
    ).toBeOnTheScreen()
})

it('explains a band without a reverberation time', async () => {
    await openRoomTest([roomTestFactory.build()])

    expect(
        screen.getByRole('img', { name: /125 Hz: not measured/ }),
    ).toBeOnTheScreen()
    expect(screen.getByText(/^A dash means/)).toBeOnTheScreen()
})

it.each(['Cancel', 'Back'])('stops the sweep on %s', async buttonName => {
    await openRoomTest()
    await startTest()
    expect(services.audioOutput.isOpen).toBe(true)

    await pressButton(buttonName)
    await act(() => advancePlayback(services.audioOutput, 0.1))

    expect(services.audioOutput.isOpen).toBe(false)
})

describe('failures', () => {
    it.each([
        [
            'That was too loud',
            () =>
                feedCapture(
                    createSine(1000, { durationSec: 0.2, rms: Math.SQRT1_2 }),
                ),
        ],
        [
            'The sweep was too quiet',
            () =>
                feedCapture(createWhiteNoise(1, { durationSec: 9, rms: 0.01 })),
        ],
        ['The test was interrupted', () => changeAppState('background')],
        [
            'The sweep could not be played',
            () => act(() => services.audioOutput.interrupt('error')),
        ],
    ])(
        'shows "%s" in place of a result',
        async (expectedTitle, causeFailure) => {
            await openRoomTest([roomTestFactory.build()])
            await startTest()

            await causeFailure()

            expect(screen.getByText(expectedTitle)).toBeOnTheScreen()
            expect(screen.queryByText('Frequency response')).toBeNull()
        },
    )

    it('offers the system settings and plays nothing when the microphone is denied', async () => {
        services.microphonePermission.status = 'blocked'
        await openRoomTest()

        await startTest()

        expect(
            screen.getByRole('button', { name: 'Open settings' }),
        ).toBeOnTheScreen()
        expect(services.audioOutput.startCount).toBe(0)
    })

    it('keeps the last result', async () => {
        await openRoomTest([roomTestFactory.build()])
        await startTest()
        act(() => services.audioInput.interrupt('call'))

        await pressButton('Show last result')

        expect(screen.getByLabelText('Reverberation 0.65 s')).toBeOnTheScreen()
    })
})

describe('export', () => {
    const LATEST_TIME = '2026-03-02T10:00:00.000Z'
    const PREVIOUS_TIME = '2026-03-01T10:00:00.000Z'

    it('shares the response and the reverberation times of both runs', async () => {
        await openRoomTest(
            [PREVIOUS_TIME, LATEST_TIME].map(measuredAt =>
                roomTestFactory.build({ measuredAt }),
            ),
        )

        await pressButton('Export as CSV')

        const [responseLines, reverberationLines] = getSharedTexts().map(text =>
            text.trim().split('\r\n'),
        )
        expect(responseLines).toEqual([
            'measured_at,freq_hz,db',
            ...[LATEST_TIME, PREVIOUS_TIME].flatMap(time => [
                `${time},100,`,
                `${time},1000,0`,
                `${time},10000,-3.5`,
            ]),
        ])
        expect(reverberationLines).toHaveLength(1 + 2 * 7)
        expect(reverberationLines.slice(0, 3)).toEqual([
            'measured_at,band_hz,t20_sec',
            `${LATEST_TIME},125,`,
            `${LATEST_TIME},250,0.8`,
        ])
    })

    it('explains a failed write', async () => {
        await openRoomTest([roomTestFactory.build()])
        services.fileStore.capacityBytes = 0

        await pressButton('Export as CSV')

        expect(screen.getByText(/could not be exported/)).toBeOnTheScreen()
    })
})
