import { readFileSync, writeFileSync } from 'node:fs'

import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'
import { WaveFile } from 'wavefile'

const MIN_SAMPLE_RATE_HZ = 8000
const MAX_SAMPLE_RATE_HZ = 384000
const PCM_FORMAT = 1
const FLOAT_FORMAT = 3
const EXTENSIBLE_FORMAT = 0xfffe

export interface WavAudio {
    /** Mono, with full scale at ±1. */
    samples: Float32Array
    sampleRateHz: number
}

interface FormatChunk {
    audioFormat: number
    numChannels: number
    sampleRate: number
    bitsPerSample: number
    subformat: number[]
}

/** Decodes PCM or float WAV data. Several channels are averaged. */
function decodeWav(bytes: Uint8Array): WavAudio {
    const wav = new WaveFile(bytes)
    const { numChannels, sampleRate } = wav.fmt as FormatChunk
    if (sampleRate < MIN_SAMPLE_RATE_HZ || sampleRate > MAX_SAMPLE_RATE_HZ) {
        throw new RangeError(
            `The sample rate ${sampleRate} Hz is outside ${MIN_SAMPLE_RATE_HZ} to ${MAX_SAMPLE_RATE_HZ} Hz`,
        )
    }
    const interleaved = readFullScaleSamples(wav)
    if (interleaved.length === 0) {
        throw new Error('The file has no samples')
    }
    const samples = new Float32Array(
        Math.floor(interleaved.length / numChannels),
    )
    interleaved.forEach((sample, index) => {
        samples[Math.floor(index / numChannels)] += sample / numChannels
    })
    return { samples, sampleRateHz: sampleRate }
}

function readFullScaleSamples(wav: WaveFile): Float64Array {
    const format = wav.fmt as FormatChunk
    const encoding =
        format.audioFormat === EXTENSIBLE_FORMAT
            ? format.subformat[0]
            : format.audioFormat
    const values = wav.getSamples(true)
    if (encoding === PCM_FORMAT) {
        const fullScale = 2 ** (format.bitsPerSample - 1)
        const zeroValue = format.bitsPerSample === 8 ? fullScale : 0
        return values.map(value => (value - zeroValue) / fullScale)
    }
    if (encoding !== FLOAT_FORMAT) {
        throw new Error(`The encoding ${encoding} is neither PCM nor float`)
    }
    // wavefile returns the float32 samples of an extensible file as integers.
    return wav.bitDepth === '32'
        ? new Float64Array(new Float32Array(new Int32Array(values).buffer))
        : values
}

export function readWavFile(filePath: string): WavAudio {
    const bytes = readFileSync(filePath)
    try {
        return decodeWav(bytes)
    } catch (error) {
        throw new Error(`Not a readable WAV file: ${(error as Error).message}`)
    }
}

/** Writes mono 32-bit float. */
export function writeWavFile(
    filePath: string,
    samples: Float32Array,
    sampleRateHz: number = SAMPLE_RATE_HZ,
): void {
    const wav = new WaveFile()
    wav.fromScratch(1, sampleRateHz, '32f', samples)
    writeFileSync(filePath, wav.toBuffer())
}
