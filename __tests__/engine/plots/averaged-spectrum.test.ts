import { AveragedSpectrum } from '@tonefall/engine/plots/averaged-spectrum'
import { HOP_SIZE } from '@tonefall/utils/audio-constants'
import { PRESET_RANGES } from '@tonefall/utils/frequency-presets'

import {
    createSine,
    createWhiteNoise,
    mixSignals,
} from '../../../test/signals/basic-signals'
import { createSpectrogram, getRms } from '../../../test/spectrogram-harness'

const TONE_BIN = 256

async function createSpectrum(samples, options = {}) {
    const { harness, spectrogram, history } = await createSpectrogram(
        samples,
        options,
    )
    const spectrum = new AveragedSpectrum(history)
    spectrum.update()
    spectrogram.events.on('draw', () => spectrum.update())
    return { harness, spectrum }
}

const createTone = (frequencyHz, levelDb, durationSec = 0.5) =>
    createSine(frequencyHz, { durationSec, rms: getRms(levelDb) })

it('interpolates the peak between bins', async () => {
    const { spectrum } = await createSpectrum(createTone(1002, 74))

    const peak = spectrum.findMeasuredPeak(PRESET_RANGES.full)

    expect(peak.frequencyHz).toBeCloseTo(1002, 1)
    expect(peak.levelDb).toBeCloseTo(74, 1)
})

it('finds the peak within a zoomed range', async () => {
    const { spectrum } = await createSpectrum(
        mixSignals(createTone(1000, 74), createTone(5000, 50)),
    )

    expect(
        spectrum.findMeasuredPeak({ minHz: 4000, maxHz: 6000 }).frequencyHz,
    ).toBeCloseTo(5000, 0)
})

it('marks a new sound instead of a louder hum that Auto suppresses', async () => {
    const createBackground = durationSec =>
        mixSignals(
            createTone(100, 70, durationSec),
            createWhiteNoise(1, { durationSec, rms: getRms(40) }),
        )
    const { harness, spectrum } = await createSpectrum(createBackground(3), {
        suppressionMode: 'auto',
    })

    await harness.feed(mixSignals(createBackground(0.5), createTone(3000, 62)))

    expect(
        spectrum.findMeasuredPeak(PRESET_RANGES.full).frequencyHz,
    ).toBeCloseTo(3000, 0)
})

it('holds a peak after its tone has ended', async () => {
    const { harness, spectrum } = await createSpectrum(createTone(3000, 70))

    await harness.feed(new Float32Array(48 * HOP_SIZE))

    expect(10 * Math.log10(spectrum.displayedPowers[TONE_BIN])).toBeLessThan(10)
    expect(10 * Math.log10(spectrum.heldPowers[TONE_BIN])).toBeCloseTo(70, 0)
})

it('holds only later peaks after a reset', async () => {
    const { harness, spectrum } = await createSpectrum(createTone(3000, 70))
    await harness.feed(createTone(3000, 50))

    spectrum.resetHold()
    await harness.feed(createTone(3000, 50))

    expect(spectrum.getMaxHeldLevelDb()).toBeCloseTo(50, 0)
})
