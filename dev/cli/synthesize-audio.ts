import { runSynthesisCommand } from '../synthesis-command'

runSynthesisCommand(process.argv.slice(2)).catch((error: Error) => {
    console.error(`synthesize-audio: ${error.message}`)
    process.exitCode = 1
})
