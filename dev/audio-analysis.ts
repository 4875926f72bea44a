import { convertPowerToDb, getCalibrationScale } from '@tonefall/dsp/decibels'
import { LevelMeter, SEGMENT_DURATION_SEC } from '@tonefall/dsp/level-meter'
import { computePercentileLevels } from '@tonefall/dsp/percentile-levels'
import { findSpectrumPeak } from '@tonefall/dsp/spectrum-peak'
import type { AnalyzerEngine } from '@tonefall/engine/analyzer-engine'
import type { Detection } from '@tonefall/models/detection'
import { BUILT_IN_MICROPHONE_ID } from '@tonefall/types/audio-input'
import type { GuitarStringReading, PitchReading } from '@tonefall/types/pitch'
import type { SoundClassifier } from '@tonefall/types/services'
import { BIN_COUNT, HOP_DURATION_SEC } from '@tonefall/utils/audio-constants'
import { clamp } from '@tonefall/utils/clamp'
import { PRESET_RANGES } from '@tonefall/utils/frequency-presets'
import { GUITAR_STRINGS } from '@tonefall/utils/guitar-strings'
import { findNearestNote } from '@tonefall/utils/notes'
import { median, sum } from 'd3-array'

import {
    createStartedEngine,
    HARNESS_START_TIME_MS,
} from '../test/engine-harness'
import type { WavAudio } from './wav-file'

const PADDING_BLOCK = new Float32Array(16)

export interface AnalysisOptions {
    soundClassifier: SoundClassifier
    calibrationOffsetDb?: number
    sensitivityGainDb?: number
    disabledCategoryIds?: number[]
}

/** A value is null when the audio is too short or too quiet to give it. */
export interface AudioAnalysis {
    leqDbA: number | null
    minDbA: number | null
    maxDbA: number | null
    l10DbA: number | null
    l90DbA: number | null
    peakFrequencyHz: number | null
    octaveBandLevelsDb: number[]
    pitch: { noteName: string; offsetCents: number; frequencyHz: number } | null
    guitarStringPitches: GuitarStringReading[]
    detections: TimedDetection[]
    categoryEnergyShares: { categoryId: number | null; sharePercent: number }[]
}

interface TimedDetection extends Pick<
    Detection,
    'categoryId' | 'label' | 'confidence'
> {
    startSec: number
    endSec: number
}

/** Runs `audio` through the app's engine. Recognition is awaited, so no window is skipped. */
export async function analyzeAudio(
    audio: WavAudio,
    {
        soundClassifier,
        calibrationOffsetDb = 0,
        sensitivityGainDb = 0,
        disabledCategoryIds = [],
    }: AnalysisOptions,
): Promise<AudioAnalysis> {
    const harness = await createStartedEngine({
        soundClassifier,
        format: { sampleRateHz: audio.sampleRateHz, sensitivityGainDb },
        options: {
            calibrationOffsetsDb: {
                [BUILT_IN_MICROPHONE_ID]: calibrationOffsetDb,
            },
            disabledCategoryIds,
        },
    })
    const { engine } = harness
    const levelReadings = harness.collectEvents('level')
    const splSamples = harness.collectEvents('splSample')
    const detections = harness.collectEvents('detection')
    const pitchReadings = harness.collectEvents('pitch')
    const stringReadings = harness.collectEvents('guitarStrings')
    const bandLevels = harness.collectEvents('bandLevels')
    const durationSec = audio.samples.length / audio.sampleRateHz
    const binPowerSums = sumSpectra(engine)
    const getMeanSquare = measureMeanSquare(engine, durationSec)

    await harness.feed(audio.samples)
    // These values are read before the padding, whose onset would act as a click.
    const { minDbA, maxDbA } = engine.getLevelReading()
    const spectralResults = {
        peakFrequencyHz:
            findSpectrumPeak(binPowerSums, PRESET_RANGES.full)?.frequencyHz ??
            null,
        octaveBandLevelsDb: [...(bandLevels.at(-1)?.equivalentLevelsDb ?? [])],
        pitch: findMedianPitch(pitchReadings),
        guitarStringPitches:
            stringReadings.at(-1) ??
            GUITAR_STRINGS.map(({ noteName }) => ({
                noteName,
                offsetCents: null,
            })),
    }
    while (levelReadings.length * HOP_DURATION_SEC < durationSec) {
        await harness.feed(PADDING_BLOCK)
    }

    const session = engine.getSession()
    const meanSquare = getMeanSquare()
    const percentiles = computePercentileLevels(
        splSamples.map(({ dbA }) => dbA),
    )
    return {
        leqDbA:
            meanSquare > 0
                ? convertPowerToDb(
                      meanSquare * getCalibrationScale(calibrationOffsetDb),
                  )
                : null,
        minDbA:
            minDbA ?? (session && Math.min(session.minDbA, maxDbA ?? Infinity)),
        maxDbA,
        l10DbA: percentiles?.l10DbA ?? null,
        l90DbA: percentiles?.l90DbA ?? null,
        ...spectralResults,
        detections: getFinalDetections(detections, durationSec),
        categoryEnergyShares: (session?.noiseSources ?? []).map(
            ({ source, sharePercent }) => ({
                categoryId: typeof source === 'number' ? source : null,
                sharePercent,
            }),
        ),
    }
}

/**
 * Returns the getter of the A-weighted mean square of the next `durationSec`.
 * A session's Leq would omit a file's digital silence and its last, incomplete half second.
 */
function measureMeanSquare(
    engine: AnalyzerEngine,
    durationSec: number,
): () => number {
    const meter = new LevelMeter('A')
    const segmentCount = Math.floor(durationSec / SEGMENT_DURATION_SEC)
    let remainingCount = segmentCount
    let energy = 0
    engine.events.on('samples', hop => {
        meter.measureHop(hop)
        const meanSquares = meter.meanSquares.subarray(0, remainingCount)
        energy += sum(meanSquares)
        remainingCount -= meanSquares.length
    })
    return () => energy / Math.max(1, segmentCount)
}

/** Returns an array that accumulates the bin powers of every later frame. */
function sumSpectra(engine: AnalyzerEngine): Float32Array {
    const binPowerSums = new Float32Array(BIN_COUNT)
    engine.events.on('spectrum', ({ binPowers }) => {
        for (let bin = 0; bin < binPowers.length; bin++) {
            binPowerSums[bin] += binPowers[bin]
        }
    })
    return binPowerSums
}

function findMedianPitch(
    readings: (PitchReading | null)[],
): AudioAnalysis['pitch'] {
    const frequencyHz = median(readings, reading => reading?.frequencyHz)
    if (frequencyHz === undefined) {
        return null
    }
    const { noteName, offsetCents } = findNearestNote(frequencyHz)
    return { noteName, offsetCents, frequencyHz }
}

/** An extended detection is emitted again under the same `id`; its last value counts. */
function getFinalDetections(
    emittedDetections: Detection[],
    durationSec: number,
): TimedDetection[] {
    const getOffsetSec = (time: string): number =>
        clamp((Date.parse(time) - HARNESS_START_TIME_MS) / 1000, 0, durationSec)
    const detectionsById = new Map(
        emittedDetections.map(detection => [detection.id, detection]),
    )
    return Array.from(detectionsById.values(), detection => ({
        categoryId: detection.categoryId,
        label: detection.label,
        confidence: detection.confidence,
        startSec: getOffsetSec(detection.startedAt),
        endSec: getOffsetSec(detection.endedAt),
    }))
}
