import { runAnalysisCommand } from '../analysis-command'
import { loadNodeClassifier } from '../node-classifier'

function printError(message: string): void {
    console.error(`analyze-audio: ${message}`)
}

runAnalysisCommand(process.argv.slice(2), {
    loadClassifier: loadNodeClassifier,
    printResult: console.log,
    printError,
}).then(
    isSuccessful => {
        process.exitCode = isSuccessful ? 0 : 1
    },
    (error: Error) => {
        printError(error.message)
        process.exitCode = 1
    },
)
