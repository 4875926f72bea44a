// Complex vectors are interleaved: [real, imaginary, real, ...].

import { multiplyVectors } from '@tonefall/dsp/multiply-vectors'

export interface Complex {
    real: number
    imaginary: number
}

export interface LeastSquaresSolution {
    coefficients: Complex[]
    residual: number[]
}

/** Subtracts from `vector` its projection on `direction`, and returns the multiple subtracted. */
function removeProjection(
    vector: number[],
    direction: number[],
    directionEnergy: number,
): Complex {
    const { length } = vector
    let real = 0
    let imaginary = 0
    for (let index = 0; index < length; index += 2) {
        const x = direction[index]
        const y = direction[index + 1]
        real += x * vector[index] + y * vector[index + 1]
        imaginary += x * vector[index + 1] - y * vector[index]
    }
    real /= directionEnergy
    imaginary /= directionEnergy
    for (let index = 0; index < length; index += 2) {
        const x = direction[index]
        const y = direction[index + 1]
        vector[index] -= real * x - imaginary * y
        vector[index + 1] -= real * y + imaginary * x
    }
    return { real, imaginary }
}

/**
 * Finds the complex combination of linearly independent `columns` that is nearest to `target`, by
 * modified Gram–Schmidt orthogonalization.
 */
export function solveLeastSquares(
    columns: number[][],
    target: number[],
): LeastSquaresSolution {
    const basis: number[][] = []
    const energies: number[] = []
    const orthogonalize = (vector: number[]): Complex[] =>
        basis.map((direction, index) =>
            removeProjection(vector, direction, energies[index]),
        )

    const projections = columns.map(column => {
        const direction = column.slice()
        const multiples = orthogonalize(direction)
        basis.push(direction)
        energies.push(multiplyVectors(direction, direction))
        return multiples
    })
    const residual = target.slice()
    const coefficients = orthogonalize(residual)
    for (let column = columns.length - 1; column > 0; column--) {
        const solved = coefficients[column]
        projections[column].forEach(({ real, imaginary }, row) => {
            coefficients[row].real -=
                real * solved.real - imaginary * solved.imaginary
            coefficients[row].imaginary -=
                real * solved.imaginary + imaginary * solved.real
        })
    }
    return { coefficients, residual }
}
