import {
    deleteOldExports,
    shareCsvSources,
    shareCsvTables,
} from '@tonefall/services/data/csv-file'

import { FakeFileStore } from '../../../test/fakes/fake-file-store'

const LONG_SOURCE = {
    name: 'numbers',
    header: ['index'],
    rowCount: 5000,
    readRows: async (startIndex, endIndex) =>
        Array.from({ length: endIndex - startIndex }, (_, offset) => [
            startIndex + offset,
        ]),
}

let services

beforeEach(() => {
    services = {
        fileStore: new FakeFileStore(),
        shareSheet: { shareFiles: jest.fn() },
    }
})

function getSharedTexts() {
    const [files] = services.shareSheet.shareFiles.mock.lastCall
    return files.map(({ uri }) => services.fileStore.getText(uri))
}

async function formatRow(row) {
    await shareCsvTables(services, [
        { name: 'cells', header: ['a'], rows: [row] },
    ])
    return getSharedTexts()[0].slice('a\r\n'.length, -'\r\n'.length)
}

it('shares one file per table, each with its header', async () => {
    await shareCsvTables(services, [
        { name: 'first', header: ['a', 'b'], rows: [[1.5, null]] },
        { name: 'second', header: ['c'], rows: [] },
    ])

    expect(getSharedTexts()).toEqual(['a,b\r\n1.5,\r\n', 'c\r\n'])
})

it('quotes text with a comma or a quote', async () => {
    expect(await formatRow(['Chirp, tweet', 'a "b"'])).toBe(
        '"Chirp, tweet","a ""b"""',
    )
})

it.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
    'keeps the text %s from becoming a formula',
    async text => {
        expect(await formatRow([text])).toBe(`"'${text}"`)
    },
)

it('keeps a negative number a number', async () => {
    expect(await formatRow([-12.5])).toBe('-12.5')
})

it('writes every row once across batches', async () => {
    await shareCsvSources(services, [LONG_SOURCE])

    const lines = getSharedTexts()[0].trim().split('\r\n').slice(1)
    expect(lines.map(Number)).toEqual([...Array(5000).keys()])
})

it('replaces the file of an export in the same second', async () => {
    await formatRow([1])

    expect(await formatRow([2])).toBe('2')
})

it('leaves no file and shares nothing after a cancellation', async () => {
    const controller = new AbortController()

    await shareCsvSources(services, [LONG_SOURCE], {
        signal: controller.signal,
        onProgress: () => controller.abort(),
    })

    expect(await services.fileStore.listFiles('cache')).toEqual([])
    expect(services.shareSheet.shareFiles).not.toHaveBeenCalled()
})

it('rejects and leaves no file when the disk fills', async () => {
    services.fileStore.capacityBytes = 15_000

    await expect(
        shareCsvSources(services, [LONG_SOURCE]),
    ).rejects.toMatchObject({ code: 'diskFull' })
    expect(await services.fileStore.listFiles('cache')).toEqual([])
})

it('deletes old exports and no other cache file', async () => {
    await formatRow([1])
    await services.fileStore.appendText(
        { directory: 'cache', fileName: 'picture.png' },
        'x',
    )

    await deleteOldExports(services.fileStore)

    expect(await services.fileStore.listFiles('cache')).toEqual([
        { fileName: 'picture.png', sizeBytes: 1 },
    ])
})
