import { spawnSync } from 'node:child_process'
import path from 'node:path'

import { Language, type Node, Parser } from 'web-tree-sitter'

import { listFiles, readText } from './source-files'

const SOURCE_DIRECTORIES = [
    'android/app/src',
    'ios/Shared',
    'ios/Tonefall',
    'ios/Tonefall.xcodeproj/xcshareddata',
    'ios/TonefallWidget',
    'ios/scripts',
]
const GRAMMAR_PATTERNS = {
    bash: /\.sh$/,
    json: /\.json$/,
    kotlin: /\.kt$/,
    objc: /\.(h|m|mm)$/,
    ruby: /Podfile$/,
    swift: /\.swift$/,
}
const XML_PATTERN = /\.(xml|plist|entitlements|xcprivacy|xcscheme)$/

/** No grammar reads Objective-C++, so the one C++ method of each module is skipped, as are Foundation's macros. */
const UNPARSABLE_OBJC_PATTERN =
    /^- \(std::[^}]*}|NS_ASSUME_NONNULL_\w+|NS_NOESCAPE|NS_SWIFT_NAME\(.*\)/gm

function findFirstError(node: Node): Node {
    const child = node.children.find(candidate => candidate?.hasError)
    return child ? findFirstError(child) : node
}

async function findParseErrors(
    grammarName: string,
    filePaths: string[],
): Promise<string[]> {
    const parser = new Parser().setLanguage(
        await Language.load(
            path.resolve(
                `node_modules/tree-sitter-wasms/out/tree-sitter-${grammarName}.wasm`,
            ),
        ),
    )
    return filePaths.flatMap(filePath => {
        // Keeps the line breaks, so that reported line numbers stay correct.
        const source = readText(filePath).replace(
            UNPARSABLE_OBJC_PATTERN,
            match => match.replace(/./g, ''),
        )
        const { rootNode } = parser.parse(source)!
        if (!rootNode.hasError) {
            return []
        }
        const lineNumber = findFirstError(rootNode).startPosition.row + 1
        return `${filePath}:${lineNumber}: syntax error`
    })
}

function findXmlErrors(filePaths: string[]): string[] {
    const { error, status, stderr } = spawnSync(
        'xmllint',
        ['--noout', '--nonet', ...filePaths],
        { encoding: 'utf8' },
    )
    if (error) {
        return [`xmllint (libxml2) did not start: ${error.message}`]
    }
    return status === 0 ? [] : [stderr]
}

export async function findSyntaxErrors(): Promise<string[]> {
    const filePaths = [
        'ios/Podfile',
        ...SOURCE_DIRECTORIES.flatMap(directory => listFiles(directory)),
    ]
    const filterPaths = (pattern: RegExp): string[] =>
        filePaths.filter(filePath => pattern.test(filePath))

    await Parser.init()
    const errors = findXmlErrors(filterPaths(XML_PATTERN))
    for (const [grammarName, pattern] of Object.entries(GRAMMAR_PATTERNS)) {
        errors.push(
            ...(await findParseErrors(grammarName, filterPaths(pattern))),
        )
    }
    return errors
}
