import { existsSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { ROOM_TEST_DURATION_SEC } from '@tonefall/dsp/room-test/sweep'

import { runSynthesisCommand } from '../../dev/synthesis-command'
import { readWavFile } from '../../dev/wav-file'
import {
    measureFrequencyHz,
    measurePeak,
} from '../../test/signals/tone-measurements'

let outputDirectory
let outputPath

async function synthesize(options) {
    await runSynthesisCommand([
        '--output-file',
        outputPath,
        ...options.split(' '),
    ])
    return readWavFile(outputPath)
}

beforeEach(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'tonefall-'))
    outputPath = path.join(outputDirectory, 'output.wav')
})

afterEach(() => rmSync(outputDirectory, { recursive: true }))

it('writes a tone with the given frequency, duration and volume', async () => {
    const { samples, sampleRateHz } = await synthesize(
        '--waveform sine --frequency-hz 442,5 --duration-sec 1.5 --volume-percent 50',
    )

    expect(sampleRateHz).toBe(48000)
    expect(samples).toHaveLength(72000)
    expect(measureFrequencyHz(samples.subarray(480, -480))).toBeCloseTo(
        442.5,
        1,
    )
    expect(measurePeak(samples)).toBeCloseTo(0.5 * 10 ** (-1 / 20), 3)
})

it('starts and ends at zero', async () => {
    const { samples } = await synthesize('--waveform white --duration-sec 0.7')

    expect(measurePeak(Float32Array.of(samples[0], samples.at(-1)))).toBe(0)
})

it('writes a falling sweep', async () => {
    const { samples } = await synthesize(
        '--waveform sweep --sweep-start-hz 4000 --sweep-end-hz 250 --duration-sec 4',
    )

    // One octave per second: 2 kHz after one second.
    expect(measureFrequencyHz(samples.subarray(47000, 49000))).toBeCloseTo(
        2000,
        -1,
    )
})

it('writes the room test sweep', async () => {
    const { samples } = await synthesize('--room-test')

    expect(samples.length / 48000).toBeCloseTo(ROOM_TEST_DURATION_SEC)
})

it.each([
    [
        '--frequency-hz 19',
        '--frequency-hz must be a number from 20 to 20000; received "19".',
    ],
    [
        '--volume-percent loud',
        '--volume-percent must be a number from 0 to 100',
    ],
    [
        '--waveform sweep --duration-sec 61',
        '--duration-sec must be a number from 1 to 60',
    ],
    ['--duration-sec -1', '--duration-sec must be a number from 0.05 to 600'],
    ['--waveform brown', '--waveform must be one of sine, square'],
    ['--image-file a.png --preset wide', '--preset must be one of birding'],
    [
        '--room-test --waveform sine',
        '--waveform does not apply to --room-test.',
    ],
    ['--pitch 3', "Unknown option '--pitch'"],
])('rejects %s and writes no file', async (options, expectedMessage) => {
    await expect(synthesize(options)).rejects.toThrow(expectedMessage)
    expect(existsSync(outputPath)).toBe(false)
})

it('requires an output file', async () => {
    await expect(runSynthesisCommand([])).rejects.toThrow(
        '--output-file is required.',
    )
})
