const NUMBER_PATTERN = /^([+-]?)([\d.,]*\d[.,]?)(k?)(?:hz|dba?|s|%)?$/

function normalizeSeparators(digits: string, groupSeparator: string): string {
    const [lastSeparator = ''] = digits.match(/[.,](?=\d*$)/) ?? []
    const separators = digits.match(/[.,]/g) ?? []
    const isGroupedInteger =
        /^[1-9]\d{0,2}([.,]\d{3})+$/.test(digits) &&
        separators.every(separator => separator === groupSeparator)
    if (isGroupedInteger) {
        return digits.replace(/[.,]/g, '')
    }
    const otherSeparator = lastSeparator === ',' ? '.' : ','
    return digits.replaceAll(otherSeparator, '').replace(',', '.')
}

/**
 * Reads a typed number: `442,5`, `442.5 Hz`, `1 000`, `1.5k`, `−3`, or full-width digits.
 * Either separator is a decimal separator, except that `groupSeparator` before
 * groups of three digits is grouping. Returns NaN for other text.
 */
export function parseNumber(text: string, groupSeparator: string): number {
    const compactText = text
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[\s'’]/g, '')
        .replace('−', '-')
    const match = NUMBER_PATTERN.exec(compactText)
    if (!match) {
        return NaN
    }
    const [, sign, digits, kiloPrefix] = match
    return (
        Number(sign + normalizeSeparators(digits, groupSeparator)) *
        (kiloPrefix ? 1000 : 1)
    )
}
