import type { TuningStatus } from '@tonefall/utils/tuning'
import { useTranslation } from 'react-i18next'

import { useFormatters } from './useFormatters'

/** Returns a function that describes a measured note for screen readers. */
export function useTuningSummary(): (
    noteName: string,
    offsetCents: number,
    status: TuningStatus,
) => string {
    const { t } = useTranslation()
    const { formatNumber } = useFormatters()

    return (noteName, offsetCents, status) => {
        const [letter, octave] = noteName.split('#')
        return t(`tuner.summary.${status}`, {
            note: octave
                ? t('tuner.spokenSharpNote', { letter, octave })
                : noteName,
            cents: formatNumber(Math.abs(offsetCents)),
        })
    }
}
