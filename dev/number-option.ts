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
