import { execFileSync } from 'node:child_process'

function findChromium() {
    try {
        return execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
    } catch {
        throw new Error(
            'chromium is not on PATH; install it or set CHROMIUM_PATH',
        )
    }
}

export function getLaunchOptions(extraArguments: string[] = []) {
    return {
        executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
        args: [
            '--autoplay-policy=no-user-gesture-required',
            '--enable-unsafe-swiftshader',
            ...extraArguments,
        ],
    }
}
