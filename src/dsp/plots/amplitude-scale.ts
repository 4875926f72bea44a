/** 1 mPa is 34 dB; a smaller limit would only magnify the microphone's own noise. */
const MIN_LIMIT_PA = 0.001
const LIMIT_MANTISSAS = [1, 2, 3, 4, 6, 8]
const HEADROOM = 1.05
/** 1 s. */
const HOLD_FRAME_COUNT = 24

/** The waveform's axis limit. It rises at once, and falls only after the signal has stayed lower. */
export class AmplitudeScale {
    private limitPa = MIN_LIMIT_PA
    private recentLimits: { limitPa: number; frameIndex: number }[] = []

    addPeak(peakPa: number, frameIndex: number): void {
        this.recentLimits = this.recentLimits.filter(
            limit =>
                limit.frameIndex > frameIndex - HOLD_FRAME_COUNT &&
                limit.frameIndex !== frameIndex,
        )
        this.recentLimits.push({
            limitPa: roundUpLimit(Math.max(HEADROOM * peakPa, MIN_LIMIT_PA)),
            frameIndex,
        })
        this.limitPa = Math.max(
            ...this.recentLimits.map(({ limitPa }) => limitPa),
        )
    }

    getLimitPa(): number {
        return this.limitPa
    }
}

function roundUpLimit(value: number): number {
    const decade = 10 ** Math.floor(Math.log10(value))
    return (
        decade *
        (LIMIT_MANTISSAS.find(mantissa => mantissa * decade >= value) ?? 10)
    )
}
