import type { SoundClassifier } from '@tonefall/types/services'
import { roundNumber } from '@tonefall/utils/round-number'

import { parseAnalysisArguments, USAGE } from './analysis-arguments'
import { analyzeAudio } from './audio-analysis'
import { analyzeRoomRecording } from './room-capture-analysis'
import { readWavFile } from './wav-file'

interface CommandEnvironment {
    loadClassifier: () => Promise<SoundClassifier>
    printResult: (line: string) => void
    printError: (message: string) => void
}

function roundJsonValue(_key: string, value: unknown): unknown {
    return typeof value === 'number' ? roundNumber(value, 3) : value
}

/** Prints one JSON line per readable file. Resolves with whether every file was readable. */
export async function runAnalysisCommand(
    args: string[],
    { loadClassifier, printResult, printError }: CommandEnvironment,
): Promise<boolean> {
    const { filePaths, isHelp, isRoomTest, ...options } =
        parseAnalysisArguments(args)
    if (isHelp) {
        printResult(USAGE)
        return true
    }
    const soundClassifier = isRoomTest ? null : await loadClassifier()

    const analyzeFile = async (filePath: string): Promise<object> => {
        const audio = readWavFile(filePath)
        if (soundClassifier) {
            return analyzeAudio(audio, { ...options, soundClassifier })
        }
        const { problem, ...result } = await analyzeRoomRecording(audio)
        if (problem) {
            printError(`${filePath}: ${problem}`)
        }
        return result
    }

    let isSuccessful = true
    for (const filePath of filePaths) {
        try {
            const result = await analyzeFile(filePath)
            printResult(JSON.stringify({ filePath, ...result }, roundJsonValue))
        } catch (error) {
            printError(`${filePath}: ${(error as Error).message}`)
            isSuccessful = false
        }
    }
    return isSuccessful
}
