import { DEFAULT_SETTINGS } from '@tonefall/models/settings'
import {
    removeArtImage,
    saveArtImage,
    selectArtImages,
} from '@tonefall/store/reducers/art-images'
import {
    selectDisabledCategoryIds,
    setCategoriesEnabled,
} from '@tonefall/store/reducers/categories'
import {
    addDetection,
    clearDetections,
    removeDetections,
    selectAreDetectionsLoaded,
    selectDetectionChunks,
} from '@tonefall/store/reducers/detections'
import {
    addRoomTest,
    selectRoomTests,
} from '@tonefall/store/reducers/room-tests'
import { editSession, selectSessions } from '@tonefall/store/reducers/sessions'
import {
    selectCalibrationOffsetsDb,
    selectSettings,
    setCalibrationOffset,
    updateSettings,
} from '@tonefall/store/reducers/settings'
import {
    removeTonePreset,
    saveTonePreset,
    selectTonePresets,
} from '@tonefall/store/reducers/tone-presets'
import { BUILT_IN_MICROPHONE_ID } from '@tonefall/types/audio-input'
import { BIN_COUNT } from '@tonefall/utils/audio-constants'
import dayjs from 'dayjs'

import { artImageFactory } from '../../test/factories/art-image-factory'
import { detectionFactory } from '../../test/factories/detection-factory'
import { roomTestFactory } from '../../test/factories/room-test-factory'
import {
    buildSplSamples,
    sessionFactory,
} from '../../test/factories/session-factory'
import { tonePresetFactory } from '../../test/factories/tone-preset-factory'
import {
    connectStore,
    createStorageServices,
    launchStore,
    relaunchStore,
} from '../../test/storage-harness'

const SETTINGS_KEY = 'tonefall:settings'

const selectDetections = state => selectDetectionChunks(state).flat()
const getDaysAgo = dayCount => dayjs().subtract(dayCount, 'day')
const buildAgedDetection = dayCount =>
    detectionFactory.build({ startedAt: getDaysAgo(dayCount).toISOString() })

async function getRelaunchedState(services) {
    await jest.advanceTimersByTimeAsync(0)
    return (await relaunchStore(services)).store.getState()
}

/** Dispatches `actions` and returns the state of the next launch, without an explicit flush. */
async function relaunchAfter(actions, storedData = {}) {
    const services = await createStorageServices(storedData)
    const { store } = await launchStore(services)
    actions.forEach(action => store.dispatch(action))
    return getRelaunchedState(services)
}

it('starts empty, with default settings and every category enabled', async () => {
    const state = await relaunchAfter([])

    expect(selectSettings(state)).toEqual(DEFAULT_SETTINGS)
    expect(
        [
            selectDisabledCategoryIds,
            selectDetections,
            selectSessions,
            selectArtImages,
            selectTonePresets,
            selectRoomTests,
        ].flatMap(select => select(state)),
    ).toEqual([])
})

