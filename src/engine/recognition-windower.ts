import { DECIMATED_SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'

const WINDOW_SIZE = 15600
const WINDOW_STRIDE = 8000
const SAMPLES_PER_MS = DECIMATED_SAMPLE_RATE_HZ / 1000
const WINDOW_DURATION_MS = WINDOW_SIZE / SAMPLES_PER_MS

export const WINDOW_STRIDE_MS = WINDOW_STRIDE / SAMPLES_PER_MS

export interface HopInfo {
    /** Unix time at the end of the hop. */
    endTimeMs: number
    /** The hop's highest calibrated Fast level. */
    levelDbA: number
    isPlaybackActive: boolean
}

export interface WindowInfo {
    startTimeMs: number
    endTimeMs: number
    peakDbA: number
    overlapsPlayback: boolean
}

/** `samples` is valid only during the call. */
type WindowListener = (samples: Float32Array, info: WindowInfo) => void

/** Cuts the 16 kHz stream into windows of 0.975 s every 0.5 s. */
export class RecognitionWindower {
    private readonly onWindow: WindowListener
    private readonly buffer = new Float32Array(WINDOW_SIZE)
    private sampleCount = 0
    private recentHops: HopInfo[] = []

    constructor(onWindow: WindowListener) {
        this.onWindow = onWindow
    }

    push(samples: Float32Array, hop: HopInfo): void {
        this.recentHops.push({ ...hop })
        let offset = 0
        while (offset < samples.length) {
            const part = samples.subarray(
                offset,
                offset + WINDOW_SIZE - this.sampleCount,
            )
            this.buffer.set(part, this.sampleCount)
            this.sampleCount += part.length
            offset += part.length
            if (this.sampleCount === WINDOW_SIZE) {
                const remainingMs = (samples.length - offset) / SAMPLES_PER_MS
                this.emitWindow(hop.endTimeMs - remainingMs)
            }
        }
    }

    reset(): void {
        this.sampleCount = 0
        this.recentHops = []
    }

    private emitWindow(endTimeMs: number): void {
        const startTimeMs = endTimeMs - WINDOW_DURATION_MS
        const hops = this.recentHops.filter(hop => hop.endTimeMs > startTimeMs)
        this.recentHops = hops
        this.onWindow(this.buffer, {
            startTimeMs,
            endTimeMs,
            peakDbA: Math.max(...hops.map(hop => hop.levelDbA)),
            overlapsPlayback: hops.some(hop => hop.isPlaybackActive),
        })
        this.buffer.copyWithin(0, WINDOW_STRIDE)
        this.sampleCount = WINDOW_SIZE - WINDOW_STRIDE
    }
}
