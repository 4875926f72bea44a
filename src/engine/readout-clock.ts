import type { AnalyzerEvents } from '@tonefall/types/analyzer'
import EventEmitter from 'eventemitter3'

/** Three hops last 128 ms. */
const HOPS_PER_TICK = 3

/** Paces all changing numbers: at most 8 ticks a second, and one when capture starts or stops. */
export class ReadoutClock {
    private readonly events = new EventEmitter<'tick'>()
    private hopCount = 0

    constructor(analyzerEvents: EventEmitter<AnalyzerEvents>) {
        analyzerEvents.on('spectrum', () => this.hopCount++)
        analyzerEvents.on('captureState', () => this.emitTick())
        analyzerEvents.on('draw', () => {
            if (this.hopCount >= HOPS_PER_TICK) {
                this.emitTick()
            }
        })
    }

    /** Returns the function that unsubscribes `listener`. */
    subscribe(listener: () => void): () => void {
        this.events.on('tick', listener)
        return () => this.events.off('tick', listener)
    }

    /** Also called after a change that must show while capture is paused. */
    emitTick(): void {
        this.hopCount = 0
        this.events.emit('tick')
    }
}
