import { existsSync } from 'node:fs'
import path from 'node:path'

import { dependencies } from '../../package.json'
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
const REMOVED_PERMISSIONS = [
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'READ_PHONE_STATE',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
]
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
    return findCaptures(readText(MANIFEST_PATH), /name="\.([\w.]+)"/g)
        .map(
            className =>
                `${KOTLIN_DIRECTORY}/app/tonefall/${className.replaceAll('.', '/')}.kt`,
        )
        .filter(filePath => !existsSync(filePath))
        .map(filePath => `${filePath} is in the manifest but does not exist`)
}

function findPermissionErrors(): string[] {
    const removedPermissions = findCaptures(
        readText(RELEASE_MANIFEST_PATH),
        /permission\.(\w+)"\s+tools:node="remove"/g,
    )
    return findMissing(REMOVED_PERMISSIONS, removedPermissions).map(
        permission => `${RELEASE_MANIFEST_PATH} does not remove ${permission}`,
    )
}

/** NaN if the file sets none. */
function readMinSdkVersion(filePath: string): number {
    return Number(readText(filePath).match(/minSdkVersion ?= ?(\d+)/)?.[1])
}

/** The app's value overrides each library's own, so Gradle does not report this conflict. */
function findMinSdkErrors(): string[] {
    const appMinSdkVersion = readMinSdkVersion('android/build.gradle')
    return Object.keys(dependencies)
        .map(name => `node_modules/${name}/android/gradle.properties`)
        .filter(filePath => existsSync(filePath))
        .filter(filePath => readMinSdkVersion(filePath) > appMinSdkVersion)
        .map(
            filePath =>
                `${filePath} needs a minSdkVersion above ${appMinSdkVersion}`,
        )
}

export function findAndroidProjectErrors(): string[] {
    return [
        ...findResourceErrors(),
        ...findPackageErrors(),
        ...findManifestErrors(),
        ...findPermissionErrors(),
        ...findMinSdkErrors(),
    ]
}
