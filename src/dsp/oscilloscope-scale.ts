import type { Tone } from '@tonefall/models/tone'
import { isNoiseWaveform } from '@tonefall/utils/tone-settings'

import { MAX_OUTPUT_AMPLITUDE } from './output-shaping'
import { getSweepFrequencyHz } from './tone-clip'

export const HORIZONTAL_DIVISION_COUNT = 10
export const VERTICAL_DIVISION_COUNT = 8

const TIME_STEPS_SEC = [
    20e-6, 50e-6, 100e-6, 200e-6, 500e-6, 1e-3, 2e-3, 5e-3, 10e-3, 20e-3,
]
/** Fractions of full scale. */
const AMPLITUDE_STEPS = [0.01, 0.02, 0.05, 0.1, 0.15, 0.25]
const NOISE_TIME_STEP_SEC = 200e-6
const MIN_PERIOD_COUNT = 2.5
const MAX_PEAK_DIVISION_COUNT = 3.6

/** The shortest step that shows 2.5 periods of `tone`, `positionSec` after its start. */
export function selectTimePerDivisionSec(
    tone: Tone,
    positionSec: number,
): number {
    if (isNoiseWaveform(tone.waveform)) {
        return NOISE_TIME_STEP_SEC
    }
    const frequencyHz =
        tone.waveform === 'sweep'
            ? getSweepFrequencyHz(tone, positionSec)
            : tone.freqHz
    return selectStep(
        TIME_STEPS_SEC,
        MIN_PERIOD_COUNT / frequencyHz / HORIZONTAL_DIVISION_COUNT,
    )
}

/** The smallest step that keeps the peak of `tone` inside the graticule. */
export function selectAmplitudePerDivision(tone: Tone): number {
    const peak = (MAX_OUTPUT_AMPLITUDE * tone.volume) / 100
    return selectStep(AMPLITUDE_STEPS, peak / MAX_PEAK_DIVISION_COUNT)
}

function selectStep(steps: number[], minStep: number): number {
    return steps.find(step => step >= minStep) ?? steps[steps.length - 1]
}
