import {
    addFramePowers,
    encodeFrame,
    FRAME_SIZE_BYTES,
} from '@tonefall/services/local/spectrum-frame-format'
import { SpectrumFrameStore } from '@tonefall/services/local/spectrum-frame-store'
import { BIN_COUNT } from '@tonefall/utils/audio-constants'

import { FakeFileStore } from '../../../test/fakes/fake-file-store'

const FLAT_SPECTRUM = new Float64Array(BIN_COUNT).fill(1)

function roundTripLevels(levelsDb: number[]) {
    const binPowers = new Float64Array(BIN_COUNT)
    binPowers.set(levelsDb.map(levelDb => 10 ** (levelDb / 10)))
    const decodedPowers = new Float64Array(levelsDb.length)
    addFramePowers(encodeFrame(binPowers), 0, 0, decodedPowers)
    return Array.from(decodedPowers, power => 10 * Math.log10(power))
}

async function writeSeconds(frameStore, sessionId, startSec, endSec) {
    for (let timeSec = startSec; timeSec < endSec; timeSec++) {
        frameStore.append(sessionId, timeSec, FLAT_SPECTRUM)
    }
    await frameStore.flush()
}

async function listSpans(frameStore) {
    const files = await frameStore.listFiles()
    return files.map(({ startSec, frameCount }) => [
        startSec,
        startSec + frameCount,
    ])
}

describe('frame encoding', () => {
    it.each([
        ['a quiet room', [21.3, -8.1, -43.7, -61.2]],
        ['a loud tone', [149.9, 96.4, 55.1, 23.2]],
    ])('keeps the levels of %s within half a step', (_name, levelsDb) => {
        roundTripLevels(levelsDb).forEach((levelDb, binIndex) =>
            expect(Math.abs(levelDb - levelsDb[binIndex])).toBeLessThanOrEqual(
                0.25,
            ),
        )
    })

    it('limits a bin to 127.5 dB below the strongest one', () => {
        expect(roundTripLevels([100, -90])[1]).toBeCloseTo(-27.5)
    })

    it('stores a finite level for zero, NaN and infinite power', () => {
        expect(
            roundTripLevels([-Infinity, NaN, Infinity]).every(Number.isFinite),
        ).toBe(true)
    })
})

describe('SpectrumFrameStore', () => {
    let fileStore: FakeFileStore
    let frameStore: SpectrumFrameStore

    beforeEach(() => {
        fileStore = new FakeFileStore()
        frameStore = new SpectrumFrameStore(fileStore)
    })

    it('starts a new file after five minutes', async () => {
        await writeSeconds(frameStore, 'a', 0, 301)

        expect(await listSpans(frameStore)).toEqual([
            [0, 300],
            [300, 301],
        ])
    })

    it('starts a new file after a gap', async () => {
        await writeSeconds(frameStore, 'a', 0, 3)
        await writeSeconds(frameStore, 'a', 10, 12)

        expect(await listSpans(frameStore)).toEqual([
            [0, 3],
            [10, 12],
        ])
    })

    it('keeps the earlier frames when the clock is set back', async () => {
        await writeSeconds(frameStore, 'a', 0, 3)
        await writeSeconds(frameStore, 'a', 0, 2)

        expect(await listSpans(frameStore)).toEqual([
            [0, 3],
            [0, 2],
        ])
    })

    it('deletes the oldest file to stay under the size limit', async () => {
        frameStore = new SpectrumFrameStore(fileStore, 700 * FRAME_SIZE_BYTES)

        await writeSeconds(frameStore, 'a', 0, 900)

        expect(await listSpans(frameStore)).toEqual([
            [300, 600],
            [600, 900],
        ])
    })

    it('keeps the times of later frames after the disk fills within a frame', async () => {
        fileStore.capacityBytes = 2.5 * FRAME_SIZE_BYTES
        await writeSeconds(frameStore, 'a', 0, 10)
        fileStore.capacityBytes = Infinity

        await writeSeconds(frameStore, 'a', 10, 12)

        expect(await listSpans(frameStore)).toEqual([
            [0, 2],
            [10, 12],
        ])
    })

    it('deletes only the files that end before a time', async () => {
        await writeSeconds(frameStore, 'a', 0, 3)
        await writeSeconds(frameStore, 'a', 10, 13)

        await frameStore.deleteBefore(11_000)

        expect(await listSpans(frameStore)).toEqual([[10, 13]])
    })

    it('deletes the written and the pending frames of one session', async () => {
        await writeSeconds(frameStore, 'a', 0, 3)
        await writeSeconds(frameStore, 'b', 3, 5)
        frameStore.append('b', 5, FLAT_SPECTRUM)

        await frameStore.deleteSession('b')
        await frameStore.flush()

        expect(await listSpans(frameStore)).toEqual([[0, 3]])
    })
})
