import { createSpectrumSource } from '@tonefall/services/data/spectrum-csv-source'
import {
    clearDetections,
    selectDetectionChunks,
} from '@tonefall/store/reducers/detections'
import {
    editSession,
    removeSession,
    selectSessions,
} from '@tonefall/store/reducers/sessions'
import { BIN_WIDTH_HZ } from '@tonefall/utils/audio-constants'

import { ScriptedClassifier } from '../../dev/scripted-classifier'
import { EngineHarness } from '../../test/engine-harness'
import { createSine } from '../../test/signals/basic-signals'
import {
    createStorageServices,
    launchStore,
    relaunchStore,
} from '../../test/storage-harness'

/** At the centre of an FFT bin. With 0.1 Pa rms its level is 74 dB. */
const TONE_FREQUENCY_HZ = 85 * BIN_WIDTH_HZ

async function startRecording() {
    const services = await createStorageServices()
    const soundClassifier = new ScriptedClassifier([{ Dog: 0.8 }])
    const app = await launchStore(
        services,
        new EngineHarness({ soundClassifier }),
    )
    app.analyzer.engine.start()
    await app.analyzer.waitUntilSettled()
    const recordTone = async durationSec => {
        await app.analyzer.feed(createSine(TONE_FREQUENCY_HZ, { durationSec }))
        await jest.advanceTimersByTimeAsync(0)
    }
    return { ...app, services, recordTone }
}

const getSessions = store => selectSessions(store.getState())
const getDetections = store => selectDetectionChunks(store.getState()).flat()

describe('after 31.9 s and a killed process', () => {
    let relaunchedApp

    beforeAll(async () => {
        const { services, recordTone } = await startRecording()
        await recordTone(31.9)
        relaunchedApp = await relaunchStore(services)
    })

    const getDurationSec = ({ startedAt, endedAt }) =>
        (Date.parse(endedAt) - Date.parse(startedAt)) / 1000

    it('has a closed session that lacks at most 5 s', () => {
        const sessions = getSessions(relaunchedApp.store)

        expect(sessions).toHaveLength(1)
        expect(getDurationSec(sessions[0])).toBeGreaterThanOrEqual(26.9)
    })

    it('has one SPL sample per half second of the session', async () => {
        const [session] = getSessions(relaunchedApp.store)

        const samples = await relaunchedApp.connection.readSplSamples(
            session.id,
        )

        expect(samples).toHaveLength(2 * session.durationSec)
        expect(samples.at(-1).dbA).toBeCloseTo(74, 1)
    })

    it('has the open detection, which lacks at most 5 s', () => {
        const detections = getDetections(relaunchedApp.store)

        expect(detections).toHaveLength(1)
        expect(getDurationSec(detections[0])).toBeGreaterThanOrEqual(26.9)
    })

    it('has one spectrum frame per second, in which the tone reads its own level', async () => {
        const source = await createSpectrumSource(
            relaunchedApp.connection.spectrumFrames,
            {
                period: { startMs: 0, endMs: Infinity, sessionId: null },
                frequencyRange: {
                    minHz: TONE_FREQUENCY_HZ,
                    maxHz: TONE_FREQUENCY_HZ,
                },
                intervalSec: 1,
                maxRowCount: 100,
            },
        )

        const rows = await source.readRows(0, source.rowCount)

        expect(rows.length).toBeGreaterThanOrEqual(27)
        expect(new Set(rows.map(([, , levelDb]) => levelDb))).toEqual(
            new Set([74]),
        )
    })
})

it('saves every sample on a pause', async () => {
    const { analyzer, services, recordTone } = await startRecording()
    await recordTone(2.1)

    analyzer.engine.pause()
    await jest.advanceTimersByTimeAsync(0)

    const { store, connection } = await relaunchStore(services)
    expect(
        await connection.readSplSamples(getSessions(store)[0].id),
    ).toHaveLength(4)
})

it('saves the samples of a period in which storage failed', async () => {
    const { services, connection, recordTone } = await startRecording()
    services.storage.isFailing = true
    await recordTone(5.1)
    services.storage.isFailing = false

    await connection.flush()

    const relaunchedApp = await relaunchStore(services)
    const [session] = getSessions(relaunchedApp.store)
    expect(
        await relaunchedApp.connection.readSplSamples(session.id),
    ).toHaveLength(10)
})

it('keeps measuring and saving levels when the disk has no space for frames', async () => {
    const { services, store, connection, recordTone } = await startRecording()
    services.fileStore.capacityBytes = 0

    await recordTone(5.1)

    expect(
        await connection.readSplSamples(getSessions(store)[0].id),
    ).toHaveLength(10)
})

it('keeps the name of a session that was renamed while running', async () => {
    const { services, store, connection, recordTone } = await startRecording()
    await recordTone(1.1)

    store.dispatch(
        editSession({
            id: getSessions(store)[0].id,
            changes: { name: 'Street' },
        }),
    )
    await recordTone(1)
    await connection.flush()

    expect(getSessions((await relaunchStore(services)).store)).toMatchObject([
        { name: 'Street', durationSec: 2 },
    ])
})

it.each([
    ['running', () => {}],
    ['ended', engine => engine.startNewSession()],
])(
    'deletes the samples and frames of a %s session, and records a new one',
    async (_name, prepareEngine) => {
        const { analyzer, services, store, connection, recordTone } =
            await startRecording()
        await recordTone(5.1)
        const [{ id }] = getSessions(store)
        prepareEngine(analyzer.engine)

        store.dispatch(removeSession(id))
        await recordTone(2.1)
        await connection.flush()

        const storedText = JSON.stringify([
            [...services.storage.values],
            await services.fileStore.listFiles('data'),
        ])
        expect(storedText).not.toContain(id)
        expect(getSessions(store)).toMatchObject([{ endedAt: null }])
    },
)

it('does not log an open detection again after it was deleted', async () => {
    const { store, recordTone } = await startRecording()
    await recordTone(2)
    expect(getDetections(store)).toHaveLength(1)

    store.dispatch(clearDetections())
    await recordTone(2)

    expect(getDetections(store)).toEqual([])
})
