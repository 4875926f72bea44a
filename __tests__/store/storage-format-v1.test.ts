// The stored data here is format version 1. Every release must open it, so never edit it.

import { createSpectrumSource } from '@tonefall/services/data/spectrum-csv-source'
import { selectArtImages } from '@tonefall/store/reducers/art-images'
import { selectDisabledCategoryIds } from '@tonefall/store/reducers/categories'
import { selectDetectionChunks } from '@tonefall/store/reducers/detections'
import { selectRoomTests } from '@tonefall/store/reducers/room-tests'
import { selectSessions } from '@tonefall/store/reducers/sessions'
import { selectSettings } from '@tonefall/store/reducers/settings'
import { selectTonePresets } from '@tonefall/store/reducers/tone-presets'

import { FakeFileStore } from '../../test/fakes/fake-file-store'
import { FakeStorage } from '../../test/fakes/fake-storage'
import pagesByKey from '../../test/fixtures/storage-v1.json'
import { launchStore } from '../../test/storage-harness'

const getRecords = name => pagesByKey[`tonefall:${name}`].records
const SESSION_ID = getRecords('sessions')[0].id
const FRAME_FILE_NAME = `spectrum-v1_1768478400_0_${SESSION_ID}.bin`

let app

beforeAll(async () => {
    jest.setSystemTime(new Date('2026-01-16T00:00:00Z'))
    const storage = new FakeStorage(
        Object.entries(pagesByKey).map(([key, page]) => [
            key,
            JSON.stringify(page),
        ]),
    )
    const fileStore = new FakeFileStore()
    // The strongest bin is at 0x0104 half-decibels (130 dB); bin 1 is 21 steps below it.
    const frameBytes = new Uint8Array(2051)
    frameBytes.set([0x04, 0x01, 0, 21])
    await fileStore.appendBytes(
        { directory: 'data', fileName: FRAME_FILE_NAME },
        frameBytes,
    )
    app = await launchStore({ storage, fileStore })
})

it('opens every setting', () => {
    const settings = Object.fromEntries(
        getRecords('settings').map(({ id, value }) => [id, value]),
    )

    expect(selectSettings(app.store.getState())).toMatchObject(settings)
})

it('opens the category switches', () => {
    expect(selectDisabledCategoryIds(app.store.getState())).toEqual([69])
})

it('opens the detections of every page', () => {
    expect(selectDetectionChunks(app.store.getState()).flat()).toMatchObject([
        ...getRecords('detections'),
        ...getRecords('detections:2'),
    ])
})

it.each([
    ['sessions', selectSessions],
    ['art-images', selectArtImages],
    ['tone-presets', selectTonePresets],
    ['room-tests', selectRoomTests],
])('opens the %s', (name, selectRecords) => {
    expect(selectRecords(app.store.getState())).toMatchObject(getRecords(name))
})

it('opens the SPL samples', async () => {
    expect(await app.connection.readSplSamples(SESSION_ID)).toMatchObject(
        getRecords(`spl-samples:${SESSION_ID}`),
    )
})

it('opens the spectrum frames', async () => {
    const source = await createSpectrumSource(app.connection.spectrumFrames, {
        period: { startMs: 0, endMs: Infinity, sessionId: SESSION_ID },
        frequencyRange: { minHz: 0, maxHz: 12 },
        intervalSec: 1,
        maxRowCount: 2,
    })

    expect(await source.readRows(0, source.rowCount)).toEqual([
        ['2026-01-15T12:00:00.000Z', 0, 130],
        ['2026-01-15T12:00:00.000Z', 11.72, 119.5],
    ])
})
