import { Decimator } from '@tonefall/dsp/decimator'
import type { CaptureFormat } from '@tonefall/types/audio-input'
import { HOP_SIZE } from '@tonefall/utils/audio-constants'

import { BacklogMonitor } from './backlog-monitor'
import { HopAssembler } from './hop-assembler'

/** One hop at 48 kHz and at 16 kHz, in pascals. The next hop reuses the arrays. */
export interface HopSignals {
    samples: Float32Array
    decimatedSamples: Float32Array
    isClipped: boolean
}

/** The unit of analysis. */
export interface Hop extends HopSignals {
    /** Unix time of the last sample. */
    endTimeMs: number
    isPlaybackActive: boolean
}

/** The input of one uninterrupted capture in one format. */
export class CaptureStream {
    private readonly sampleRateHz: number
    private readonly assembler: HopAssembler
    private readonly decimator = new Decimator(3, HOP_SIZE)
    private readonly backlogMonitor = new BacklogMonitor()
    private hopCount = 0
    private isClosed = false

    constructor(format: CaptureFormat, onHop: (signals: HopSignals) => void) {
        this.sampleRateHz = format.sampleRateHz
        this.assembler = new HopAssembler(format, (samples, isClipped) => {
            if (!this.isClosed) {
                this.hopCount++
                const decimatedSamples = this.decimator.decimate(samples)
                onHop({ samples, decimatedSamples, isClipped })
            }
        })
    }

    /** Returns whether to draw: the block completed a hop, and no backlog waits behind it. */
    push(block: Float32Array, arrivalMs: number): boolean {
        const previousHopCount = this.hopCount
        this.backlogMonitor.addBlock(
            arrivalMs,
            (1000 * block.length) / this.sampleRateHz,
        )
        this.assembler.push(block)
        return (
            this.hopCount > previousHopCount && !this.backlogMonitor.isBehind()
        )
    }

    isOverrun(): boolean {
        return this.backlogMonitor.isOverrun()
    }

    /** Discards the rest of the current block, when a listener stops the capture. */
    close(): void {
        this.isClosed = true
    }
}
