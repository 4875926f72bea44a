import {
    createWaveformPath,
    findTriggeredWindow,
    PATH_UNITS_PER_POINT,
} from '@tonefall/dsp/plots/waveform-trace'
import { HOP_SIZE } from '@tonefall/utils/audio-constants'
import { extent, range } from 'd3-array'

import { createSine, mixSignals } from '../../../test/signals/basic-signals'

const SIZE = { width: 320, height: 200 }

function getPoints(samples, sampleCount = 240) {
    const path = createWaveformPath(
        samples,
        findTriggeredWindow(samples, sampleCount),
        1,
        SIZE,
    )
    const coordinates = path
        .slice(1)
        .split(' ')
        .map(text => Number(text) / PATH_UNITS_PER_POINT)
    return range(0, coordinates.length, 2).map(index => ({
        x: coordinates[index],
        y: coordinates[index + 1],
    }))
}

const getBuffer = (signal, hopIndex) =>
    signal.subarray(hopIndex * HOP_SIZE, (hopIndex + 3) * HOP_SIZE)

it.each([41, 440, 997])(
    'starts a %i Hz sine at its rising zero crossing in every hop',
    frequencyHz => {
        const signal = createSine(frequencyHz, { durationSec: 0.5, rms: 0.5 })
        const getExpectedY = x =>
            100 -
            100 *
                0.5 *
                Math.SQRT2 *
                Math.sin((2 * Math.PI * frequencyHz * 0.005 * x) / SIZE.width)

        for (const hopIndex of range(8)) {
            for (const { x, y } of getPoints(getBuffer(signal, hopIndex))) {
                expect(Math.abs(y - getExpectedY(x))).toBeLessThan(5)
            }
        }
    },
)

it('triggers at one phase of a tone that crosses zero several times per period', () => {
    const period = 48000 / 110
    const signal = mixSignals(
        createSine(110, { durationSec: 0.5, rms: 0.1 }),
        createSine(220, { durationSec: 0.5, rms: 0.2 }),
        createSine(330, { durationSec: 0.5, rms: 0.3 }),
    )

    const phases = range(8).map(hopIndex => {
        const { startIndex } = findTriggeredWindow(
            getBuffer(signal, hopIndex),
            960,
        )
        return ((hopIndex * HOP_SIZE + startIndex) / period + 0.5) % 1
    })

    const [minPhase, maxPhase] = extent(phases)
    expect(maxPhase - minPhase).toBeLessThan(0.005)
})

it('centers a signal with a DC offset', () => {
    const samples = getBuffer(
        createSine(750, { durationSec: 0.2, rms: 0.5 / Math.SQRT2 }),
        0,
    ).map(sample => sample + 2)

    expect(extent(getPoints(samples), ({ y }) => y).map(Math.round)).toEqual([
        50, 150,
    ])
})

it('keeps a one-sample impulse when samples outnumber the points', () => {
    const samples = getBuffer(
        createSine(750, { durationSec: 0.2, rms: 0.1 }),
        0,
    )
    samples[4501] = -1

    expect(extent(getPoints(samples, 2400), ({ y }) => y)[1]).toBeCloseTo(
        200,
        0,
    )
})

it('draws digital silence as the center line', () => {
    expect(
        extent(getPoints(new Float32Array(3 * HOP_SIZE)), ({ y }) => y),
    ).toEqual([100, 100])
})
