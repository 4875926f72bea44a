import { screen } from '@testing-library/react-native'
import { AveragedSpectrum } from '@tonefall/engine/plots/averaged-spectrum'
import { StyleSheet } from 'react-native'

import {
    adjustSlider,
    feedAudio,
    pressButton,
    runAccessibilityAction,
} from '../../../test/app-harness'
import {
    getCursor,
    launchView,
    performGesture,
} from '../../../test/plot-harness'
import { createSine, mixSignals } from '../../../test/signals/basic-signals'

const getPlotWidth = () =>
    StyleSheet.flatten(
        screen.getByRole('img', { name: /^Spectrum/ }).props.style,
    ).width

beforeEach(async () => {
    const services = await launchView('spectrum', {
        preset: 'speech',
        spectrumScale: 'linear',
    })
    await feedAudio(
        services,
        mixSignals(
            createSine(440, { durationSec: 0.6, rms: 0.1 }),
            createSine(2040, { durationSec: 0.6, rms: 0.01 }),
        ),
    )
})

afterEach(() => jest.restoreAllMocks())

it('labels the interpolated peak', () => {
    expect(screen.getByText('440.0 Hz · 74 dB')).toBeVisible()
})

it('keeps the peak while paused', async () => {
    await pressButton('Pause listening')

    expect(screen.getByText('440.0 Hz · 74 dB')).toBeVisible()
})

it('labels the peak of the zoomed range', async () => {
    await runAccessibilityAction('img', /^Spectrum/, 'zoomIn')

    expect(screen.getByText('2,040 Hz · 54 dB')).toBeVisible()
})

it('reads a lower peak at the cursor', () => {
    performGesture('frequency-cursor', { x: getPlotWidth() / 2, y: 0 })

    expect(getCursor()).toHaveAccessibilityValue({
        text: /^2,040 Hz, 54\.0 dB, C7/,
    })
})

it('steps the cursor onto a peak with a screen reader', async () => {
    // The Speech axis spans 3,920 Hz, and a step is 12 pt.
    const stepHz = (12 * 3920) / getPlotWidth()
    await runAccessibilityAction('img', /^Spectrum/, 'placeCursor')

    await adjustSlider('Cursor', Math.round((440 - 2040) / stepHz))

    expect(getCursor()).toHaveAccessibilityValue({
        text: /^440\.0 Hz, 74\.0 dB, A4/,
    })
})

it('resets the peak hold', async () => {
    const resetHold = jest.spyOn(AveragedSpectrum.prototype, 'resetHold')

    await pressButton('Reset peak hold')

    expect(
        resetHold.mock.contexts[0].heldPowers.every(power => power === 0),
    ).toBe(true)
})
