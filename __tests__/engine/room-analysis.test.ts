import { BiquadCascade } from '@tonefall/dsp/biquad-cascade'
import { designButterworthBandPass } from '@tonefall/dsp/butterworth'
import { analyzeRoomCapture } from '@tonefall/engine/room-analysis'

import { computeTrueLevelsDb } from '../../test/room-reference'
import {
    concatenateSignals,
    createWhiteNoise,
    mixSignals,
} from '../../test/signals/basic-signals'
import {
    createRoomImpulseResponse,
    simulateRoomCapture,
} from '../../test/signals/simulated-room'

/** The simulated rooms deliver the sweep at 0.06 Pa rms. */
const getNoiseRms = signalToNoiseDb => 0.06 * 10 ** (-signalToNoiseDb / 20)

function expectTrueResponse(
    { response },
    impulseResponse,
    [minHz, maxHz] = [99, 10100],
) {
    const points = response.filter(
        ({ frequencyHz }) => frequencyHz > minHz && frequencyHz < maxHz,
    )
    const trueLevelsDb = computeTrueLevelsDb(
        impulseResponse,
        points.map(({ frequencyHz }) => frequencyHz),
    )
    expect(points.length).toBeGreaterThan(0)
    points.forEach(({ levelDb }, index) =>
        expect(Math.abs(levelDb - trueLevelsDb[index])).toBeLessThan(1),
    )
}

function expectReverberationTimes(timesSec, expectedSec) {
    timesSec.forEach(timeSec =>
        expect(Math.abs(timeSec / expectedSec - 1)).toBeLessThan(0.1),
    )
}

describe.each([
    [0.3, 0.5, 20],
    [0.8, 0, 25],
    [1.5, 0.237, 30],
])(
    'a room of %d s, with %d s of latency and %d dB SNR',
    (reverberationTimeSec, latencySec, signalToNoiseDb) => {
        const captureOptions = {
            latencySec,
            noiseRms: getNoiseRms(signalToNoiseDb),
        }

        test('has its true response within 1 dB from 100 Hz to 10 kHz', async () => {
            const room = createRoomImpulseResponse({
                seed: 1,
                reverberationTimeSec,
            })

            const measurement = await analyzeRoomCapture(
                simulateRoomCapture(room, captureOptions),
            )

            expectTrueResponse(measurement, room)
        })

        test('has its reverberation time within 10% in every octave', async () => {
            const room = createRoomImpulseResponse({
                seed: 2,
                reverberationTimeSec,
                field: 'modal',
            })

            const { reverberationTimesSec } = await analyzeRoomCapture(
                simulateRoomCapture(room, captureOptions),
            )

            expect(reverberationTimesSec).toHaveLength(7)
            expectReverberationTimes(
                reverberationTimesSec,
                reverberationTimeSec,
            )
        })
    },
)

test('a direct sound 25 dB above the reverberation does not shorten the reverberation time', async () => {
    const room = createRoomImpulseResponse({
        seed: 3,
        reverberationTimeSec: 0.8,
        directToReverberantDb: 25,
    })

    const { reverberationTimesSec } = await analyzeRoomCapture(
        simulateRoomCapture(room, { noiseRms: getNoiseRms(55) }),
    )

    expectReverberationTimes(reverberationTimesSec.slice(2), 0.8)
})

test("a speaker's distortion does not change the reverberation time", async () => {
    const room = createRoomImpulseResponse({
        seed: 4,
        reverberationTimeSec: 0.3,
        field: 'modal',
    })
    const capture = simulateRoomCapture(room, {
        latencySec: 0.5,
        noiseRms: getNoiseRms(40),
    })

    const { reverberationTimesSec } = await analyzeRoomCapture(
        capture.map(sample => sample + sample * sample),
    )

    expectReverberationTimes(reverberationTimesSec, 0.3)
})

test('bands that a small speaker does not reach have no value, and the others are true', async () => {
    const room = createRoomImpulseResponse({
        seed: 5,
        reverberationTimeSec: 0.8,
    })
    const speaker = designButterworthBandPass({
        lowerEdgeHz: 700,
        upperEdgeHz: 12000,
        sampleRateHz: 48000,
        order: 4,
    })
    new BiquadCascade(speaker).filterInPlace(room)

    const measurement = await analyzeRoomCapture(
        simulateRoomCapture(room, { noiseRms: getNoiseRms(30) }),
    )

    expect(measurement.response[0].levelDb).toBeNull()
    expect(measurement.reverberationTimesSec[0]).toBeNull()
    expectTrueResponse(measurement, room, [500, 10100])
})

test('a knock as loud as the sweep removes the octave that it bends', async () => {
    const room = createRoomImpulseResponse({
        seed: 1,
        reverberationTimeSec: 0.8,
        field: 'modal',
    })
    const capture = simulateRoomCapture(room, {
        latencySec: 0.1,
        noiseRms: getNoiseRms(40),
    })
    const knock = concatenateSignals(
        new Float32Array(4.5 * 48000),
        createWhiteNoise(3, { durationSec: 0.02, rms: getNoiseRms(0) }),
    )

    const { reverberationTimesSec } = await analyzeRoomCapture(
        mixSignals(capture, knock),
    )

    const measuredTimesSec = reverberationTimesSec.filter(
        timeSec => timeSec !== null,
    )
    expect(measuredTimesSec).toHaveLength(6)
    expectReverberationTimes(measuredTimesSec, 0.8)
})

test('a direct connection has a flat response and no reverberation time', async () => {
    const connection = Float32Array.of(0.1)

    const measurement = await analyzeRoomCapture(
        simulateRoomCapture(connection),
    )

    expectTrueResponse(measurement, connection, [0, Infinity])
    expect(measurement.reverberationTimesSec).toEqual(Array(7).fill(null))
})

test.each([
    ['digital silence', () => new Float32Array(9 * 48000)],
    ['noise alone', () => createWhiteNoise(6, { durationSec: 9 })],
    [
        'a click alone',
        () => new Float32Array(9 * 48000).fill(1, 260000, 260001),
    ],
    [
        'a capture that ends with the sweep',
        () => simulateRoomCapture(Float32Array.of(1)).subarray(0, 5.5 * 48000),
    ],
])('%s gives no result', async (_, createCapture) => {
    expect(await analyzeRoomCapture(createCapture())).toBeNull()
})
