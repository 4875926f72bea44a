import { readdirSync, readFileSync, writeFileSync } from 'node:fs'

import { groups } from 'd3-array'

import { dependencies } from '../package.json'

const SOURCE_MAP_PATH = 'build/index.android.bundle.map'
const OUTPUT_PATH = 'src/screens/license-notices.json'

/** Bundled works that are not npm packages of the app, each with a file that holds its license. */
const OTHER_WORKS = [
    {
        name: 'YAMNet, LiteRT, Material Design Icons',
        path: 'node_modules/typescript/LICENSE.txt',
    },
    { name: 'Inter', path: 'assets/fonts/OFL.txt' },
    { name: 'Skia', path: 'node_modules/canvaskit-wasm/LICENSE' },
]

function listBundledPackages(): string[] {
    const { sources } = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8')) as {
        sources: string[]
    }
    const importedNames = sources.flatMap(
        source => /node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [],
    )
    return [...new Set([...Object.keys(dependencies), ...importedNames])].sort()
}

/** Joins the hard-wrapped lines of each paragraph. */
function readLicenseFile(path: string): string {
    const paragraphs = readFileSync(path, 'utf8')
        .trim()
        .split(/\n\s*\n/)
    return paragraphs
        .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
        .join('\n\n')
}

/** A package without a license file is listed under the license name of its manifest. */
function readPackageLicense(packageName: string): string {
    const directory = `node_modules/${packageName}`
    const fileName = readdirSync(directory).find(name =>
        /^licen[cs]e/i.test(name),
    )
    return fileName
        ? readLicenseFile(`${directory}/${fileName}`)
        : JSON.parse(readFileSync(`${directory}/package.json`, 'utf8')).license
}

const works = [
    ...OTHER_WORKS.map(({ name, path }) => ({
        name,
        text: readLicenseFile(path),
    })),
    ...listBundledPackages().map(name => ({
        name,
        text: readPackageLicense(name),
    })),
]
const notices = groups(works, ({ text }) => text).map(([text, group]) => ({
    names: group.map(({ name }) => name),
    text,
}))
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 4)}\n`)
