import { PlaybackEngine } from '@tonefall/engine/playback-engine'
import { RoomTestRunner } from '@tonefall/engine/room-test-runner'
import { DEFAULT_TONE } from '@tonefall/models/tone'
import { sort } from 'd3-array'

import { EngineHarness } from '../../test/engine-harness'
import { FakeAudioOutput } from '../../test/fakes/fake-audio-output'
import { advancePlayback } from '../../test/playback-harness'
import { createSine, createWhiteNoise } from '../../test/signals/basic-signals'
import {
    createRoomImpulseResponse,
    simulateRoomCapture,
} from '../../test/signals/simulated-room'

const capture = simulateRoomCapture(
    createRoomImpulseResponse({
        seed: 1,
        reverberationTimeSec: 0.8,
        field: 'modal',
    }),
    { latencySec: 0.2, noiseRms: 0.001 },
)

let harness, audioOutput, playbackEngine, runner

beforeEach(() => {
    jest.useFakeTimers()
    harness = new EngineHarness()
    audioOutput = new FakeAudioOutput()
    playbackEngine = new PlaybackEngine({ audioOutput })
    runner = new RoomTestRunner({
        analyzerEngine: harness.engine,
        playbackEngine,
    })
})

afterEach(() => jest.useRealTimers())

async function startRunner() {
    runner.start()
    await jest.advanceTimersByTimeAsync(0)
}

const finishAnalysis = () => jest.advanceTimersByTimeAsync(1000)

test('measures a room although the clip ends before the recording', async () => {
    await startRunner()
    await advancePlayback(audioOutput, 9)
    await harness.feed(capture)
    await finishAnalysis()

    const { status, result } = runner.getState()
    expect(status).toBe('completed')
    expect(result.reverberationTimesSec).toEqual(
        Array(7).fill(expect.closeTo(0.8, 1)),
    )
})

test('releases the microphone and the speaker before it analyzes', async () => {
    await startRunner()
    await harness.feed(capture)

    expect(runner.getState().status).toBe('analyzing')
    expect(harness.audioInput.openCaptureCount).toBe(0)
    expect(playbackEngine.getState().status).toBe('idle')
})

test.each(['measuring', 'analyzing'])(
    'reports rising progress while %s',
    async status => {
        const progressValues = []
        runner.events.on(
            'state',
            state =>
                state.status === status && progressValues.push(state.progress),
        )

        await startRunner()
        await harness.feed(capture)
        await finishAnalysis()

        expect(progressValues).toEqual(sort(progressValues))
        expect(progressValues.at(-1)).toBeGreaterThan(0.9)
    },
)

test('cancelling the sweep stops the sound and the microphone', async () => {
    await startRunner()

    runner.cancel()
    await advancePlayback(audioOutput, 0.2)

    expect(runner.getState().status).toBe('idle')
    expect(audioOutput.isOpen).toBe(false)
    expect(harness.audioInput.openCaptureCount).toBe(0)
})

test('cancelling the analysis discards its result', async () => {
    await startRunner()
    await harness.feed(capture)

    runner.cancel()
    await finishAnalysis()

    expect(runner.getState().status).toBe('idle')
})

test.each([
    ['denied', 'denied'],
    ['busy', 'interrupted'],
    ['unavailable', 'microphoneFailed'],
])(
    'a microphone that is %s fails as %s and plays nothing',
    async (errorCode, reason) => {
        harness.audioInput.startErrorCode = errorCode

        await startRunner()

        expect(runner.getState()).toEqual({ status: 'failed', reason })
        expect(audioOutput.startCount).toBe(0)
    },
)

test('a second run starts after the permission was granted', async () => {
    harness.audioInput.startErrorCode = 'denied'
    await startRunner()
    harness.audioInput.startErrorCode = null

    await startRunner()

    expect(playbackEngine.getState()).toEqual({
        status: 'playing',
        owner: 'roomTest',
    })
})

test.each([
    [
        'clipped input',
        'clipping',
        () => harness.feed(createSine(1000, { durationSec: 0.2, rms: 0.71 })),
    ],
    [
        'noise alone',
        'lowSignal',
        () => harness.feed(createWhiteNoise(1, { durationSec: 9 })),
    ],
    ['a call', 'interrupted', () => harness.audioInput.interrupt('call')],
    ['the background', 'interrupted', () => harness.engine.setAppActive(false)],
    [
        'another microphone',
        'interrupted',
        () => harness.audioInput.changeFormat({ microphoneId: 'usb' }),
    ],
    [
        'unplugged headphones',
        'interrupted',
        () => audioOutput.interrupt('headphonesUnplugged'),
    ],
    ['an output error', 'playbackFailed', () => audioOutput.interrupt('error')],
])('%s fails as %s and stops the sweep', async (_, reason, causeFailure) => {
    await startRunner()

    await causeFailure()
    await finishAnalysis()

    expect(runner.getState()).toEqual({ status: 'failed', reason })
    expect(playbackEngine.getState().status).toBe('idle')
})

test('another source interrupts the test and keeps playing', async () => {
    await startRunner()

    playbackEngine.playTone(DEFAULT_TONE, 'generator')

    expect(runner.getState()).toEqual({
        status: 'failed',
        reason: 'interrupted',
    })
    expect(playbackEngine.getState()).toEqual({
        status: 'playing',
        owner: 'generator',
    })
})
