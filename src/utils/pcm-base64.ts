// TurboModules cannot pass typed arrays, so PCM crosses the native boundary as
// base64 of little-endian float32. Every supported CPU is little-endian.

const BYTES_PER_SAMPLE = Float32Array.BYTES_PER_ELEMENT
/** Keeps the argument count of `String.fromCharCode` below the engine's limit. */
const ENCODING_CHUNK_SIZE_BYTES = 8192

/** Decodes blocks into one reused buffer. */
export class PcmBase64Decoder {
    private sampleBits = new Int32Array(0)
    private samples: Float32Array = new Float32Array(0)

    /** The result is valid until the next call. */
    decode(base64: string): Float32Array {
        const binary = atob(base64)
        const sampleCount = Math.floor(binary.length / BYTES_PER_SAMPLE)
        if (sampleCount !== this.samples.length) {
            this.sampleBits = new Int32Array(sampleCount)
            this.samples = new Float32Array(this.sampleBits.buffer)
        }

        // One 32-bit store per sample costs less on Hermes than four byte stores.
        const { sampleBits } = this
        for (let index = 0, offset = 0; index < sampleCount; index++) {
            sampleBits[index] =
                binary.charCodeAt(offset) |
                (binary.charCodeAt(offset + 1) << 8) |
                (binary.charCodeAt(offset + 2) << 16) |
                (binary.charCodeAt(offset + 3) << 24)
            offset += 4
        }
        return this.samples
    }
}

export function encodePcmBase64(samples: Float32Array): string {
    const bytes = new Uint8Array(
        samples.buffer,
        samples.byteOffset,
        samples.byteLength,
    )
    let binary = ''
    for (
        let offset = 0;
        offset < bytes.length;
        offset += ENCODING_CHUNK_SIZE_BYTES
    ) {
        const chunk = bytes.subarray(offset, offset + ENCODING_CHUNK_SIZE_BYTES)
        // A spread would run the iterator protocol once per byte.
        binary += Reflect.apply(String.fromCharCode, null, chunk)
    }
    return btoa(binary)
}
