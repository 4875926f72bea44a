import { codegenConfig } from '../../package.json'
import { CODEGEN_DIRECTORY } from '../codegen'
import {
    ANDROID_MAIN_DIRECTORY,
    findCaptures,
    findMissing,
    listFiles,
    readText,
} from './source-files'

const KOTLIN_TYPES_BY_JAVA_TYPE: Record<string, string> = {
    boolean: 'Boolean',
    double: 'Double',
    void: 'Unit',
}
const EMITTER_PATTERN = /\b(emitOn\w+)/g

/** Empty if no such file exists, so that every expected declaration is reported. */
function readFileByName(directory: string, fileName: string): string {
    const [filePath] = listFiles(directory, new RegExp(`/${fileName}$`))
    return filePath ? readText(filePath) : ''
}

/** Signatures such as `start(String,Promise):Unit`, in Kotlin's types. */
function parseJavaSignatures(source: string): string[] {
    const convertType = (type: string): string =>
        KOTLIN_TYPES_BY_JAVA_TYPE[type] ?? type
    return [...source.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)].map(
        ([, returnType, name, parameters]) =>
            `${name}(${findCaptures(parameters, /(\w+) \w+/g).map(convertType)}):${convertType(returnType)}`,
    )
}

function parseKotlinSignatures(source: string): string[] {
    return [
        ...source.matchAll(/override fun (\w+)\(([^)]*)\)(?:: (\w+))?/g),
    ].map(
        ([, name, parameters, returnType = 'Unit']) =>
            `${name}(${findCaptures(parameters, /: ([\w?]+)/g)}):${returnType}`,
    )
}

function parseObjectiveCSignatures(source: string): string[] {
    return findCaptures(source, /^(- \([^;{]+)/gm).map(signature =>
        signature.replace(/\s+/g, ' ').trim(),
    )
}

/** Every generated event must be emitted, and no other. */
function compareEmitters(generatedSource: string, source: string): string[] {
    const generatedEmitters = findCaptures(generatedSource, EMITTER_PATTERN)
    const usedEmitters = findCaptures(source, EMITTER_PATTERN)
    return [
        ...findMissing(generatedEmitters, usedEmitters).map(
            name => `never calls ${name}`,
        ),
        ...findMissing(usedEmitters, generatedEmitters).map(
            name => `calls ${name}, which the spec does not declare`,
        ),
    ]
}

function findAndroidErrors(moduleName: string): string[] {
    const fileName = `${moduleName}Module.kt`
    const specName = `Native${moduleName}Spec`
    const spec = readFileByName(CODEGEN_DIRECTORY, `${specName}.java`)
    const source = readFileByName(ANDROID_MAIN_DIRECTORY, fileName)
    const errors = [
        ...findMissing(
            parseJavaSignatures(spec),
            parseKotlinSignatures(source),
        ).map(signature => `does not implement ${signature}`),
        ...compareEmitters(spec, source),
    ]
    if (!spec || !source.includes(`: ${specName}(`)) {
        errors.push(`does not extend the generated ${specName}`)
    }
    const registry = readFileByName(
        ANDROID_MAIN_DIRECTORY,
        'TonefallPackage.kt',
    )
    if (!registry.includes(`${specName}.NAME to ::${moduleName}Module`)) {
        errors.push('is not registered in TonefallPackage.kt')
    }
    return errors.map(error => `${fileName} ${error}`)
}

function findIosErrors(moduleName: string): string[] {
    const className = `TF${moduleName}Module`
    const specName = `Native${moduleName}Spec`
    const header = readFileByName(
        `${CODEGEN_DIRECTORY}/build/generated/ios`,
        `${codegenConfig.name}.h`,
    )
    const findBlock = (opening: string): string =>
        header.match(new RegExp(`${opening} [^]*?@end`))?.[0] ?? ''
    const protocol = findBlock(`@protocol ${specName}`)
    const source = readFileByName('ios/Tonefall', `${className}.mm`)
    const errors = [
        ...findMissing(
            parseObjectiveCSignatures(protocol),
            parseObjectiveCSignatures(source),
        ).map(signature => `does not implement ${signature}`),
        ...compareEmitters(findBlock(`@interface ${specName}Base`), source),
    ]
    const declarations = [
        `@interface ${className} : ${specName}Base <${specName}`,
        `std::make_shared<facebook::react::${specName}JSI>`,
    ]
    if (!protocol || !declarations.every(text => source.includes(text))) {
        errors.push(`does not adopt the generated ${specName}`)
    }
    const providers: Record<string, string> = codegenConfig.ios.modulesProvider
    if (providers[moduleName] !== className) {
        errors.push('is not in codegenConfig.ios.modulesProvider')
    }
    return errors.map(error => `${className}.mm ${error}`)
}

/** Compares each TurboModule with the interfaces that `runCodegen` wrote. */
export function findModuleInterfaceErrors(): string[] {
    return listFiles(codegenConfig.jsSrcsDir)
        .flatMap(specPath => findCaptures(specPath, /Native(\w+)\.ts$/g))
        .flatMap(moduleName => [
            ...findAndroidErrors(moduleName),
            ...findIosErrors(moduleName),
        ])
}
