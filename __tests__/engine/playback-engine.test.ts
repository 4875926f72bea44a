import { PlaybackEngine } from '@tonefall/engine/playback-engine'
import { DEFAULT_TONE, WAVEFORMS } from '@tonefall/models/tone'
import fc from 'fast-check'

import { FakeAudioOutput } from '../../test/fakes/fake-audio-output'
import { advancePlayback } from '../../test/playback-harness'
import {
    measureFrequencyHz,
    measureMaxStep,
    measurePeak,
} from '../../test/signals/tone-measurements'

const MINUS_ONE_DBFS = 10 ** (-1 / 20)
/** 1 kHz at amplitude 0.5: neighbouring samples differ by at most 0.0654. */
const TONE = { ...DEFAULT_TONE, freqHz: 1000, volume: 50 / MINUS_ONE_DBFS }
const SWEEP = {
    ...TONE,
    waveform: 'sweep',
    sweepStartHz: 100,
    sweepEndHz: 1000,
    sweepSec: 2,
}

let audioOutput
let engine

function createEngine() {
    audioOutput = new FakeAudioOutput()
    audioOutput.deviceBufferSampleCount = 960
    engine = new PlaybackEngine({ audioOutput })
}

function advance(durationSec) {
    return advancePlayback(audioOutput, durationSec)
}

function createConstantClip(value, durationSec) {
    return {
        sampleCount: durationSec * 48000,
        readSamples: (_, output) => output.fill(value),
    }
}

/** Holds back `start` until the returned function is called. */
function delayStart() {
    let resolveStart
    audioOutput.startDelay = new Promise(resolve => (resolveStart = resolve))
    return resolveStart
}

beforeEach(() => {
    jest.useFakeTimers()
    createEngine()
})

afterEach(() => jest.useRealTimers())

describe('ramps', () => {
    it('starts from zero', async () => {
        engine.playTone({ ...TONE, waveform: 'square' }, 'generator')

        const samples = await advance(0.1)

        expect(measurePeak(samples.subarray(0, 24))).toBeLessThan(0.01)
        expect(measurePeak(samples)).toBeCloseTo(0.5, 1)
    })

    it('ends at zero without a step when stopped at a crest', async () => {
        engine.playTone(TONE, 'generator')
        await advance(0.2 + 0.25 / 1000)

        engine.stop()
        await advance(0.1)

        const samples = audioOutput.getPlayedSamples()
        expect(audioOutput.isOpen).toBe(false)
        expect(samples.at(-1)).toBeCloseTo(0, 9)
        expect(measureMaxStep(samples)).toBeLessThan(0.07)
    })

    it.each([
        ['frequency', { freqHz: 317 }],
        ['volume', { volume: 0 }],
        ['waveform', { waveform: 'triangle' }],
    ])('changes the %s without a step', async (_, change) => {
        engine.playTone(TONE, 'generator')
        await advance(0.2003)

        engine.updateTone({ ...TONE, ...change })
        await advance(0.2)

        expect(measureMaxStep(audioOutput.getPlayedSamples())).toBeLessThan(
            0.07,
        )
    })

    it('keeps the amplitude through a series of frequency changes', async () => {
        engine.playTone(TONE, 'generator')
        await advance(0.1)

        for (let freqHz = 1001; freqHz < 1030; freqHz++) {
            engine.updateTone({ ...TONE, freqHz })
            await advance(0.0233)
        }

        const samples = audioOutput.getPlayedSamples()
        for (let index = 480; index < samples.length - 48; index += 48) {
            const periodSamples = samples.subarray(index, index + 48)
            expect(measurePeak(periodSamples)).toBeGreaterThan(0.49)
        }
    })

    it('ramps both ends of a clip', async () => {
        engine.playClip(createConstantClip(0.5, 1), 'art')

        expect(measureMaxStep(await advance(1.1))).toBeLessThan(0.002)
    })

    it('limits a clip to −1 dBFS', async () => {
        engine.playClip(createConstantClip(-3, 1), 'art')

        expect(measurePeak(await advance(1))).toBe(Math.fround(MINUS_ONE_DBFS))
    })
})

