import { existsSync } from 'node:fs'

import { LANGUAGES } from '@tonefall/models/settings'

import {
    ANDROID_MAIN_DIRECTORY,
    findCaptures,
    findMissing,
    readText,
} from './source-files'

const RESOURCE_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/res`
const ANDROID_KEY_PATTERN = /<string name="(\w+)">[^<]/g
const IOS_KEY_PATTERN = /^"(\w+)" = "[^"]+";$/gm

function getAndroidStringsPath(language: string): string {
    const qualifier = language.includes('-')
        ? `b+${language.replace('-', '+')}`
        : language
    const directoryName = language === 'en' ? 'values' : `values-${qualifier}`
    return `${RESOURCE_DIRECTORY}/${directoryName}/strings.xml`
}

function findKeyErrors(
    filePath: string,
    keyPattern: RegExp,
    expectedKeys: string[],
): string[] {
    const text = existsSync(filePath) ? readText(filePath) : ''
    return findMissing(expectedKeys, findCaptures(text, keyPattern)).map(
        key => `${filePath} has no valid entry for ${key}`,
    )
}

/** Each language of the app needs the widget text on both platforms and the iOS permission text. */
export function findTranslationErrors(): string[] {
    const infoPlist = readText('ios/Tonefall/Info.plist')
    const permissionKeys = findCaptures(infoPlist, />(NS\w+UsageDescription)</g)
    const widgetKeys = findCaptures(
        readText(getAndroidStringsPath('en')),
        ANDROID_KEY_PATTERN,
    )
    const androidLanguages = findCaptures(
        readText(`${RESOURCE_DIRECTORY}/xml/locale_config.xml`),
        /android:name="(.+)"/g,
    )
    return LANGUAGES.flatMap(language => [
        ...findKeyErrors(
            getAndroidStringsPath(language),
            ANDROID_KEY_PATTERN,
            widgetKeys,
        ),
        ...findKeyErrors(
            `ios/TonefallWidget/${language}.lproj/Localizable.strings`,
            IOS_KEY_PATTERN,
            widgetKeys,
        ),
        ...findKeyErrors(
            `ios/Tonefall/${language}.lproj/InfoPlist.strings`,
            IOS_KEY_PATTERN,
            permissionKeys,
        ),
        ...(androidLanguages.includes(language)
            ? []
            : [`${language} is not in locale_config.xml`]),
        ...(infoPlist.includes(`<string>${language}</string>`)
            ? []
            : [`${language} is not in CFBundleLocalizations`]),
    ])
}
