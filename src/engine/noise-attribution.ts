import { convertDbToPower, convertPowerToDb } from '@tonefall/dsp/decibels'
import type { Detection } from '@tonefall/models/detection'
import type { NoiseSource } from '@tonefall/models/session'
import type { RecognitionWindow } from '@tonefall/types/recognition'
import { SPL_SAMPLE_DURATION_SEC } from '@tonefall/utils/audio-constants'
import { greatest, sum } from 'd3-array'

/** A sample waits 5 s for the windows that cover it, which allows for a slow classifier. */
const MAX_PENDING_SAMPLE_COUNT = 5 / SPL_SAMPLE_DURATION_SEC
const HALF_SAMPLE_DURATION_MS = (SPL_SAMPLE_DURATION_SEC * 1000) / 2

type Source = NoiseSource['source']
type EnergyTotals = Map<Source, { energy: number; sampleCount: number }>

interface AttributedSample {
    startTimeMs: number
    dbA: number
    isPlaybackActive: boolean
}

/**
 * Splits one session's A-weighted energy by source, in constant memory. Each
 * SPL sample counts once, for the logged category with the highest score in
 * the windows that cover the sample's midpoint.
 */
export class NoiseAttribution {
    private readonly finalTotals: EnergyTotals = new Map()
    private readonly pendingSamples: AttributedSample[] = []
    private recentWindows: RecognitionWindow[] = []
    private readonly detectionCounts = new Map<
        Source,
        { count: number; latestId: string }
    >()

    addWindow(recognitionWindow: RecognitionWindow): void {
        this.recentWindows.push(recognitionWindow)
    }

    /** An extended detection, which repeats its `id`, counts once. */
    addDetection({ id, categoryId }: Detection): void {
        const previous = this.detectionCounts.get(categoryId)
        if (previous?.latestId !== id) {
            const count = (previous?.count ?? 0) + 1
            this.detectionCounts.set(categoryId, { count, latestId: id })
        }
    }

    addSplSample(sample: AttributedSample): void {
        this.pendingSamples.push(sample)
        if (this.pendingSamples.length > MAX_PENDING_SAMPLE_COUNT) {
            const [oldestSample] = this.pendingSamples.splice(0, 1)
            this.addEnergy(this.finalTotals, oldestSample)
            this.recentWindows = this.recentWindows.filter(
                ({ endTimeMs }) => endTimeMs > oldestSample.startTimeMs,
            )
        }
    }

    /** Largest share first, including the pending samples. The shares add up to 100. */
    getNoiseSources(): NoiseSource[] {
        const totals = new Map(this.finalTotals)
        this.pendingSamples.forEach(sample => this.addEnergy(totals, sample))
        const totalEnergy = sum(totals.values(), ({ energy }) => energy)

        return Array.from(totals, ([source, { energy, sampleCount }]) => ({
            source,
            sharePercent: (100 * energy) / totalEnergy,
            levelDbA: convertPowerToDb(energy / sampleCount),
            eventCount: this.detectionCounts.get(source)?.count ?? 0,
        })).sort((first, second) => second.sharePercent - first.sharePercent)
    }

    private addEnergy(totals: EnergyTotals, sample: AttributedSample): void {
        const source = this.findSource(sample)
        const previous = totals.get(source)
        totals.set(source, {
            energy: (previous?.energy ?? 0) + convertDbToPower(sample.dbA),
            sampleCount: (previous?.sampleCount ?? 0) + 1,
        })
    }

    private findSource(sample: AttributedSample): Source {
        if (sample.isPlaybackActive) {
            return 'playback'
        }
        const midpointMs = sample.startTimeMs + HALF_SAMPLE_DURATION_MS
        const sounds = this.recentWindows
            .filter(
                ({ startTimeMs, endTimeMs }) =>
                    startTimeMs <= midpointMs && midpointMs < endTimeMs,
            )
            .flatMap(({ loggedSounds }) => loggedSounds)
        const topSound = greatest(sounds, sound => sound.confidence)
        return topSound?.categoryId ?? 'unidentified'
    }
}