describe('changes while playing', () => {
    it('makes a change audible within 80 ms', async () => {
        engine.playTone(TONE, 'generator')
        await advance(0.5)

        engine.updateTone({ ...TONE, freqHz: 2000 })
        await advance(0.08)

        expect(measureFrequencyHz(await advance(0.05))).toBeCloseTo(2000, 0)
    })

    it('applies only the first and the last of a burst of changes', async () => {
        engine.playTone(TONE, 'generator')
        await advance(0.1)
        audioOutput.playCount = 0

        for (let freqHz = 1001; freqHz <= 1100; freqHz++) {
            engine.updateTone({ ...TONE, freqHz })
        }
        await advance(0.14)

        expect(audioOutput.playCount).toBeLessThan(15)
        expect(measureFrequencyHz(await advance(0.1))).toBeCloseTo(1100, 0)
    })

    it('continues a sweep through a volume change', async () => {
        engine.playTone(SWEEP, 'generator')
        await advance(1)

        engine.updateTone({ ...SWEEP, volume: 10 })
        await advance(0.5)

        expect(engine.getPositionSec()).toBeCloseTo(1.5)
    })

    it('restarts a sweep whose range changes', async () => {
        engine.playTone(SWEEP, 'generator')
        await advance(1)

        engine.updateTone({ ...SWEEP, sweepEndHz: 2000 })
        await advance(0.5)

        expect(engine.getPositionSec()).toBeLessThan(0.5)
    })

    it('replaces one source with another in the same stream', async () => {
        engine.playClip(createConstantClip(0.5, 5), 'art')
        await advance(0.2)

        engine.playTone(TONE, 'generator')
        await advance(0.1)

        expect(engine.getState()).toEqual({
            status: 'playing',
            owner: 'generator',
        })
        expect(measureFrequencyHz(await advance(0.1))).toBeCloseTo(1000, 0)
        expect(audioOutput.startCount).toBe(1)
    })

    it('does not start sound for a change while idle', async () => {
        engine.updateTone(TONE)
        await advance(0.1)

        expect(audioOutput.startCount).toBe(0)
    })
})

describe('queue', () => {
    it.each([
        ['steady playback', () => {}],
        ['a change', () => engine.updateTone({ ...TONE, volume: 5 })],
    ])('survives a 300 ms stall after %s', async (_, performAction) => {
        engine.playTone(TONE, 'generator')

        for (let stall = 0; stall < 10; stall++) {
            await advance(0.1)
            performAction()
            audioOutput.advance(0.3 * 48000)
        }

        expect(audioOutput.underrunSampleCount).toBe(0)
    })

    it('continues after a stall that empties the queue', async () => {
        engine.playTone(TONE, 'generator')
        await advance(0.1)

        audioOutput.advance(2 * 48000)
        await advance(0.1)

        expect(measureFrequencyHz(await advance(0.1))).toBeCloseTo(1000, 0)
    })

    it('reports exactly the samples that were played', async () => {
        engine.playTone({ ...TONE, waveform: 'pink' }, 'generator')
        await advance(1.3)
        engine.updateTone(TONE)
        const audibleSamples = await advance(0.2)
        const reportedSamples = new Float32Array(audibleSamples.length)

        engine.readPlayedSamples(reportedSamples)

        expect(reportedSamples).toEqual(audibleSamples)
    })

    it('reports completion before the idle state', async () => {
        const events = []
        engine.playTone(SWEEP, 'generator')
        engine.events.on('completed', owner => events.push(owner))
        engine.events.on('state', ({ status }) => events.push(status))

        await advance(2.1)

        expect(events).toEqual(['generator', 'idle'])
        expect(audioOutput.getPlayedSamples()).toHaveLength(2 * 48000)
    })

    it('reports no completion for a stopped clip', async () => {
        const handleCompletion = jest.fn()
        engine.events.on('completed', handleCompletion)
        engine.playClip(createConstantClip(0.5, 0.3), 'art')
        await advance(0.28)

        engine.stop()
        await advance(0.2)

        expect(handleCompletion).not.toHaveBeenCalled()
    })

    it.each([0, 0.02, 0.06, 0.2])(
        'plays again %d s after a stop',
        async delaySec => {
            engine.playTone(TONE, 'generator')
            await advance(0.1)
            engine.stop()
            await advance(delaySec)

            engine.playTone(TONE, 'generator')
            await advance(1)

            expect(measurePeak(await advance(0.1))).toBeCloseTo(0.5)
        },
    )
})

