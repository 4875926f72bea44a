import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { WaveFile } from 'wavefile'

import { runAnalysisCommand } from '../../dev/analysis-command'
import { ScriptedClassifier } from '../../dev/scripted-classifier'
import { writeWavFile } from '../../dev/wav-file'
import { expectWithin } from '../../test/expect-within'
import {
    concatenateSignals,
    createSine,
} from '../../test/signals/basic-signals'
import {
    createRoomImpulseResponse,
    simulateRoomCapture,
} from '../../test/signals/simulated-room'

const directory = mkdtempSync(path.join(tmpdir(), 'analyze-audio-'))
const TONE = createSine(1000, { durationSec: 1 })

afterAll(() => rmSync(directory, { recursive: true }))

function writeSignal(samples) {
    const filePath = path.join(directory, 'signal.wav')
    writeWavFile(filePath, samples)
    return filePath
}

async function runCommand(args, soundClassifier = new ScriptedClassifier()) {
    const results = []
    const errors = []
    const isSuccessful = await runAnalysisCommand(args, {
        loadClassifier: async () => soundClassifier,
        printResult: line => results.push(JSON.parse(line)),
        printError: message => errors.push(message),
    })
    return { result: results[0], results, errors, isSuccessful }
}

describe('analyze-audio', () => {
    it('reports the peak, band level and pitch of a tone', async () => {
        const filePath = writeSignal(createSine(466.16, { durationSec: 1 }))

        const { result } = await runCommand([filePath])

        expect(result.filePath).toBe(filePath)
        expectWithin(result.peakFrequencyHz, 466.16, 0.1)
        expectWithin(result.octaveBandLevelsDb[4], 74, 0.1)
        expect(result.pitch.noteName).toBe('A#4')
        expectWithin(result.pitch.offsetCents, 0, 0.5)
    })

    it('counts the last half second of a file', async () => {
        const quietTone = createSine(1000, { durationSec: 1.5, rms: 0.01 })
        const signal = concatenateSignals(quietTone, TONE)

        const { result } = await runCommand([writeSignal(signal)])

        const expectedLeqDbA =
            10 * Math.log10(0.6 * 10 ** 5.4 + 0.4 * 10 ** 7.4)
        expectWithin(result.leqDbA, expectedLeqDbA, 0.02)
    })

    it('counts digital silence and an incomplete half second toward the Leq', async () => {
        const signal = concatenateSignals(
            new Float32Array(48000),
            createSine(1000, { durationSec: 0.25 }),
        )

        const { result } = await runCommand([writeSignal(signal)])

        expectWithin(result.leqDbA, 74 + 10 * Math.log10(0.25 / 1.25), 0.05)
    })

    it('reports no minimum above the maximum of a short file', async () => {
        const { result } = await runCommand([
            writeSignal(createSine(1000, { durationSec: 0.5 })),
        ])

        expect(result.minDbA).toBeLessThanOrEqual(result.maxDbA)
    })

    it('reports the extremes and percentiles of two levels', async () => {
        const quietTone = createSine(1000, { durationSec: 2, rms: 0.01 })

        const { result } = await runCommand([
            writeSignal(concatenateSignals(quietTone, TONE)),
        ])

        expectWithin(result.minDbA, 54, 0.05)
        expectWithin(result.l90DbA, 54, 0.05)
        expectWithin(result.l10DbA, 74, 0.05)
        expectWithin(result.maxDbA, 74, 0.05)
    })

    it('adds a negative offset and a sensitivity gain', async () => {
        const { result } = await runCommand([
            ...['--calibration-offset-db', '-5', '--sensitivity-gain-db=18.35'],
            writeSignal(TONE),
        ])

        expectWithin(result.leqDbA, 74 - 5 + 18.35, 0.02)
    })

    it('reports nulls for digital silence', async () => {
        const { result } = await runCommand([
            writeSignal(new Float32Array(48000)),
        ])

        expect(result).toMatchObject({
            leqDbA: null,
            peakFrequencyHz: null,
            pitch: null,
        })
    })

    it.each([
        [8000, '8', 1],
        [44100, '16', 2],
        [96000, '24', 1],
        [22050, '64', 1],
    ])(
        'reads %d Hz with bit depth %s and %d channels',
        async (sampleRateHz, bitDepth, channelCount) => {
            const tone = createSine(1000, { durationSec: 1, sampleRateHz })
            const wav = new WaveFile()
            wav.fromScratch(
                channelCount,
                sampleRateHz,
                '32f',
                Array(channelCount).fill(tone),
            )
            wav.toBitDepth(bitDepth)
            const filePath = path.join(directory, 'converted.wav')
            writeFileSync(filePath, wav.toBuffer())

            const { result } = await runCommand([filePath])

            expectWithin(result.peakFrequencyHz, 1000, 0.1)
            expectWithin(result.leqDbA, 74, bitDepth === '8' ? 0.5 : 0.02)
        },
    )

    it('skips no window with a slow classifier', async () => {
        const scripted = new ScriptedClassifier([{ Dog: 0.9 }])
        const classify = async samples => {
            await new Promise(resolve => setTimeout(resolve, 5))
            return scripted.classify(samples)
        }
        const filePath = writeSignal(createSine(1000, { durationSec: 3 }))

        const { result } = await runCommand([filePath], { classify })

        expect(scripted.callCount).toBe(5)
        expect(result.detections).toMatchObject([{ label: 'Dog', startSec: 0 }])
        expectWithin(result.detections[0].endSec, 2.975, 0.01)
    })

    it('disables a category together with those beneath it', async () => {
        const { result } = await runCommand(
            ['--disable-category', 'dog', writeSignal(TONE)],
            new ScriptedClassifier([{ Dog: 0.9, Bark: 0.8 }]),
        )

        expect(result.detections).toEqual([])
        expect(result.categoryEnergyShares).toEqual([
            { categoryId: null, sharePercent: 100 },
        ])
    })

    it('names each unreadable file and goes on with the others', async () => {
        const textPath = path.join(directory, 'text.wav')
        writeFileSync(textPath, 'not audio')

        const { results, errors, isSuccessful } = await runCommand([
            textPath,
            'missing.wav',
            writeSignal(TONE),
        ])

        expect(errors).toEqual([
            expect.stringContaining(`${textPath}: Not a readable WAV file`),
            expect.stringContaining('missing.wav: ENOENT'),
        ])
        expect(results).toHaveLength(1)
        expect(isSuccessful).toBe(false)
    })

    it.each([
        [[], 'No WAV file was given'],
        [['--calibration-offset-db', '21', 'a.wav'], 'from -20 to 20'],
        [['--sensitivity-gain-db', 'loud', 'a.wav'], 'received "loud"'],
        [['--disable-category', 'Dragon', 'a.wav'], 'unknown name "Dragon"'],
        [['--verbose', 'a.wav'], "Unknown option '--verbose'"],
    ])('rejects the arguments %j', async (args, message) => {
        await expect(runCommand(args)).rejects.toThrow(message)
    })
})

describe('analyze-audio --room-test', () => {
    const capture = simulateRoomCapture(
        createRoomImpulseResponse({
            seed: 1,
            reverberationTimeSec: 0.8,
            field: 'modal',
        }),
        { latencySec: 0.2, noiseRms: 1e-4 },
    )

    it('reports the reverberation time of each octave', async () => {
        const { result } = await runCommand([
            '--room-test',
            writeSignal(capture),
        ])

        expect(result.reverberationTimesSec).toHaveLength(7)
        result.reverberationTimesSec.forEach(timeSec =>
            expectWithin(timeSec, 0.8, 0.08),
        )
    })

    it.each([
        [
            'clipped',
            capture.map(sample => Math.max(-1, Math.min(1, 50 * sample))),
        ],
        ['missing', TONE],
    ])(
        'reports nulls and the reason when the sweep is %s',
        async (reason, samples) => {
            const { result, errors } = await runCommand([
                '--room-test',
                writeSignal(samples),
            ])

            expect(result.reverberationTimesSec).toEqual(Array(7).fill(null))
            expect(errors).toEqual([expect.stringContaining(reason)])
        },
    )
})
