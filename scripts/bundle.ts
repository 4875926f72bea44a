import { execFileSync } from 'node:child_process'
import { readFileSync, rmSync, statSync } from 'node:fs'
import path from 'node:path'

import { runCodegen } from './codegen'

const FORBIDDEN_SOURCE_PATTERN =
    /^(dev|test)\/|(^|\/)node_modules\/react-native-web\//
const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
}

function runNode(scriptPath: string, ...scriptArguments: string[]): void {
    execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
        stdio: ['ignore', 'ignore', 'inherit'],
    })
}

function validateSources(sourceMapPath: string): void {
    const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
        sources: string[]
    }
    const forbiddenSources = sources
        .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
        .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source))
    if (forbiddenSources.length > 0) {
        throw new Error(
            `${sourceMapPath} lists development code:\n${forbiddenSources.join('\n')}`,
        )
    }
}

/** The steps of a release build: Metro, the Hermes compiler, and the composition of their source maps. */
function buildBundle(platform: 'android' | 'ios'): void {
    const bundlePath = `build/index.${platform}.bundle`
    const intermediateDirectory = `build/${platform}`
    const scriptPath = `${intermediateDirectory}/index.js`
    rmSync(intermediateDirectory, { recursive: true, force: true })

    runNode(
        'node_modules/react-native/cli.js',
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${scriptPath}`,
        `--sourcemap-output=${scriptPath}.map`,
        `--assets-dest=${intermediateDirectory}`,
    )
    validateSources(`${scriptPath}.map`)

    execFileSync(
        `node_modules/hermes-compiler/hermesc/${HERMES_COMPILER_PATHS[process.platform]}`,
        [
            '-emit-binary',
            '-O',
            '-w',
            '-output-source-map',
            `-out=${bundlePath}`,
            scriptPath,
        ],
        { stdio: 'inherit' },
    )
    runNode(
        'node_modules/react-native/scripts/compose-source-maps.js',
        `${scriptPath}.map`,
        `${bundlePath}.map`,
        '-o',
        `${bundlePath}.map`,
    )

    const sizeMegabytes = statSync(bundlePath).size / 1e6
    console.log(`${bundlePath}: ${sizeMegabytes.toFixed(1)} MB`)
}

runCodegen()
buildBundle('android')
buildBundle('ios')
