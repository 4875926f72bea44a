import { fireEvent, screen } from '@testing-library/react-native'
import dayjs from 'dayjs'
import { AccessibilityInfo } from 'react-native'

import {
    feedAudio,
    launchApp,
    pressButton,
    pressTab,
    settleApp,
} from '../../test/app-harness'
import { getCategoryId } from '../../test/category-ids'
import { detectionFactory } from '../../test/factories/detection-factory'
import { createWhiteNoise } from '../../test/signals/basic-signals'

const NOISE = createWhiteNoise(1, { durationSec: 1.1 })

/** Opens a log of Dog (the newest), Rain and Owl, all from yesterday. */
async function openLog() {
    const detections = ['Owl', 'Rain', 'Dog'].map((label, index) =>
        detectionFactory.build({
            label,
            categoryId: getCategoryId(label),
            startedAt: dayjs()
                .subtract(1, 'day')
                .hour(8 + index)
                .toISOString(),
        }),
    )
    const services = await launchApp({ detections })
    await pressTab('Log')
    return services
}

/** In the order of mounting, which is the visual order until the list recycles a row. */
function getRowNames() {
    return screen
        .queryAllByRole('button', { name: /confidence/ })
        .map(row => row.props.accessibilityLabel.split(',')[0])
}

async function runRowAction(name, actionName) {
    fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
        nativeEvent: { actionName },
    })
    await settleApp()
}

describe('the detection log', () => {
    it('lists detections newest first under their day', async () => {
        await openLog()

        expect(
            screen.getByRole('heading', { name: 'Yesterday' }),
        ).toBeOnTheScreen()
        expect(getRowNames()).toEqual(['Dog', 'Rain', 'Owl'])
    })

    it('speaks the duration, peak level and confidence of a row', async () => {
        await openLog()

        expect(
            screen.getByRole('button', {
                name: /^Dog, .*, 2 s, peak 63 dBA, confidence 80%$/,
            }),
        ).toBeOnTheScreen()
    })

    it('shows detections that were logged while it was hidden', async () => {
        const services = await openLog()
        await pressTab('Analyzer')
        services.soundClassifier.setScores({ Cat: 0.9 })

        await feedAudio(services, NOISE)
        await pressTab('Log')

        expect(getRowNames()).toContain('Cat')
    })

    it('filters by group', async () => {
        await openLog()

        await pressButton('Animals')

        expect(getRowNames()).toEqual(['Dog', 'Owl'])
    })

    it('filters by a chosen sound', async () => {
        await openLog()

        await pressButton('Choose a sound')
        await pressButton('Rain, 1')

        expect(getRowNames()).toEqual(['Rain'])
    })

    it("filters by a row's sound", async () => {
        await openLog()

        await pressButton(/^Owl,/)
        await pressButton('Show only this sound')

        expect(getRowNames()).toEqual(['Owl'])
    })

    it('explains a filter without matches', async () => {
        await openLog()

        await pressButton('Vehicles')

        expect(
            screen.getByText('Nothing matches this filter'),
        ).toBeOnTheScreen()
    })

    it('deletes a row through its screen-reader action', async () => {
        await openLog()

        await runRowAction(/^Rain,/, 'delete')

        expect(getRowNames()).toEqual(['Dog', 'Owl'])
    })

    it('restores a deleted row on undo', async () => {
        await openLog()
        await runRowAction(/^Rain,/, 'delete')

        await pressButton('Undo')

        expect(getRowNames()).toContain('Rain')
    })

    it("stops detecting a row's sound and those beneath it", async () => {
        const services = await openLog()
        services.soundClassifier.setScores({ Owl: 0.9, Hoot: 0.9, Cat: 0.5 })

        await pressButton(/^Owl,/)
        await pressButton('Stop detecting this sound')
        await feedAudio(services, NOISE)

        expect(getRowNames().sort()).toEqual(['Cat', 'Dog', 'Owl', 'Rain'])
    })

    it('clears all after confirmation', async () => {
        await openLog()

        await pressButton('More options')
        await pressButton('Clear all')
        await pressButton('Delete')

        expect(screen.getByText('No sounds detected yet')).toBeOnTheScreen()
    })

    it('keeps all when the confirmation is cancelled', async () => {
        await openLog()

        await pressButton('More options')
        await pressButton('Clear all')
        await pressButton('Cancel')

        expect(getRowNames()).toHaveLength(3)
    })
})

test('VoiceOver speaks the message of a deletion', async () => {
    await openLog()

    await runRowAction(/^Dog,/, 'delete')

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        'Deleted: Dog',
    )
})
