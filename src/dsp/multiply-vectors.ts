/** The dot product of two vectors of equal length. */
export function multiplyVectors(
    a: ArrayLike<number>,
    b: ArrayLike<number>,
): number {
    const { length } = a
    let sum = 0
    for (let index = 0; index < length; index++) {
        sum += a[index] * b[index]
    }
    return sum
}
