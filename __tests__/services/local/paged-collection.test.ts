import { PagedCollection } from '@tonefall/services/local/paged-collection'
import { z } from 'zod'

import { FakeStorage } from '../../../test/fakes/fake-storage'

const FIRST_KEY = 'tonefall:notes'
const SECOND_KEY = 'tonefall:notes:1'
const DEFINITION = {
    name: 'notes',
    schema: z.object({ id: z.int(), text: z.string() }),
    getId: record => record.id,
}

const buildRecord = (id, text = 'short') => ({ id, text })
/** Two of these fill a page of 256 KB. */
const buildLargeRecord = id => buildRecord(id, 'x'.repeat(100_000))
const getIds = records => records.map(({ id }) => id)

function openCollection(storage) {
    const loadedRecords = []
    const collection = new PagedCollection(storage, DEFINITION, records =>
        loadedRecords.push(...records),
    )
    return { collection, loadedRecords }
}

async function saveRecords(storage, records) {
    const { collection } = openCollection(storage)
    collection.put(records)
    await collection.flush()
    return collection
}

async function createStorage(records) {
    const storage = new FakeStorage()
    await saveRecords(storage, records)
    return storage
}

async function readRecords(storage) {
    const { collection, loadedRecords } = openCollection(storage)
    await collection.load()
    return loadedRecords
}

function getBackups(storage) {
    return [...storage.values]
        .filter(([key]) => key.includes(':backup:'))
        .map(([, text]) => text)
}

describe('pages', () => {
    it('stores a small collection as versioned JSON under one key', async () => {
        const storage = await createStorage([buildRecord(1)])

        expect([...storage.values]).toEqual([
            [FIRST_KEY, '{"version":1,"records":[{"id":1,"text":"short"}]}'],
        ])
    })

    it('continues in a further key beyond 256 KB', async () => {
        const storage = await createStorage([1, 2, 3].map(buildLargeRecord))

        expect([...storage.values.keys()]).toEqual([FIRST_KEY, SECOND_KEY])
    })

    it('reads more than ten pages in the order of insertion', async () => {
        const ids = Array.from({ length: 25 }, (_, index) => index)
        const storage = await createStorage(ids.map(buildLargeRecord))
        const reorderedStorage = new FakeStorage([...storage.values].reverse())

        expect(getIds(await readRecords(reorderedStorage))).toEqual(ids)
    })

    it('rewrites only the last page on an append', async () => {
        const storage = await createStorage([1, 2, 3].map(buildLargeRecord))
        const setItem = jest.spyOn(storage, 'setItem')

        await saveRecords(storage, [buildRecord(4)])

        expect(setItem.mock.calls.map(([key]) => key)).toEqual([SECOND_KEY])
    })

    it('replaces the record with the same id', async () => {
        const storage = await createStorage([buildRecord(1), buildRecord(2)])

        await saveRecords(storage, [buildRecord(1, 'edited')])

        expect(await readRecords(storage)).toEqual([
            buildRecord(1, 'edited'),
            buildRecord(2),
        ])
    })

    it('deletes the key of an emptied page and still reads later pages', async () => {
        const storage = new FakeStorage()
        const collection = await saveRecords(
            storage,
            [1, 2, 3].map(buildLargeRecord),
        )

        collection.remove([1, 2])
        await collection.flush()

        expect([...storage.values.keys()]).toEqual([SECOND_KEY])
        expect(getIds(await readRecords(storage))).toEqual([3])
    })
})

describe('failed reads', () => {
    it.each(['getAllKeys', 'getItem'])(
        'loads everything when %s fails once',
        async operation => {
            const storage = await createStorage([buildRecord(1)])
            jest.spyOn(storage, operation).mockRejectedValueOnce(
                new Error('I/O error'),
            )

            expect(await readRecords(storage)).toEqual([buildRecord(1)])
        },
    )

    it('writes nothing while a page is unreadable', async () => {
        const storage = await createStorage([buildRecord(1)])
        const valuesBefore = new Map(storage.values)
        storage.shouldFail = operation => operation === 'getItem'

        await saveRecords(storage, [buildRecord(2)])

        expect(storage.values).toEqual(valuesBefore)
    })

    it('delivers the stored records and saves the new one once reads recover', async () => {
        const storage = await createStorage([buildRecord(1)])
        const { collection, loadedRecords } = openCollection(storage)
        storage.isFailing = true
        await collection.load()
        storage.isFailing = false

        collection.put([buildRecord(2)])
        await collection.flush()

        expect(getIds(loadedRecords)).toEqual([1])
        expect(getIds(await readRecords(storage))).toEqual([1, 2])
    })
})

