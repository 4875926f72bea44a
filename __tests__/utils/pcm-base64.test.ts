import { encodePcmBase64, PcmBase64Decoder } from '@tonefall/utils/pcm-base64'

import { createWhiteNoise } from '../../test/signals/basic-signals'

// IEEE 754: 1 is 0x3f800000 and -0.5 is 0xbf000000.
const ONE_AND_MINUS_HALF = Buffer.from('0000803f000000bf', 'hex').toString(
    'base64',
)

describe('PcmBase64Decoder', () => {
    it('reads little-endian float32', () => {
        const samples = new PcmBase64Decoder().decode(ONE_AND_MINUS_HALF)

        expect([...samples]).toEqual([1, -0.5])
    })

    it('decodes consecutive blocks of different lengths bit-exactly', () => {
        const decoder = new PcmBase64Decoder()
        const noise = createWhiteNoise(1, { durationSec: 0.1 })

        for (const sampleCount of [2048, 1, 2, 3, 0, 4800]) {
            const block = noise.slice(0, sampleCount)
            const base64 = Buffer.from(block.buffer).toString('base64')
            expect(decoder.decode(base64)).toEqual(block)
        }
    })
})

describe('encodePcmBase64', () => {
    it('encodes only the range of a subarray', () => {
        const samples = Float32Array.of(7, 1, -0.5, 7).subarray(1, 3)

        expect(encodePcmBase64(samples)).toBe(ONE_AND_MINUS_HALF)
    })

    it('encodes a block of several seconds', () => {
        const noise = createWhiteNoise(2, { durationSec: 3 })

        expect(encodePcmBase64(noise)).toBe(
            Buffer.from(noise.buffer).toString('base64'),
        )
    })
})
