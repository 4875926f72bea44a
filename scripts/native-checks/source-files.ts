import { readdirSync, readFileSync, statSync } from 'node:fs'

export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main'

/** The paths of all files below `directory` that match `pattern`. */
export function listFiles(directory: string, pattern = /./): string[] {
    return readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .map(relativePath => `${directory}/${relativePath}`)
        .filter(filePath => pattern.test(filePath))
        .filter(filePath => statSync(filePath).isFile())
        .filter(filePath => !filePath.endsWith('.DS_Store'))
}

export function readText(filePath: string): string {
    return readFileSync(filePath, 'utf8')
}

/** The first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
    return [...text.matchAll(pattern)].map(match => match[1])
}

export function findMissing(expected: string[], actual: string[]): string[] {
    return expected.filter(value => !actual.includes(value))
}
