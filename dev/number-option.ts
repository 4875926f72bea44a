import { parseNumber } from '@tonefall/utils/parse-number'

/** Parses `text`, the value of the command-line option `name`. */
export function parseNumberOption(
    name: string,
    text: string,
    { min, max }: { min: number; max: number },
): number {
    const value = parseNumber(text, ',')
    if (!(value >= min && value <= max)) {
        throw new RangeError(
            `--${name} must be a number from ${min} to ${max}; received "${text}".`,
        )
    }
    return value
}

/** `parseArgs` takes the negative number of `--option -5` only in the form `--option=-5`. */
export function attachNegativeNumbers(args: string[]): string[] {
    const isNegativeValue = (index: number): boolean =>
        /^-[\d.]/.test(args[index]) && /^--[\w-]+$/.test(args[index - 1])
    return args.flatMap((arg, index) => {
        if (isNegativeValue(index)) {
            return []
        }
        return isNegativeValue(index + 1) ? `${arg}=${args[index + 1]}` : arg
    })
}
