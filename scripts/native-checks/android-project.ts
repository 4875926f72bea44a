import { existsSync } from 'node:fs'
import path from 'node:path'

import {
    ANDROID_MAIN_DIRECTORY,
    findCaptures,
    findMissing,
    listFiles,
    readText,
} from './source-files'

const KOTLIN_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/java`
const MANIFEST_PATH = `${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`
const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml'
/** AppCompat's resources. */
const LIBRARY_RESOURCE_PATTERN = /\/abc_/

/** The `type/name` of each resource that the file defines. */
function listDefinedResources(filePath: string): string[] {
    const [type] = path.basename(path.dirname(filePath)).split('-')
    const text = filePath.endsWith('.xml') ? readText(filePath) : ''
    if (type === 'values') {
        return [...text.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
            ([, valueType, name]) => `${valueType}/${name}`,
        )
    }
    return [
        `${type}/${path.parse(filePath).name}`,
        ...findCaptures(text, /"@\+(id\/\w+)"/g),
    ]
}

function listReferencedResources(filePath: string): string[] {
    const pattern = filePath.endsWith('.kt')
        ? /(?<!\.)\bR\.(\w+\.\w+)/g
        : /[">]@(\w+\/\w+)/g
    return findCaptures(readText(filePath), pattern)
        .map(reference => reference.replace('.', '/'))
        .filter(resource => !LIBRARY_RESOURCE_PATTERN.test(resource))
}

function findResourceErrors(): string[] {
    const definedResources = listFiles(`${ANDROID_MAIN_DIRECTORY}/res`).flatMap(
        listDefinedResources,
    )
    const referencedResources = listFiles(
        ANDROID_MAIN_DIRECTORY,
        /\.(kt|xml)$/,
    ).flatMap(listReferencedResources)
    return [
        ...findMissing(referencedResources, definedResources).map(
            resource => `${resource} is referenced but not defined`,
        ),
        ...findMissing(definedResources, referencedResources).map(
            resource => `${resource} is defined but not referenced`,
        ),
    ]
}

function findPackageErrors(): string[] {
    return listFiles(KOTLIN_DIRECTORY).flatMap(filePath => {
        const packageName = path
            .relative(KOTLIN_DIRECTORY, path.dirname(filePath))
            .replaceAll(path.sep, '.')
        return readText(filePath).startsWith(`package ${packageName}\n`)
            ? []
            : `${filePath} is not in package ${packageName}`
    })
}

function findManifestErrors(): string[] {
    const errors = findCaptures(readText(MANIFEST_PATH), /name="\.([\w.]+)"/g)
        .map(
            className =>
                `${KOTLIN_DIRECTORY}/app/tonefall/${className.replaceAll('.', '/')}.kt`,
        )
        .filter(filePath => !existsSync(filePath))
        .map(filePath => `${filePath} is in the manifest but does not exist`)
    if (
        !/permission\.INTERNET"\s+tools:node="remove"/.test(
            readText(RELEASE_MANIFEST_PATH),
        )
    ) {
        errors.push(`${RELEASE_MANIFEST_PATH} does not remove INTERNET`)
    }
    return errors
}

export function findAndroidProjectErrors(): string[] {
    return [
        ...findResourceErrors(),
        ...findPackageErrors(),
        ...findManifestErrors(),
    ]
}
