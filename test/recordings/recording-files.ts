import { readFileSync } from 'node:fs'
import path from 'node:path'

import Papa from 'papaparse'

import { readWavFile } from '../../dev/wav-file'

type RecordingSet = 'sounds' | 'notes'

function getRecordingPath(set: RecordingSet, fileName: string): string {
    return path.join(process.env.RECORDINGS_DIRECTORY!, set, fileName)
}

/** The rows of the set's manifest.csv, by column name. */
export function readManifest(set: RecordingSet): Record<string, string>[] {
    const text = readFileSync(getRecordingPath(set, 'manifest.csv'), 'utf8')
    return Papa.parse<Record<string, string>>(text, {
        header: true,
        skipEmptyLines: true,
    }).data
}

/** Every recording is mono at 48 kHz. */
export function readRecording(
    set: RecordingSet,
    fileName: string,
): Float32Array {
    return readWavFile(getRecordingPath(set, fileName)).samples
}
