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

interface DataChunk {
    samples: Uint8Array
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
    for (let index = 0; index < samples.length * numChannels; index++) {
        samples[Math.floor(index / numChannels)] +=
            interleaved[index] / numChannels
    }
    return { samples, sampleRateHz: sampleRate }
}

function readFullScaleSamples(wav: WaveFile): Float64Array {
    const format = wav.fmt as FormatChunk
    const encoding =
        format.audioFormat === EXTENSIBLE_FORMAT
            ? format.subformat[0]
            : format.audioFormat
    if (encoding === FLOAT_FORMAT) {
        return readFloatSamples(wav)
    }
    if (encoding !== PCM_FORMAT) {
        throw new Error(`The encoding ${encoding} is neither PCM nor float`)
    }
    const fullScale = 2 ** (format.bitsPerSample - 1)
    const zeroValue = format.bitsPerSample === 8 ? fullScale : 0
    return wav.getSamples(true).map(value => (value - zeroValue) / fullScale)
}

/** wavefile converts floats slowly, and reads those of an extensible file as integers. */
function readFloatSamples(wav: WaveFile): Float64Array {
    const { buffer } = new Uint8Array((wav.data as DataChunk).samples)
    const view = new DataView(buffer)
    const sampleSizeBytes = (wav.fmt as FormatChunk).bitsPerSample / 8
    const isLittleEndian = wav.container !== 'RIFX'
    return new Float64Array(
        Math.floor(buffer.byteLength / sampleSizeBytes),
    ).map((_, index) =>
        sampleSizeBytes === 4
            ? view.getFloat32(4 * index, isLittleEndian)
            : view.getFloat64(8 * index, isLittleEndian),
    )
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
    wav.fromScratch(1, sampleRateHz, '32f', [])
    // The bytes are assigned, because wavefile needs a minute to convert ten minutes of floats.
    const dataChunk = wav.data as DataChunk
    dataChunk.samples = new Uint8Array(samples.slice().buffer)
    writeFileSync(filePath, wav.toBuffer())
}
