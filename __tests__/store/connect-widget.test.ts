import { createI18n } from '@tonefall/i18n/i18n'
import { connectWidget } from '@tonefall/store/connect-widget'
import {
    addDetection,
    finishLoadingDetections,
    loadDetections,
    removeDetections,
} from '@tonefall/store/reducers/detections'
import { createStore } from '@tonefall/store/store'

import { detectionFactory } from '../../test/factories/detection-factory'

const DOG = detectionFactory.build({
    startedAt: new Date(2026, 0, 15, 7, 42).toISOString(),
})
const SPEECH = detectionFactory.build({
    categoryId: 0,
    label: 'Speech',
    startedAt: new Date(2026, 0, 15, 8).toISOString(),
})

function connect(detections) {
    const store = createStore()
    const i18n = createI18n()
    const writeContent = jest.fn().mockResolvedValue(undefined)
    const connection = connectWidget({
        store,
        i18n,
        widgetStore: { writeContent },
    })
    store.dispatch(loadDetections(detections))
    const finishLoading = () => store.dispatch(finishLoadingDetections())
    const getContent = () => writeContent.mock.lastCall?.[0]
    return { store, i18n, connection, finishLoading, getContent }
}

it('writes nothing until the detections are loaded', () => {
    expect(connect([DOG]).getContent()).toBeUndefined()
})

it('shows the label, the confidence and an absolute time', () => {
    const { finishLoading, getContent } = connect([DOG])

    finishLoading()

    expect(getContent()).toEqual({
        title: 'Last sound',
        label: 'Dog',
        confidenceText: '80%',
        timeText: expect.stringMatching(/^Jan 15, 2026, 0?7:42/),
    })
})

it('shows a new detection on a flush', async () => {
    const { store, connection, finishLoading, getContent } = connect([DOG])
    finishLoading()

    store.dispatch(addDetection(SPEECH))
    await connection.flush()

    expect(getContent().label).toBe('Speech')
})

it.each([
    ['Dog', [SPEECH]],
    ['Nothing yet', [DOG, SPEECH]],
])(
    'shows "%s" a minute after a deletion',
    async (expectedLabel, removedDetections) => {
        const { store, finishLoading, getContent } = connect([DOG, SPEECH])
        finishLoading()

        store.dispatch(removeDetections(removedDetections))
        await jest.advanceTimersByTimeAsync(60_000)

        expect(getContent().label).toBe(expectedLabel)
    },
)

it('follows a change of language', async () => {
    const { i18n, finishLoading, getContent } = connect([DOG])
    finishLoading()

    await i18n.changeLanguage('de')
    await jest.advanceTimersByTimeAsync(60_000)

    expect(getContent()).toMatchObject({
        label: i18n.t('69', { ns: 'categories', lng: 'de' }),
        timeText: expect.stringContaining('15. Jan. 2026'),
    })
})
