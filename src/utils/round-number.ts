export function roundNumber(value: number, fractionDigitCount: number): number {
    const scale = 10 ** fractionDigitCount
    return Math.round(value * scale) / scale
}
