import { runCodegen } from './codegen'
import { findAndroidProjectErrors } from './native-checks/android-project'
import { findModuleInterfaceErrors } from './native-checks/module-interfaces'
import { findSyntaxErrors } from './native-checks/syntax'
import { findTranslationErrors } from './native-checks/translations'
import { findXcodeProjectErrors } from './native-checks/xcode-project'

const CHECKS: Record<string, () => string[] | Promise<string[]>> = {
    Syntax: findSyntaxErrors,
    'Module interfaces': findModuleInterfaceErrors,
    'Android project': findAndroidProjectErrors,
    'Xcode project': findXcodeProjectErrors,
    Translations: findTranslationErrors,
}

async function runChecks(): Promise<void> {
    runCodegen()
    for (const [name, findErrors] of Object.entries(CHECKS)) {
        const errors = await findErrors()
        console.log(`${name}: ${errors.length === 0 ? 'passed' : 'FAILED'}`)
        for (const error of errors) {
            console.error(`    ${error}`)
            process.exitCode = 1
        }
    }
}

void runChecks()