describe('interruptions', () => {
    it.each(['call', 'headphonesUnplugged'])('pauses on %s', async reason => {
        engine.playTone(TONE, 'generator')
        await advance(0.1)

        audioOutput.interrupt(reason)

        expect(engine.getState()).toEqual({
            status: 'paused',
            owner: 'generator',
            reason,
        })
        expect(jest.getTimerCount()).toBe(0)
    })

    it.each([
        ['busy', { status: 'paused', owner: 'art', reason: 'call' }],
        ['unavailable', { status: 'failed', owner: 'art' }],
    ])('reports a device that is %s', async (errorCode, expectedState) => {
        audioOutput.startErrorCode = errorCode

        engine.playClip(createConstantClip(0.5, 1), 'art')
        await advance(0)

        expect(engine.getState()).toEqual(expectedState)
    })

    it('plays on a press after a failure', async () => {
        engine.playTone(TONE, 'generator')
        await advance(0.1)
        audioOutput.interrupt('error')

        engine.playTone(TONE, 'generator')

        expect(measurePeak(await advance(0.1))).toBeCloseTo(0.5)
    })
})

describe('background', () => {
    it('fades out and closes the stream without a timer', async () => {
        engine.playTone(TONE, 'generator')
        await advance(0.1)

        engine.setAppActive(false)
        audioOutput.advance(0.08 * 48000)

        expect(audioOutput.isOpen).toBe(false)
        expect(measureMaxStep(audioOutput.getPlayedSamples())).toBeLessThan(
            0.07,
        )
    })

    it('stays paused on return', async () => {
        engine.playTone(TONE, 'generator')
        await advance(0.1)
        engine.setAppActive(false)
        await advance(0.1)

        engine.setAppActive(true)

        expect(measurePeak(await advance(1))).toBe(0)
        expect(engine.getState()).toEqual({
            status: 'paused',
            owner: 'generator',
            reason: 'background',
        })
    })

    it('plays nothing when a slow start resolves in the background', async () => {
        const resolveStart = delayStart()
        engine.playTone(TONE, 'generator')
        engine.setAppActive(false)

        resolveStart()
        await advance(0.1)

        expect(audioOutput.playCount).toBe(0)
        expect(audioOutput.isOpen).toBe(false)
    })

    it('does not open a stream in the background', async () => {
        engine.setAppActive(false)

        engine.playTone(TONE, 'generator')
        await advance(0.1)

        expect(audioOutput.startCount).toBe(0)
    })
})

it('sounds exactly when its state says so, after any order of calls', async () => {
    let resolveStart = () => {}
    const actions = [
        ...WAVEFORMS.map(waveform => () => {
            engine.playTone({ ...TONE, waveform }, 'generator')
        }),
        () => engine.updateTone({ ...TONE, freqHz: 5000 }),
        () => engine.playClip(createConstantClip(0.5, 0.05), 'art'),
        () => engine.stop(),
        () => engine.setAppActive(false),
        () => engine.setAppActive(true),
        () => audioOutput.isOpen && audioOutput.interrupt('call'),
        () => {
            resolveStart()
            resolveStart = delayStart()
        },
        () => Promise.resolve(),
        () => advance(0.01),
        () => advance(0.06),
    ]

    await fc.assert(
        fc.asyncProperty(
            fc.array(fc.nat(actions.length - 1), {
                maxLength: 30,
                size: 'max',
            }),
            async actionIndices => {
                jest.clearAllTimers()
                createEngine()
                for (const index of actionIndices) {
                    await actions[index]()
                }
                resolveStart()
                await advance(0.2)

                const { status } = engine.getState()
                const isAudible = measurePeak(await advance(0.02)) > 0
                expect(status).not.toBe('failed')
                expect(isAudible).toBe(status === 'playing')
                expect(audioOutput.isOpen).toBe(status === 'playing')
            },
        ),
        { numRuns: 200, seed: 1 },
    )
})
