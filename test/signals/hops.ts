import { HOP_SIZE } from '@tonefall/utils/audio-constants'

/** The complete hops of `samples`. */
export function splitIntoHops(samples: Float32Array): Float32Array[] {
    return Array.from(
        { length: Math.floor(samples.length / HOP_SIZE) },
        (_, index) => samples.slice(index * HOP_SIZE, (index + 1) * HOP_SIZE),
    )
}
