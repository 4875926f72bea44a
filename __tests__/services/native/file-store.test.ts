import { NativeFileStore } from '@tonefall/services/native/file-store'

import { FakeFileAccess } from '../../../test/fakes/fake-file-access'

const CSV_FILE = { directory: 'cache', fileName: 'levels.csv' } as const
const FRAME_FILE = { directory: 'data', fileName: 'frames.bin' } as const

describe.each(['android', 'ios'] as const)(
    'NativeFileStore on %s',
    platform => {
        let fileAccess: FakeFileAccess
        let fileStore: NativeFileStore

        beforeEach(() => {
            fileAccess = new FakeFileAccess(platform)
            fileStore = new NativeFileStore(fileAccess.getLibrary())
        })

        it('creates a missing file and appends UTF-8 text', async () => {
            await fileStore.appendText(CSV_FILE, 'Vögel,')
            await fileStore.appendText(CSV_FILE, '鳥')

            const bytes = await fileStore.readBytes(CSV_FILE)

            expect(Buffer.from(bytes).toString('utf8')).toBe('Vögel,鳥')
        })

        it('keeps the order of concurrent appends to a new file', async () => {
            await Promise.all([
                fileStore.appendBytes(FRAME_FILE, Uint8Array.of(0, 255)),
                fileStore.appendBytes(FRAME_FILE, Uint8Array.of(128)),
            ])

            expect([...(await fileStore.readBytes(FRAME_FILE))]).toEqual([
                0, 255, 128,
            ])
        })

        it('lists the files of one directory with their sizes', async () => {
            await fileStore.appendText(CSV_FILE, 'time')
            await fileStore.appendText({ ...CSV_FILE, fileName: 'b.csv' }, 'db')
            await fileStore.appendBytes(FRAME_FILE, new Uint8Array(9))

            expect(await fileStore.listFiles('cache')).toEqual([
                { fileName: 'levels.csv', sizeBytes: 4 },
                { fileName: 'b.csv', sizeBytes: 2 },
            ])
        })

        it("does not list other libraries' cache files", async () => {
            fileAccess.files.set('/cache/yamnet.tflite', Buffer.alloc(1))

            expect(await fileStore.listFiles('cache')).toEqual([])
        })

        it('deletes a file, and ignores a second deletion', async () => {
            await fileStore.appendText(CSV_FILE, 'time')

            await fileStore.deleteFile(CSV_FILE)
            await fileStore.deleteFile(CSV_FILE)

            expect(await fileStore.listFiles('cache')).toEqual([])
        })

        it('rejects with diskFull before it writes', async () => {
            fileAccess.freeBytes = 1000

            await expect(
                fileStore.appendText(CSV_FILE, 'time'),
            ).rejects.toMatchObject({
                code: 'diskFull',
            })
            expect(fileAccess.files.size).toBe(0)
        })

        it('appends again once space is free', async () => {
            fileAccess.freeBytes = 0
            await fileStore.appendText(CSV_FILE, 'lost').catch(() => {})
            fileAccess.freeBytes = 1e9

            await fileStore.appendText(CSV_FILE, 'a')

            expect([...(await fileStore.readBytes(CSV_FILE))]).toEqual([0x61])
        })

        it('returns a percent-encoded file URI', () => {
            expect(fileStore.getUri(FRAME_FILE)).toBe(
                'file:///app%20documents/data/frames.bin',
            )
        })
    },
)
