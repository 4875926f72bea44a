import {
    applyCrossfade,
    applyFadeOut,
    limitSamples,
    MAX_OUTPUT_AMPLITUDE,
    RAMP_SAMPLE_COUNT,
} from '@tonefall/dsp/output-shaping'
import { createToneClip, type ScheduledTone } from '@tonefall/dsp/tone-clip'
import type { Tone } from '@tonefall/models/tone'
import type { AudioOutput } from '@tonefall/types/audio-output'
import type { AudioClip } from '@tonefall/types/playback'
import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'

import { scheduleTone } from './tone-scheduling'

export const REFILL_INTERVAL_MS = 60

/** Covers a 300 ms stall that begins when a refill is already 90 ms overdue. */
const QUEUE_SAMPLE_COUNT = 0.45 * SAMPLE_RATE_HZ
/** Time for a replacement's first block to reach the device before it is due. */
const SPLICE_MARGIN_SAMPLE_COUNT = 0.05 * SAMPLE_RATE_HZ
const BLOCK_SIZE = 4096
/** Holds the queue, the output latency and the longest oscilloscope window. */
const HISTORY_SIZE = 65536

const SILENT_RAMP: AudioClip = {
    sampleCount: RAMP_SAMPLE_COUNT,
    readSamples: (_startSampleIndex, output) => output.fill(0),
}

/**
 * Keeps one open `AudioOutput` stream filled. A new source replaces the queued
 * samples through a crossfade with them; silence counts as a source.
 */
export class PlaybackQueue {
    private readonly audioOutput: AudioOutput
    private readonly block = new Float32Array(BLOCK_SIZE)
    private readonly outgoingSamples = new Float32Array(RAMP_SAMPLE_COUNT)
    /** The latest samples sent to the device, at their stream index modulo the size. */
    private readonly history = new Float32Array(HISTORY_SIZE)
    private clip = SILENT_RAMP
    private scheduledTone: ScheduledTone | null = null
    /** Stream index of the clip's first sample. */
    private originIndex = 0
    private endIndex = 0
    private isFinishing = false

    constructor(audioOutput: AudioOutput) {
        this.audioOutput = audioOutput
    }

    /** False once the stream is too close to its end to accept a replacement. */
    canSplice(): boolean {
        return !this.isFinishing || this.getSpliceIndex() < this.endIndex
    }

    playClip(clip: AudioClip): void {
        const spliceIndex = this.getSpliceIndex()
        this.scheduledTone = null
        this.splice(spliceIndex, clip, spliceIndex)
    }

    /** Continues the phase of the current tone, and the position of an unchanged sweep. */
    changeTone(tone: Tone): void {
        const spliceIndex = this.getSpliceIndex()
        this.scheduledTone = scheduleTone(tone, spliceIndex, this.scheduledTone)
        this.splice(
            spliceIndex,
            createToneClip(this.scheduledTone),
            this.scheduledTone.originSampleIndex,
        )
    }

    /** As `changeTone`, but a sweep starts from its beginning. */
    playTone(tone: Tone): void {
        if (tone.waveform === 'sweep') {
            this.scheduledTone = null
        }
        this.changeTone(tone)
    }

    /** The stream then ends without any further call. */
    fadeOut(): void {
        if (this.canSplice()) {
            this.playClip(SILENT_RAMP)
        }
    }

    refill(): void {
        if (!this.isFinishing) {
            this.fillQueue()
        }
    }

    /** The audible position within the current source. */
    getPositionSec(): number {
        const { playedSampleIndex } = this.audioOutput.getPosition()
        return (
            Math.max(0, playedSampleIndex - this.originIndex) / SAMPLE_RATE_HZ
        )
    }

    /** Fills `output` with the samples that precede the audible one. */
    readPlayedSamples(output: Float32Array): void {
        const { playedSampleIndex } = this.audioOutput.getPosition()
        this.readHistory(playedSampleIndex - output.length, output)
    }

    private getSpliceIndex(): number {
        const { replaceableSampleIndex } = this.audioOutput.getPosition()
        return Math.min(
            replaceableSampleIndex + SPLICE_MARGIN_SAMPLE_COUNT,
            this.endIndex,
        )
    }

    private splice(
        spliceIndex: number,
        clip: AudioClip,
        originIndex: number,
    ): void {
        this.readHistory(spliceIndex, this.outgoingSamples)
        this.clip = clip
        this.originIndex = originIndex
        this.endIndex = spliceIndex
        this.isFinishing = false
        const samples = this.renderBlock(BLOCK_SIZE)
        applyCrossfade(samples, this.outgoingSamples)
        this.enqueueBlock(samples)
        this.fillQueue()
    }

    private fillQueue(): void {
        const clipEndIndex = this.originIndex + this.clip.sampleCount
        const targetIndex = Math.min(
            this.audioOutput.getPosition().replaceableSampleIndex +
                QUEUE_SAMPLE_COUNT,
            clipEndIndex,
        )
        while (this.endIndex < targetIndex) {
            this.enqueueBlock(this.renderBlock(targetIndex - this.endIndex))
        }
        if (this.endIndex === clipEndIndex) {
            this.isFinishing = true
            this.audioOutput.finish()
        }
    }

    private renderBlock(maxSampleCount: number): Float32Array {
        const clipIndex = this.endIndex - this.originIndex
        const remainingSampleCount = this.clip.sampleCount - clipIndex
        const samples = this.block.subarray(
            0,
            Math.min(BLOCK_SIZE, maxSampleCount, remainingSampleCount),
        )
        this.clip.readSamples(clipIndex, samples)
        applyFadeOut(samples, remainingSampleCount)
        return samples
    }

    private enqueueBlock(samples: Float32Array): void {
        limitSamples(samples, MAX_OUTPUT_AMPLITUDE)
        this.audioOutput.play(samples, this.endIndex)
        const offset = this.endIndex % HISTORY_SIZE
        this.history.set(samples.subarray(0, HISTORY_SIZE - offset), offset)
        this.history.set(samples.subarray(HISTORY_SIZE - offset))
        this.endIndex += samples.length
    }

    /** Indices before the stream's start or past the queue's end read as zero. */
    private readHistory(startIndex: number, output: Float32Array): void {
        output.fill(0)
        const stopIndex = Math.min(startIndex + output.length, this.endIndex)
        let index = Math.max(0, startIndex)
        while (index < stopIndex) {
            const offset = index % HISTORY_SIZE
            const segment = this.history.subarray(
                offset,
                offset + stopIndex - index,
            )
            output.set(segment, index - startIndex)
            index += segment.length
        }
    }
}