describe('after a relaunch', () => {
    it('keeps changed settings', async () => {
        const state = await relaunchAfter([
            updateSettings({ colormap: 'magma', language: 'ja' }),
            updateSettings({ language: null }),
        ])

        expect(selectSettings(state)).toEqual({
            ...DEFAULT_SETTINGS,
            colormap: 'magma',
        })
    })

    it('keeps the calibration of each microphone', async () => {
        const state = await relaunchAfter([
            setCalibrationOffset({
                microphoneId: BUILT_IN_MICROPHONE_ID,
                offsetDb: 5,
            }),
            setCalibrationOffset({ microphoneId: 'usb-1', offsetDb: -2 }),
            setCalibrationOffset({ microphoneId: 'usb-2', offsetDb: 3 }),
            setCalibrationOffset({ microphoneId: 'usb-2', offsetDb: null }),
        ])

        expect(selectCalibrationOffsetsDb(state)).toEqual({
            [BUILT_IN_MICROPHONE_ID]: 5,
            'usb-1': -2,
        })
    })

    it('keeps the category switches', async () => {
        const state = await relaunchAfter([
            setCategoriesEnabled({
                categoryIds: [100, 69, 0],
                isEnabled: false,
            }),
            setCategoriesEnabled({ categoryIds: [69], isEnabled: true }),
        ])

        expect(selectDisabledCategoryIds(state)).toEqual([0, 100])
    })

    it('keeps a restored detection in its position and not a removed one', async () => {
        const detections = detectionFactory.buildList(3)

        const state = await relaunchAfter(
            [
                removeDetections(detections.slice(0, 2)),
                addDetection(detections[0]),
            ],
            { detections },
        )

        expect(selectDetections(state)).toEqual([detections[0], detections[2]])
    })

    it('has no detection when the log was cleared', async () => {
        const state = await relaunchAfter([clearDetections()], {
            detections: detectionFactory.buildList(3),
        })

        expect(selectDetections(state)).toEqual([])
    })

    it('keeps the name and note of a session', async () => {
        const session = sessionFactory.build()
        const changes = { name: '工事の騒音', note: 'Line 1\n"Line 2"' }

        const state = await relaunchAfter(
            [editSession({ id: session.id, changes })],
            { sessions: [session] },
        )

        expect(selectSessions(state)).toEqual([{ ...session, ...changes }])
    })

    it('keeps saved art images, newest first', async () => {
        const images = artImageFactory.buildList(6, { gridWidth: 400 })

        const state = await relaunchAfter([
            ...images.map(image => saveArtImage(image)),
            removeArtImage(images[0].id),
        ])

        expect(selectArtImages(state)).toEqual(images.slice(1).reverse())
    })

    it('keeps saved tone presets, oldest first', async () => {
        const presets = tonePresetFactory.buildList(3)

        const state = await relaunchAfter([
            ...presets.map(preset => saveTonePreset(preset)),
            removeTonePreset(presets[1].id),
        ])

        expect(selectTonePresets(state)).toEqual([presets[0], presets[2]])
    })

    it('keeps the last two room tests, newest first', async () => {
        const results = roomTestFactory.buildList(3)

        const state = await relaunchAfter(
            results.map(result => addRoomTest(result)),
        )

        expect(selectRoomTests(state)).toEqual([results[2], results[1]])
    })

    it('reads 8 hours of SPL samples from a storage that cannot read 2 MB', async () => {
        const session = sessionFactory.build({ durationSec: 8 * 3600 })
        const services = await createStorageServices({
            sessions: [session],
            splSamples: buildSplSamples(session),
        })
        const { connection } = await launchStore(services)
        const onProgress = jest.fn()

        const samples = await connection.readSplSamples(session.id, onProgress)

        expect(samples).toHaveLength(57_600)
        expect(onProgress).toHaveBeenLastCalledWith(1)
    })
})

describe('loading', () => {
    it('delivers the settings while the detections are still being read', async () => {
        const services = await createStorageServices({
            settings: { colormap: 'magma' },
            detections: detectionFactory.buildList(1),
        })
        const { values } = services.storage
        jest.spyOn(services.storage, 'getItem').mockImplementation(async key =>
            key.includes('detections')
                ? new Promise(() => {})
                : values.get(key),
        )
        const { store, connection } = connectStore(services)

        await connection.preferencesLoaded

        expect(selectSettings(store.getState()).colormap).toBe('magma')
        expect(selectAreDetectionsLoaded(store.getState())).toBe(false)
    })

    it('merges a setting changed before loading with the stored ones', async () => {
        const services = await createStorageServices({
            settings: { colormap: 'magma', preset: 'music' },
        })
        const { store, connection } = connectStore(services)

        store.dispatch(updateSettings({ preset: 'speech' }))
        await connection.collectionsLoaded

        const expectedSettings = { colormap: 'magma', preset: 'speech' }
        expect(selectSettings(store.getState())).toMatchObject(expectedSettings)
        expect(
            selectSettings(await getRelaunchedState(services)),
        ).toMatchObject(expectedSettings)
    })

    it('falls back to the default for an invalid setting alone', async () => {
        const services = await createStorageServices({
            settings: { colormap: 'magma', overlayOpacity: 7 },
        })

        expect(selectSettings(await getRelaunchedState(services))).toEqual({
            ...DEFAULT_SETTINGS,
            colormap: 'magma',
        })
    })

    it('runs on defaults while storage fails, and merges both sides when it recovers', async () => {
        const services = await createStorageServices({
            disabledCategoryIds: [69],
        })
        services.storage.isFailing = true
        const { store } = await launchStore(services)
        store.dispatch(
            setCategoriesEnabled({ categoryIds: [0], isEnabled: false }),
        )
        await jest.advanceTimersByTimeAsync(0)
        services.storage.isFailing = false

        store.dispatch(updateSettings({ colormap: 'magma' }))

        expect(
            selectDisabledCategoryIds(await getRelaunchedState(services)),
        ).toEqual([0, 69])
        expect(selectDisabledCategoryIds(store.getState())).toEqual([0, 69])
    })

    it('rejects a read of SPL samples that would be incomplete', async () => {
        const session = sessionFactory.build()
        const services = await createStorageServices({
            splSamples: buildSplSamples(session),
        })
        const { connection } = await launchStore(services)
        services.storage.shouldFail = operation => operation === 'getItem'

        await expect(connection.readSplSamples(session.id)).rejects.toThrow(
            session.id,
        )
    })
})

