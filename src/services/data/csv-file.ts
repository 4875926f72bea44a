import type { FileLocation, FileStore } from '@tonefall/types/file-store'
import type { Services } from '@tonefall/types/services'
import dayjs from 'dayjs'
import Papa from 'papaparse'

const FILE_NAME_PREFIX = 'tonefall-'
const FILE_NAME_SUFFIX = '.csv'
const BATCH_ROW_COUNT = 2000
const LINE_END = '\r\n'

/** A null cell is written empty. */
export type CsvRow = (string | number | null)[]

export interface CsvTable {
    /** Part of the file name. */
    name: string
    header: string[]
    rows: CsvRow[]
}

/** A table whose rows are produced in batches while the file is written. */
export interface CsvSource extends Omit<CsvTable, 'rows'> {
    /** Spreadsheets need it to read non-ASCII text as UTF-8. */
    hasByteOrderMark?: boolean
    rowCount: number
    readRows(startIndex: number, endIndex: number): Promise<CsvRow[]>
}

export interface CsvProgressOptions {
    /** Aborting deletes the files and shares nothing. */
    signal?: AbortSignal
    onProgress?: (writtenRowCount: number) => void
}

type SharingServices = Pick<Services, 'fileStore' | 'shareSheet'>

/** `escapeFormulae` prefixes strings only, so negative numbers stay numbers. */
function formatRows(rows: CsvRow[]): string {
    const options = { escapeFormulae: true, newline: LINE_END }
    return Papa.unparse(rows, options) + LINE_END
}

function createLocation({ name }: CsvSource): FileLocation {
    const timestamp = dayjs().format('YYYY-MM-DD-HHmmss')
    const fileName = `${FILE_NAME_PREFIX}${name}-${timestamp}${FILE_NAME_SUFFIX}`
    return { directory: 'cache', fileName }
}

async function writeFile(
    fileStore: FileStore,
    location: FileLocation,
    source: CsvSource,
    { signal, onProgress }: CsvProgressOptions,
): Promise<void> {
    // An export within the same second has the same name.
    await fileStore.deleteFile(location)
    const prefix = source.hasByteOrderMark ? Papa.BYTE_ORDER_MARK : ''
    await fileStore.appendText(location, prefix + formatRows([source.header]))
    let rowIndex = 0
    while (rowIndex < source.rowCount && !signal?.aborted) {
        const endIndex = Math.min(rowIndex + BATCH_ROW_COUNT, source.rowCount)
        const rows = await source.readRows(rowIndex, endIndex)
        await fileStore.appendText(location, formatRows(rows))
        rowIndex = endIndex
        onProgress?.(rowIndex)
    }
}

async function deleteFiles(
    fileStore: FileStore,
    locations: FileLocation[],
): Promise<void> {
    await Promise.all(locations.map(location => fileStore.deleteFile(location)))
}

/** Writes one file per source and opens the share sheet. A failed write rejects and leaves no file. */
export async function shareCsvSources(
    { fileStore, shareSheet }: SharingServices,
    sources: CsvSource[],
    options: CsvProgressOptions = {},
): Promise<void> {
    const locations = sources.map(createLocation)
    try {
        for (const [index, source] of sources.entries()) {
            await writeFile(fileStore, locations[index], source, options)
        }
    } catch (error) {
        await deleteFiles(fileStore, locations)
        throw error
    }
    if (options.signal?.aborted) {
        await deleteFiles(fileStore, locations)
        return
    }
    await shareSheet.shareFiles(
        locations.map(location => ({
            uri: fileStore.getUri(location),
            mimeType: 'text/csv',
        })),
    )
}

export function shareCsvTables(
    services: SharingServices,
    tables: CsvTable[],
): Promise<void> {
    const sources = tables.map(({ rows, ...table }): CsvSource => ({
        ...table,
        rowCount: rows.length,
        readRows: async (startIndex, endIndex) =>
            rows.slice(startIndex, endIndex),
    }))
    return shareCsvSources(services, sources)
}

/** The receiving app may read a file after the share sheet closes, so exports are kept until the next launch. */
export async function deleteOldExports(fileStore: FileStore): Promise<void> {
    const locations = (await fileStore.listFiles('cache'))
        .map(({ fileName }): FileLocation => ({ directory: 'cache', fileName }))
        .filter(
            ({ fileName }) =>
                fileName.startsWith(FILE_NAME_PREFIX) &&
                fileName.endsWith(FILE_NAME_SUFFIX),
        )
    await deleteFiles(fileStore, locations)
}
