import { BandAnalyzer } from '@tonefall/dsp/band-analyzer'
import { SpectrumAnalyzer } from '@tonefall/dsp/spectrum-analyzer'
import { findSpectrumPeak } from '@tonefall/dsp/spectrum-peak'
import type { AnalyzerEvents, AnalyzerOptions } from '@tonefall/types/analyzer'
import { PRESET_RANGES } from '@tonefall/utils/frequency-presets'
import type EventEmitter from 'eventemitter3'

import type { Hop } from './capture-stream'
import { GuitarStringTracker } from './guitar-string-tracker'
import { PitchTracker } from './pitch-tracker'

type Tracker = PitchTracker | GuitarStringTracker

/** Emits the spectrum of each hop, and the bands and pitches that have a listener. */
export class FrequencyAnalysis {
    private readonly events: EventEmitter<AnalyzerEvents>
    private readonly spectrumAnalyzer = new SpectrumAnalyzer()
    private readonly pitchTracker = new PitchTracker(reading =>
        this.events.emit('pitch', reading),
    )
    private readonly stringTracker = new GuitarStringTracker(readings =>
        this.events.emit('guitarStrings', readings),
    )
    private bandAnalyzer: BandAnalyzer | null = null
    private hasPreviousHop = false
    /** The trackers that received the previous hop. */
    private readonly activeTrackers = new Set<Tracker>()

    constructor(events: EventEmitter<AnalyzerEvents>) {
        this.events = events
    }

    /** The next hop does not continue the previous one. */
    markGap(): void {
        this.hasPreviousHop = false
        this.bandAnalyzer = null
        this.activeTrackers.clear()
    }

    analyzeHop(hop: Hop, options: AnalyzerOptions, powerScale: number): void {
        this.emitSpectrum(hop, options, powerScale)
        this.emitBandLevels(hop, options, powerScale)
        this.stringTracker.setA4Hz(options.a4Hz)
        this.feedTracker(this.pitchTracker, 'pitch', hop)
        this.feedTracker(this.stringTracker, 'guitarStrings', hop)
    }

    private emitSpectrum(
        hop: Hop,
        { preset }: AnalyzerOptions,
        powerScale: number,
    ): void {
        const binPowers = this.spectrumAnalyzer.analyzeHop(
            hop.samples,
            powerScale,
        )
        // A frame across a gap would show the discontinuity as a click.
        const isFrameContinuous = this.hasPreviousHop
        this.hasPreviousHop = true
        if (isFrameContinuous) {
            this.events.emit('spectrum', {
                timeMs: hop.endTimeMs,
                binPowers,
                peak: findSpectrumPeak(binPowers, PRESET_RANGES[preset]),
            })
        }
    }

    private emitBandLevels(
        hop: Hop,
        { bandResolution }: AnalyzerOptions,
        powerScale: number,
    ): void {
        if (this.events.listenerCount('bandLevels') === 0) {
            this.bandAnalyzer = null
            return
        }
        if (this.bandAnalyzer?.resolution !== bandResolution) {
            this.bandAnalyzer = new BandAnalyzer(bandResolution)
        }
        this.events.emit(
            'bandLevels',
            this.bandAnalyzer.analyzeHop(hop.samples, powerScale),
        )
    }

    private feedTracker(
        tracker: Tracker,
        eventName: 'pitch' | 'guitarStrings',
        hop: Hop,
    ): void {
        if (this.events.listenerCount(eventName) === 0) {
            this.activeTrackers.delete(tracker)
            return
        }
        if (!this.activeTrackers.has(tracker)) {
            this.activeTrackers.add(tracker)
            tracker.reset()
        }
        tracker.push(hop.decimatedSamples)
    }
}