describe('retention', () => {
    it('deletes detections older than the period at launch', async () => {
        const detections = [31, 29].map(buildAgedDetection)
        const services = await createStorageServices({ detections })

        const { store, connection } = await launchStore(services)
        await connection.flush()

        expect(selectDetections(store.getState())).toEqual([detections[1]])
        expect(
            services.storage.values.get('tonefall:detections'),
        ).not.toContain(detections[0].startedAt)
    })

    it('deletes old spectrum frames at launch and keeps their session and SPL samples', async () => {
        const session = sessionFactory.build({
            startedAt: getDaysAgo(31).toISOString(),
        })
        const services = await createStorageServices({
            sessions: [session],
            splSamples: buildSplSamples(session),
        })
        const { spectrumFrames } = (await launchStore(services)).connection
        spectrumFrames.append(
            session.id,
            getDaysAgo(31).unix(),
            new Float64Array(BIN_COUNT),
        )
        await spectrumFrames.flush()

        const { store, connection } = await relaunchStore(services)

        expect(await services.fileStore.listFiles('data')).toEqual([])
        expect(selectSessions(store.getState())).toEqual([session])
        expect(await connection.readSplSamples(session.id)).toHaveLength(60)
    })

    it.each([
        [
            'unreadable',
            storage =>
                (storage.shouldFail = (_operation, key) =>
                    key === SETTINGS_KEY),
        ],
        ['corrupt', storage => storage.values.set(SETTINGS_KEY, '{')],
    ])(
        'deletes nothing when the stored period is %s',
        async (_name, damageSettings) => {
            const detections = [buildAgedDetection(100)]
            const services = await createStorageServices({
                settings: { retentionDays: 365 },
                detections,
            })
            damageSettings(services.storage)

            const { store } = await launchStore(services)

            expect(selectDetections(store.getState())).toEqual(detections)
        },
    )

    it('keeps the longest period in the launches after corrupt settings were replaced', async () => {
        const detections = [buildAgedDetection(100)]
        const services = await createStorageServices({ detections })
        services.storage.values.set(SETTINGS_KEY, '{')
        await (await launchStore(services)).connection.flush()

        const state = await getRelaunchedState(services)

        expect(selectDetections(state)).toEqual(detections)
        expect(selectSettings(state).retentionDays).toBe(365)
    })

    it('keeps a period that was chosen after corrupt settings were replaced', async () => {
        const services = await createStorageServices()
        services.storage.values.set(SETTINGS_KEY, '{')
        const { connection } = await launchStore(services)
        await connection.applyRetention(7)
        await connection.flush()

        const state = await getRelaunchedState(services)

        expect(selectSettings(state).retentionDays).toBe(7)
    })

    it('counts what a shorter period would delete, without deleting it', async () => {
        const detections = [20, 8, 6].map(buildAgedDetection)
        const { store, connection } = await launchStore(
            await createStorageServices({ detections }),
        )

        expect(connection.countExpiredDetections(7)).toBe(2)
        expect(selectDetections(store.getState())).toEqual(detections)
    })

    it('applies and saves a shorter period', async () => {
        const detections = [8, 6].map(buildAgedDetection)
        const services = await createStorageServices({ detections })
        const { store, connection } = await launchStore(services)

        await connection.applyRetention(7)

        expect(selectDetections(store.getState())).toEqual([detections[1]])
        expect(
            selectSettings(await getRelaunchedState(services)).retentionDays,
        ).toBe(7)
    })
})

it('deletes the exports of the previous run at launch', async () => {
    const services = await createStorageServices()
    await services.fileStore.appendText(
        { directory: 'cache', fileName: 'tonefall-spl.csv' },
        'x',
    )

    await launchStore(services)

    expect(await services.fileStore.listFiles('cache')).toEqual([])
})

it('reports the size of the stored values and data files', async () => {
    const services = await createStorageServices()
    services.storage.values.set('tonefall:sessions:backup:1', 'x'.repeat(200))
    await services.fileStore.appendBytes(
        { directory: 'data', fileName: 'frames.bin' },
        new Uint8Array(5000),
    )
    const { connection } = await launchStore(services)

    expect(await connection.getUsedBytes()).toBe(5200)
})
