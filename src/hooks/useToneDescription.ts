import type { Tone } from '@tonefall/models/tone'
import { isNoiseWaveform } from '@tonefall/utils/tone-settings'
import { useTranslation } from 'react-i18next'

import { useFormatters } from './useFormatters'

/** Returns a function that names a tone: `Pink noise`, `Sine · 440 Hz` or `Sweep · 20 → 20,000 Hz · 10 s`. */
export function useToneDescription(): (tone: Tone) => string {
    const { t } = useTranslation()
    const { formatTrimmedNumber } = useFormatters()

    return ({ waveform, freqHz, sweepStartHz, sweepEndHz, sweepSec }) => {
        const name = t(`generator.waveforms.${waveform}`)
        if (isNoiseWaveform(waveform)) {
            return name
        }
        return waveform === 'sweep'
            ? `${name} · ${formatTrimmedNumber(sweepStartHz)} → ${formatTrimmedNumber(sweepEndHz)}\u00a0Hz · ${formatTrimmedNumber(sweepSec)}\u00a0s`
            : `${name} · ${formatTrimmedNumber(freqHz)}\u00a0Hz`
    }
}
