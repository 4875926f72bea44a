import { fireEvent, render, screen } from '@testing-library/react-native'
import App from '@tonefall/App'
import { WaterfallRenderer } from '@tonefall/components/skia/waterfall-renderer'
import { HOP_SIZE } from '@tonefall/utils/audio-constants'
import React, { Profiler } from 'react'
import { StyleSheet } from 'react-native'

import {
    adjustSlider,
    advanceTime,
    feedAudio,
    launchApp,
    pressButton,
    pressTab,
    runAccessibilityAction,
    settleApp,
} from '../../../test/app-harness'
import { createFakeServices } from '../../../test/fakes/fake-services'
import {
    getCursor,
    launchView,
    performGesture,
} from '../../../test/plot-harness'
import {
    concatenateSignals,
    createSine,
    createWhiteNoise,
} from '../../../test/signals/basic-signals'

const getPlot = () => screen.getByRole('img', { name: /^Waterfall/ })
const getPlotSize = () => StyleSheet.flatten(getPlot().props.style)
const getScrubber = () =>
    screen.getByRole('adjustable', { name: 'Position in history' })

/** Places the cursor at the right edge, on a linear Birding axis. */
function placeCursor(frequencyHz) {
    const { width, height } = getPlotSize()
    performGesture('frequency-cursor', {
        x: width,
        y: (height * (12000 - frequencyHz)) / 11000,
    })
}

afterEach(() => jest.restoreAllMocks())

it('shows a placeholder until sound arrives', async () => {
    const services = await launchView('waterfall')
    expect(screen.getByText('Sound will appear here')).toBeVisible()

    await feedAudio(services, createSine(1000, { durationSec: 0.3 }))

    expect(screen.queryByText('Sound will appear here')).toBeNull()
})

it('switches between the linear and the logarithmic scale', async () => {
    await launchView('waterfall')

    await pressButton(/^Linear frequency scale/)

    expect(
        screen.getByRole('button', { name: /^Logarithmic frequency scale/ }),
    ).toBeVisible()
})

it('ends its color key at the level of the loudest tone', async () => {
    const services = await launchView('waterfall')

    await feedAudio(services, createSine(3000, { durationSec: 0.5, rms: 0.1 }))

    expect(
        screen.getByRole('img', { name: /^Color key from .* to 74 dB$/ }),
    ).toBeVisible()
})

it('marks a detection on the time axis after its chip has gone', async () => {
    const services = await launchView('waterfall')
    services.soundClassifier.setScores({ Dog: 0.9 })
    await feedAudio(services, createWhiteNoise(1, { durationSec: 2 }))

    services.soundClassifier.setScores({})
    await feedAudio(services, createWhiteNoise(2, { durationSec: 3 }))

    expect(screen.getByLabelText('Dog')).toBeVisible()
})

describe('the name of a detection mark', () => {
    const LABEL_WIDTH = 60

    /** Marks 3 s of barking, which is about 110 pt of the lane, and then scrolls it by `scrollSec`. */
    async function scrollMark(scrollSec: number) {
        const services = await launchView('waterfall')
        services.soundClassifier.setScores({ Dog: 0.9 })
        await feedAudio(services, createWhiteNoise(1, { durationSec: 3 }))
        services.soundClassifier.setScores({})
        await feedAudio(
            services,
            createWhiteNoise(2, { durationSec: scrollSec }),
        )
        fireEvent(screen.getByText('Dog'), 'layout', {
            nativeEvent: { layout: { width: LABEL_WIDTH } },
        })
        await advanceTime(500)
    }

    const getNameView = () =>
        screen.getByLabelText('Dog').findAllByType('View').at(-1)

    it('stays while it fits between the left edge and the end of the mark', async () => {
        await scrollMark(5.5)

        expect(getNameView()).toHaveAnimatedStyle({ opacity: 1 })
    })

    it('is hidden before the left edge cuts it', async () => {
        await scrollMark(7.3)

        expect(getNameView()).toHaveAnimatedStyle({ opacity: 0 })
    })
})

describe('zoom', () => {
    beforeEach(() => launchView('waterfall', { preset: 'birding' }))

    it('narrows the range around a pinch', () => {
        performGesture('frequency-pinch', {
            scale: 2,
            focalX: 0,
            focalY: getPlotSize().height,
        })

        expect(getPlot()).toHaveAccessibleName(/1–6\.5 kHz$/)
    })

    it('is available to screen readers', async () => {
        await runAccessibilityAction('img', /^Waterfall/, 'zoomIn')
        await runAccessibilityAction('img', /^Waterfall/, 'showHigher')

        expect(getPlot()).toHaveAccessibleName(/6\.5–12 kHz$/)
    })

    it('returns to the preset on reset', async () => {
        await runAccessibilityAction('img', /^Waterfall/, 'zoomIn')

        await pressButton('Reset zoom')

        expect(getPlot()).toHaveAccessibleName(/1–12 kHz$/)
        expect(screen.queryByRole('button', { name: 'Reset zoom' })).toBeNull()
    })
})

