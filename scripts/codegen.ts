import { execFileSync } from 'node:child_process'
import { rmSync } from 'node:fs'

export const CODEGEN_DIRECTORY = 'build/codegen'

/** Generates the native interfaces of both platforms from the TurboModule specs. Needs no SDK. */
export function runCodegen(): void {
    rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true })
    execFileSync(process.execPath, [
        'node_modules/react-native/scripts/generate-codegen-artifacts.js',
        '--path=.',
        '--targetPlatform=all',
        `--outputPath=${CODEGEN_DIRECTORY}`,
    ])
}