describe('failed writes', () => {
    it('retries with the next change', async () => {
        const storage = new FakeStorage()
        storage.shouldFail = operation => operation === 'setItem'
        const collection = await saveRecords(storage, [buildRecord(1)])
        storage.shouldFail = () => false

        collection.put([buildRecord(2)])
        await collection.flush()

        expect(getIds(await readRecords(storage))).toEqual([1, 2])
    })

    it('keeps the saved records when the process ends between two page writes', async () => {
        const storage = await createStorage([buildLargeRecord(1)])
        storage.shouldFail = (_operation, key) => key === SECOND_KEY

        await saveRecords(storage, [2, 3].map(buildLargeRecord))

        expect(
            getIds(await readRecords(new FakeStorage(storage.values))),
        ).toEqual([1, 2])
    })
})

describe('damaged pages', () => {
    it.each([
        '{"version":1,"records":[{"id":1,',
        '',
        'null',
        '[]',
        '{"version":1,"records":7}',
    ])('keeps the corrupt text %j under a backup key', async corruptText => {
        const storage = new FakeStorage([[FIRST_KEY, corruptText]])

        await saveRecords(storage, [buildRecord(2)])

        expect(getBackups(storage)).toEqual([corruptText])
        expect(await readRecords(storage)).toEqual([buildRecord(2)])
    })

    it('does not overwrite corrupt text when its backup fails', async () => {
        const storage = new FakeStorage([[FIRST_KEY, '{']])
        storage.shouldFail = (_operation, key) => /:backup:/.test(key)

        await saveRecords(storage, [buildRecord(2)])

        expect(storage.values.get(FIRST_KEY)).toBe('{')
    })

    it('reads the pages after a corrupt one', async () => {
        const storage = await createStorage([1, 2, 3].map(buildLargeRecord))
        storage.values.set(FIRST_KEY, '{')

        expect(getIds(await readRecords(storage))).toEqual([3])
    })

    it('keeps the valid records beside an invalid one, and backs up the page', async () => {
        const text = JSON.stringify({
            version: 1,
            records: [buildRecord(1), { id: 2 }, buildRecord(3)],
        })
        const storage = new FakeStorage([[FIRST_KEY, text]])

        await saveRecords(storage, [buildRecord(4)])

        expect(getIds(await readRecords(storage))).toEqual([1, 3, 4])
        expect(getBackups(storage)).toEqual([text])
    })

    it('leaves a page of a newer format version untouched and continues after it', async () => {
        const newerText = '{"version":2,"rows":[[1,"short"]]}'
        const storage = new FakeStorage([[FIRST_KEY, newerText]])

        await saveRecords(storage, [buildRecord(2)])

        expect(storage.values.get(FIRST_KEY)).toBe(newerText)
        expect(await readRecords(storage)).toEqual([buildRecord(2)])
    })
})

describe('changes before loading finishes', () => {
    it('does not deliver the stored value of a changed or removed record', async () => {
        const storage = await createStorage(
            [1, 2, 3].map(id => buildRecord(id)),
        )
        const { collection, loadedRecords } = openCollection(storage)

        const loading = collection.load()
        collection.put([buildRecord(1, 'edited')])
        collection.remove([2])
        await loading

        expect(getIds(loadedRecords)).toEqual([3])
    })

    it('clears the unread pages and keeps a record added afterwards', async () => {
        const storage = await createStorage([1, 2, 3].map(buildLargeRecord))
        const { collection, loadedRecords } = openCollection(storage)

        void collection.load()
        collection.clear()
        collection.put([buildRecord(4)])
        await collection.flush()

        expect(loadedRecords).toEqual([])
        expect(getIds(await readRecords(storage))).toEqual([4])
    })
})
