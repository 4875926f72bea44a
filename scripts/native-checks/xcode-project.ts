import path from 'node:path'

import { parse } from '@bacons/xcode/json'

import { findCaptures, findMissing, listFiles, readText } from './source-files'

/** The fields of a project object that these checks read. */
interface ProjectObject {
    isa: string
    name?: string
    path?: string
    children?: string[]
    mainGroup?: string
    buildPhases?: string[]
    files?: string[]
    fileRef?: string
    dependencies?: string[]
    target?: string
    productReference?: string
}
type ProjectObjects = Record<string, ProjectObject>

const PROJECT_PATH = 'ios/Tonefall.xcodeproj/project.pbxproj'
const INFO_PLIST_PATH = 'ios/Tonefall/Info.plist'
const APP_NAME = 'Tonefall'
const WIDGET_NAME = 'TonefallWidget'
const MODEL_PATH = 'assets/model/yamnet.tflite'
const MEMBER_PATTERN = /^.+\.(swift|mm?|strings|xcprivacy)$|^.+\.xcassets/

function listFonts(): string[] {
    return listFiles('assets/fonts', /\.ttf$/)
}

/** The sources and resources on disk that the target must build. An asset catalog counts as one. */
function listExpectedMembers(targetName: string): string[] {
    const members = [
        ...listFiles(`ios/${targetName}`),
        ...listFiles('ios/Shared'),
    ].flatMap(filePath => filePath.match(MEMBER_PATTERN)?.[0] ?? [])
    const assets = targetName === APP_NAME ? [...listFonts(), MODEL_PATH] : []
    return [...new Set(members), ...assets]
}

/** Maps each object below the group `id` to the paths of its files. */
function collectPaths(
    objects: ProjectObjects,
    id: string,
    parentPath: string,
    pathsById = new Map<string, string[]>(),
): Map<string, string[]> {
    const { children, path: relativePath = '' } = objects[id]
    const objectPath = path.posix.join(parentPath, relativePath)
    const paths = children?.flatMap(childId =>
        collectPaths(objects, childId, objectPath, pathsById).get(childId)!,
    )
    return pathsById.set(id, paths ?? [objectPath])
}

function findTarget(objects: ProjectObjects, name: string): ProjectObject {
    const target = Object.values(objects).find(
        object => object.isa === 'PBXNativeTarget' && object.name === name,
    )
    if (!target) {
        throw new Error(`${PROJECT_PATH} has no target ${name}`)
    }
    return target
}

function listFileIds(
    objects: ProjectObjects,
    target: ProjectObject,
    phasePattern: RegExp,
): string[] {
    return target
        .buildPhases!.map(id => objects[id])
        .filter(phase => phasePattern.test(phase.isa))
        .flatMap(phase => phase.files!.map(id => objects[id].fileRef!))
}

function findMembershipErrors(
    objects: ProjectObjects,
    pathsById: Map<string, string[]>,
    targetName: string,
): string[] {
    const target = findTarget(objects, targetName)
    const members = listFileIds(objects, target, /Sources|Resources/).flatMap(
        id => pathsById.get(id) ?? id,
    )
    const expectedMembers = listExpectedMembers(targetName)
    return [
        ...findMissing(expectedMembers, members).map(
            member => `${member} is not in target ${targetName}`,
        ),
        ...findMissing(members, expectedMembers).map(
            member => `${member} is missing or foreign to target ${targetName}`,
        ),
    ]
}

function findEmbeddingErrors(objects: ProjectObjects): string[] {
    const app = findTarget(objects, APP_NAME)
    const widget = findTarget(objects, WIDGET_NAME)
    const isDependency = app.dependencies!.some(
        id => objects[objects[id].target!] === widget,
    )
    const isEmbedded = listFileIds(objects, app, /CopyFiles/).includes(
        widget.productReference!,
    )
    return isDependency && isEmbedded
        ? []
        : [`${APP_NAME} must depend on and embed ${WIDGET_NAME}`]
}

function findFontErrors(): string[] {
    return findMissing(
        listFonts().map(fontPath => path.basename(fontPath)),
        findCaptures(readText(INFO_PLIST_PATH), />(.+\.ttf)</g),
    ).map(fileName => `${fileName} is not in UIAppFonts`)
}

/** UIKit finds the scene delegate by name, so the compiler does not report a mismatch. */
function findSceneDelegateErrors(): string[] {
    const [className] = findCaptures(
        readText(INFO_PLIST_PATH),
        /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)</g,
    )
    const delegateNames = listFiles(`ios/${APP_NAME}`, /\.swift$/).flatMap(
        filePath =>
            findCaptures(
                readText(filePath),
                /class (\w+): .*UIWindowSceneDelegate/g,
            ),
    )
    return delegateNames.includes(className)
        ? []
        : [`UISceneDelegateClassName must be one of [${delegateNames}]`]
}

export function findXcodeProjectErrors(): string[] {
    const projectText = readText(PROJECT_PATH)
    const project = parse(projectText)
    const objects = project.objects as unknown as ProjectObjects
    const undefinedIds = findMissing(
        findCaptures(projectText, /\b([0-9A-F]{24})\b/g),
        Object.keys(objects),
    )
    if (undefinedIds.length > 0) {
        return undefinedIds.map(id => `Object ${id} is not defined`)
    }

    const mainGroupId = objects[project.rootObject!].mainGroup!
    const pathsById = collectPaths(objects, mainGroupId, 'ios')
    return [
        ...findMembershipErrors(objects, pathsById, APP_NAME),
        ...findMembershipErrors(objects, pathsById, WIDGET_NAME),
        ...findEmbeddingErrors(objects),
        ...findFontErrors(),
        ...findSceneDelegateErrors(),
    ]
}
