import { execFileSync } from 'node:child_process'
import path from 'node:path'

import { readManifest } from '../../test/recordings/recording-files'

/** Runs the real command. Parsing fails if anything but JSON lines reaches stdout. */
function analyzeRecordings(set, rows) {
    const filePaths = rows.map(({ file }) =>
        path.join(process.env.RECORDINGS_DIRECTORY, set, file),
    )
    return execFileSync(
        'npm',
        ['run', '-s', 'analyze-audio', '--', ...filePaths],
        { encoding: 'utf8' },
    )
        .trimEnd()
        .split('\n')
        .map(line => JSON.parse(line))
}

describe('npm run analyze-audio', () => {
    it('names every note', () => {
        const notes = readManifest('notes')

        const results = analyzeRecordings('notes', notes)

        expect(results.map(({ pitch }) => pitch.noteName)).toEqual(
            notes.map(({ note }) => note),
        )
    })

    it('recognizes at least 30 of the 36 clips', () => {
        const clips = readManifest('sounds')

        const results = analyzeRecordings('sounds', clips)

        const recognizedClips = clips.filter((clip, index) =>
            results[index].detections.some(({ categoryId }) =>
                clip.accepted_indices.split(' ').includes(String(categoryId)),
            ),
        )
        expect(recognizedClips.length).toBeGreaterThanOrEqual(30)
    })
})
