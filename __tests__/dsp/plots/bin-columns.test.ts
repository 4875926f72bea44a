import { BinColumns } from '@tonefall/dsp/plots/bin-columns'
import { BIN_COUNT, BIN_WIDTH_HZ } from '@tonefall/utils/audio-constants'
import { getAxisFraction } from '@tonefall/utils/frequency-axis'
import { PRESET_RANGES } from '@tonefall/utils/frequency-presets'

describe.each(['linear', 'logarithmic'])('on a %s axis', scale => {
    const axis = { ...PRESET_RANGES.full, scale }
    const columns = new BinColumns(axis, 360)

    it.each([2, 85, 1023, 1024, 2047, 2048])(
        'one of 360 columns reads the −6 dB of bin %i',
        bin => {
            const binPowers = new Float32Array(BIN_COUNT).fill(1e-10)
            binPowers[bin] = 10 ** (-6 / 10)

            const levelsDb = Array.from(columns.findMaxima(binPowers), power =>
                Math.round(10 * Math.log10(power)),
            )

            expect(levelsDb.filter(levelDb => levelDb !== -100)).toEqual([-6])
            const positionError =
                columns.fractions[levelsDb.indexOf(-6)] -
                getAxisFraction(axis, bin * BIN_WIDTH_HZ)
            expect(Math.abs(positionError)).toBeLessThan(1 / 360)
        },
    )

    it('reaches both ends of the axis', () => {
        expect(columns.fractions[0]).toBeLessThanOrEqual(0)
        expect(columns.fractions.at(-1)).toBeGreaterThanOrEqual(1)
    })
})
