import { convertDbToGain } from '@tonefall/dsp/decibels'
import { Resampler } from '@tonefall/dsp/resampler'
import type { CaptureFormat } from '@tonefall/types/audio-input'
import { HOP_SIZE, SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'

/** Input is processed in chunks of this size, so that the block size cannot affect a result. */
const CHUNK_SIZE = HOP_SIZE / 4
/** Just below full scale, which a positive 16-bit sample never reaches. */
const CLIPPING_THRESHOLD = 0.999
/** A sample beyond this magnitude is corrupt, and its square could overflow. */
const MAX_VALID_MAGNITUDE = 1000

/** Cuts a stream into blocks of one size. The next block reuses the array. */
class BlockSplitter {
    private readonly block: Float32Array
    private readonly onBlock: (block: Float32Array) => void
    private filledCount = 0

    constructor(blockSize: number, onBlock: (block: Float32Array) => void) {
        this.block = new Float32Array(blockSize)
        this.onBlock = onBlock
    }

    push(samples: Float32Array): void {
        let offset = 0
        while (offset < samples.length) {
            const freeCount = this.block.length - this.filledCount
            const part = samples.subarray(offset, offset + freeCount)
            this.block.set(part, this.filledCount)
            offset += part.length
            this.filledCount += part.length
            if (this.filledCount === this.block.length) {
                this.filledCount = 0
                this.onBlock(this.block)
            }
        }
    }
}

/** Turns input blocks of any size and rate into finite hops at 48 kHz, in pascals. */
export class HopAssembler {
    private readonly gain: number
    private readonly resampler: Resampler | null
    private readonly chunkSplitter = new BlockSplitter(CHUNK_SIZE, chunk => {
        this.scaleToPascals(chunk)
        this.hopSplitter.push(this.resampler?.resample(chunk) ?? chunk)
    })
    private readonly hopSplitter: BlockSplitter
    private isClipped = false

    constructor(
        format: CaptureFormat,
        onHop: (hop: Float32Array, isClipped: boolean) => void,
    ) {
        this.gain = convertDbToGain(format.sensitivityGainDb)
        this.resampler =
            format.sampleRateHz === SAMPLE_RATE_HZ
                ? null
                : new Resampler(format.sampleRateHz, CHUNK_SIZE)
        this.hopSplitter = new BlockSplitter(HOP_SIZE, hop => {
            const { isClipped } = this
            this.isClipped = false
            onHop(hop, isClipped)
        })
    }

    push(samples: Float32Array): void {
        this.chunkSplitter.push(samples)
    }

    /** Also detects clipping, before the gain, and replaces NaN and corrupt samples with 0. */
    private scaleToPascals(chunk: Float32Array): void {
        const { gain } = this
        const threshold = CLIPPING_THRESHOLD
        const sampleCount = chunk.length
        for (let index = 0; index < sampleCount; index++) {
            const sample = chunk[index]
            if (sample < threshold && sample > -threshold) {
                chunk[index] = sample * gain
            } else if (Math.abs(sample) <= MAX_VALID_MAGNITUDE) {
                chunk[index] = sample * gain
                this.isClipped = true
            } else {
                chunk[index] = 0
            }
        }
    }
}
