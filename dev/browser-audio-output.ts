import type {
    AudioOutput,
    AudioOutputEvents,
    PlaybackInterruptionReason,
    PlaybackPosition,
} from '@tonefall/types/audio-output'
import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'
import { clamp } from '@tonefall/utils/clamp'
import EventEmitter from 'eventemitter3'

/** Web Audio cannot change what starts sooner than this. */
const SCHEDULING_LEAD_SAMPLE_COUNT = 0.03 * SAMPLE_RATE_HZ
const LOOPBACK_LATENCY_SAMPLE_COUNT = 0.1 * SAMPLE_RATE_HZ
/** Played blocks are kept this long for the loopback. */
const RETAINED_SAMPLE_COUNT = 2 * SAMPLE_RATE_HZ

interface ScheduledBlock {
    node: AudioBufferSourceNode
    samples: Float32Array
    startIndex: number
}

/** `AudioOutput` on Web Audio: every block is a buffer source that starts at an exact frame. */
export class BrowserAudioOutput implements AudioOutput {
    readonly events = new EventEmitter<AudioOutputEvents>()

    private context: AudioContext | null = null
    private blocks: ScheduledBlock[] = []
    /** The context's frame at which sample 0 plays. An underrun moves it. */
    private originFrame = 0
    private endIndex = 0
    private loopbackIndex: number | null = null
    private completionTimer: ReturnType<typeof setTimeout> | undefined

    async start(): Promise<void> {
        this.context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ })
        this.blocks = []
        this.originFrame = 0
        this.endIndex = 0
        this.loopbackIndex = null
        await this.context.resume()
    }

    play(samples: Float32Array, startSampleIndex: number): void {
        const { context } = this
        if (!context) {
            return
        }
        clearTimeout(this.completionTimer)
        const { playedSampleIndex, replaceableSampleIndex } = this.getPosition()
        if (playedSampleIndex === this.endIndex) {
            this.originFrame =
                this.getCurrentFrame() +
                SCHEDULING_LEAD_SAMPLE_COUNT -
                this.endIndex
        }
        const startIndex = Math.max(startSampleIndex, replaceableSampleIndex)
        const startTimeSec = (this.originFrame + startIndex) / SAMPLE_RATE_HZ
        for (const block of this.blocks) {
            if (block.startIndex + block.samples.length > startIndex) {
                block.node.stop(startTimeSec)
                block.samples = block.samples.subarray(
                    0,
                    Math.max(0, startIndex - block.startIndex),
                )
            }
        }
        this.blocks = this.blocks.filter(
            block =>
                block.samples.length > 0 &&
                block.startIndex > playedSampleIndex - RETAINED_SAMPLE_COUNT,
        )

        const acceptedSamples = samples.slice(startIndex - startSampleIndex)
        this.endIndex = startIndex + acceptedSamples.length
        if (acceptedSamples.length > 0) {
            const buffer = new AudioBuffer({
                length: acceptedSamples.length,
                sampleRate: SAMPLE_RATE_HZ,
            })
            buffer.copyToChannel(acceptedSamples, 0)
            const node = new AudioBufferSourceNode(context, { buffer })
            node.connect(context.destination)
            node.start(startTimeSec)
            this.blocks.push({ node, samples: acceptedSamples, startIndex })
        }
    }

    finish(): void {
        const remainingSampleCount =
            this.endIndex - this.getPosition().playedSampleIndex
        if (remainingSampleCount === 0) {
            void this.stop()
            this.events.emit('completed')
            return
        }
        this.completionTimer = setTimeout(
            () => this.finish(),
            (1000 * (remainingSampleCount + SCHEDULING_LEAD_SAMPLE_COUNT)) /
                SAMPLE_RATE_HZ,
        )
    }

    getPosition(): PlaybackPosition {
        const index = this.getCurrentFrame() - this.originFrame
        return {
            playedSampleIndex: clamp(index, 0, this.endIndex),
            replaceableSampleIndex: clamp(
                index + SCHEDULING_LEAD_SAMPLE_COUNT,
                0,
                this.endIndex,
            ),
        }
    }

    async stop(): Promise<void> {
        const { context } = this
        clearTimeout(this.completionTimer)
        this.context = null
        await context?.close()
    }

    interrupt(reason: PlaybackInterruptionReason): void {
        if (this.context) {
            this.blocks = []
            void this.stop()
            this.events.emit('interrupted', reason)
        }
    }

    /** Fills `output` with the next samples that a microphone beside the loudspeaker would receive. */
    readLoopbackSamples(output: Float32Array): void {
        const { playedSampleIndex } = this.getPosition()
        const isOutOfStep =
            this.loopbackIndex === null ||
            this.loopbackIndex < playedSampleIndex - RETAINED_SAMPLE_COUNT
        if (isOutOfStep && playedSampleIndex > 0) {
            this.loopbackIndex =
                playedSampleIndex - LOOPBACK_LATENCY_SAMPLE_COUNT
        }
        output.fill(0)
        if (this.loopbackIndex === null) {
            return
        }
        for (const { samples, startIndex } of this.blocks) {
            const offset = startIndex - this.loopbackIndex
            if (offset < output.length) {
                output.set(
                    samples.subarray(
                        Math.max(0, -offset),
                        output.length - offset,
                    ),
                    Math.max(0, offset),
                )
            }
        }
        // An underrun delays the rest of the stream, so the loopback waits for it.
        this.loopbackIndex = Math.min(
            this.loopbackIndex + output.length,
            this.endIndex,
        )
    }

    private getCurrentFrame(): number {
        return Math.round((this.context?.currentTime ?? 0) * SAMPLE_RATE_HZ)
    }
}