describe('cursor', () => {
    beforeEach(async () => {
        const services = await launchView('waterfall', { preset: 'birding' })
        await feedAudio(
            services,
            createSine(3520, { durationSec: 0.5, rms: 1 }),
        )
        placeCursor(3500)
    })

    it('reads the frequency, level, note and time of a tone', () => {
        expect(getCursor()).toHaveAccessibilityValue({
            text: '3,520 Hz, 94.0 dB, A7 0¢, 0.00 s',
        })
    })

    it('is removed by a tap', () => {
        performGesture('frequency-tap', { x: 0, y: 0 })

        expect(screen.queryByText('A7 0¢')).toBeNull()
    })
})

describe('cursor with a screen reader', () => {
    // Birding spans 1 to 12 kHz.
    const MIDDLE_HZ = 6500

    beforeEach(async () => {
        const services = await launchView('waterfall', { preset: 'birding' })
        await feedAudio(
            services,
            createSine(MIDDLE_HZ, { durationSec: 0.5, rms: 1 }),
        )
        await runAccessibilityAction('img', /^Waterfall/, 'placeCursor')
    })

    it('starts at the middle of the axis on the newest frame', () => {
        expect(getCursor()).toHaveAccessibilityValue({
            text: /^6,500 Hz, 94\.0 dB, .*, 0\.00 s$/,
        })
    })

    it('stops at the top of the range', async () => {
        await adjustSlider('Cursor', 20)

        expect(getCursor()).toHaveAccessibilityValue({
            text: /^(11,[89]\d\d|12,000) Hz/,
        })
    })

    it('is removed by an action', async () => {
        await runAccessibilityAction('img', /^Waterfall/, 'removeCursor')

        expect(screen.queryByRole('adjustable', { name: 'Cursor' })).toBeNull()
    })
})

describe('scrubber', () => {
    beforeEach(async () => {
        const services = await launchView('waterfall', { preset: 'birding' })
        await feedAudio(
            services,
            concatenateSignals(
                createSine(3520, { durationSec: 9 }),
                createSine(1760, { durationSec: 3 }),
            ),
        )
        await pressButton('Pause listening')
    })

    it('reaches earlier sound while paused', () => {
        performGesture('history-drag', { x: 0 })
        placeCursor(3520)

        expect(getScrubber()).toHaveAccessibilityValue({ text: '4 s earlier' })
        expect(getCursor()).toHaveAccessibilityValue({
            text: /^3,520 Hz, 74\.0 dB/,
        })
    })

    it('returns to the present when capture resumes', async () => {
        await runAccessibilityAction(
            'adjustable',
            'Position in history',
            'decrement',
        )

        await pressButton('Start listening')
        placeCursor(1760)

        expect(
            screen.queryByRole('adjustable', { name: 'Position in history' }),
        ).toBeNull()
        expect(getCursor()).toHaveAccessibilityValue({
            text: /^1,760 Hz, 74\.0 dB/,
        })
    })
})

it('draws nothing behind another view, and then shows what it missed', async () => {
    const services = await launchApp({
        settings: {
            preset: 'birding',
            enabledViews: ['waterfall', 'waveform'],
        },
    })
    await pressTab('Waveform')
    const record = jest.spyOn(WaterfallRenderer.prototype, 'record')

    await feedAudio(services, createSine(3520, { durationSec: 0.5 }))
    expect(record).not.toHaveBeenCalled()

    await pressTab('Waterfall')
    placeCursor(3520)
    expect(getCursor()).toHaveAccessibilityValue({
        text: /^3,520 Hz, 74\.0 dB/,
    })
})

it('commits at most 10 times a second while it runs with a cursor', async () => {
    const durationSec = 2
    const services = createFakeServices()
    services.soundClassifier.setScript([
        { Dog: 0.9 },
        { Dog: 0.6, Speech: 0.5 },
    ])
    const onRender = jest.fn()
    render(
        <Profiler id="app" onRender={onRender}>
            <App services={services} />
        </Profiler>,
    )
    await settleApp()
    performGesture('frequency-cursor', { x: 300, y: 100 })
    const samples = createWhiteNoise(1, { durationSec })
    onRender.mockClear()

    for (let offset = 0; offset < samples.length; offset += HOP_SIZE) {
        await feedAudio(services, samples.subarray(offset, offset + HOP_SIZE))
    }

    expect(onRender.mock.calls.length).toBeGreaterThan(0)
    expect(onRender.mock.calls.length).toBeLessThanOrEqual(10 * durationSec)
})
