import { convertPowerToDb, getCalibrationScale } from '@tonefall/dsp/decibels'
import type { LevelMeter } from '@tonefall/dsp/level-meter'
import type { Session, SplSample } from '@tonefall/models/session'
import type { LevelReading } from '@tonefall/types/analyzer'
import { SPL_SAMPLE_DURATION_SEC } from '@tonefall/utils/audio-constants'
import type { FrequencyPreset } from '@tonefall/utils/frequency-presets'
import { v4 as createUuid } from 'uuid'

import type { Hop } from './capture-stream'
import { LevelStatistics, type MeasuredInterval } from './level-statistics'
import { NoiseAttribution } from './noise-attribution'

const SPL_SAMPLE_DURATION_MS = SPL_SAMPLE_DURATION_SEC * 1000
const RECENT_SAMPLE_COUNT = 60 / SPL_SAMPLE_DURATION_SEC

export type Calibration = Pick<Session, 'microphoneId' | 'calibrationOffsetDb'>

type SessionLevels = Pick<
    LevelReading,
    'minDbA' | 'maxDbA' | 'leqDbA' | 'elapsedSec'
>

/** One session: its calibration, statistics, SPL samples and noise sources. */
export class MeasurementSession {
    readonly calibration: Calibration
    /** Converts a mean square in Pa² to the power of its calibrated level. */
    readonly powerScale: number
    readonly attribution = new NoiseAttribution()
    private readonly statistics = new LevelStatistics()
    private origin: Pick<Session, 'id' | 'startedAt' | 'preset'> | null = null
    private recentSamples: readonly SplSample[] = []
    private latestSampleEndMs = 0
    private latestPlaybackEndMs = -Infinity
    private minSampleDbA = Infinity
    private hasOverload = false

    constructor(calibration: Calibration) {
        this.calibration = calibration
        this.powerScale = getCalibrationScale(
            calibration.calibrationOffsetDb ?? 0,
        )
    }

    /** `meter` has just measured `hop` with A-weighting. Returns the SPL sample that the hop completes. */
    addHop(
        hop: Hop,
        meter: LevelMeter,
        preset: FrequencyPreset,
    ): SplSample | null {
        this.hasOverload ||= hop.isClipped
        if (hop.isPlaybackActive) {
            this.latestPlaybackEndMs = hop.endTimeMs
        }
        const interval = this.statistics.addHop(hop.samples, meter)
        return interval && this.addSample(interval, hop.endTimeMs, preset)
    }

    markGap(): void {
        this.statistics.markGap()
    }

    convertToLevelDb(meanSquare: number): number {
        return convertPowerToDb(meanSquare * this.powerScale)
    }

    convertToOptionalLevelDb(meanSquare: number | null): number | null {
        return meanSquare === null ? null : this.convertToLevelDb(meanSquare)
    }

    getLevels(): SessionLevels {
        const { statistics } = this
        return {
            minDbA: this.convertToOptionalLevelDb(statistics.minMeanSquare),
            maxDbA: this.convertToOptionalLevelDb(statistics.maxMeanSquare),
            leqDbA: this.convertToOptionalLevelDb(
                statistics.getEquivalentMeanSquare(),
            ),
            elapsedSec: statistics.getDurationSec(),
        }
    }

    /** A new array after each SPL sample. */
    getRecentSamples(): readonly SplSample[] {
        return this.recentSamples
    }

    /** Null until the first SPL sample. */
    createRecord(): Session | null {
        const { minDbA, maxDbA, leqDbA, elapsedSec } = this.getLevels()
        if (!this.origin || leqDbA === null || maxDbA === null) {
            return null
        }
        return {
            ...this.origin,
            ...this.calibration,
            endedAt: null,
            durationSec: elapsedSec,
            leqDbA,
            // The lowest SPL sample stands in until the Fast average has settled.
            minDbA: minDbA ?? Math.min(this.minSampleDbA, maxDbA),
            maxDbA,
            hasOverload: this.hasOverload,
            noiseSources: this.attribution.getNoiseSources(),
        }
    }

    /** The record of the session as it ends with its latest SPL sample. */
    createFinalRecord(): Session | null {
        const record = this.createRecord()
        const endedAt = new Date(this.latestSampleEndMs).toISOString()
        return record && { ...record, endedAt }
    }

    private addSample(
        interval: MeasuredInterval,
        hopEndTimeMs: number,
        preset: FrequencyPreset,
    ): SplSample {
        this.latestSampleEndMs = Math.round(
            hopEndTimeMs - interval.endOffsetSec * 1000,
        )
        const startTimeMs = this.latestSampleEndMs - SPL_SAMPLE_DURATION_MS
        const t = new Date(startTimeMs).toISOString()
        const dbA = this.convertToLevelDb(interval.meanSquare)
        this.minSampleDbA = Math.min(this.minSampleDbA, dbA)
        this.origin ??= { id: createUuid(), startedAt: t, preset }
        this.attribution.addSplSample({
            startTimeMs,
            dbA,
            isPlaybackActive: this.latestPlaybackEndMs > startTimeMs,
        })
        const sample = { sessionId: this.origin.id, t, dbA }
        this.recentSamples = [...this.recentSamples, sample].slice(
            -RECENT_SAMPLE_COUNT,
        )
        return sample
    }
}
