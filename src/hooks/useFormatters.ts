import type { Formatters } from '@tonefall/i18n/formatters'
import { getFormatters } from '@tonefall/i18n/i18n'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

export function useFormatters(): Formatters {
    const { t, i18n } = useTranslation()
    // `t` changes with the language, which `i18n` holds as mutable state.
    // eslint-disable-next-line react-hooks/exhaustive-deps
    return useMemo(() => getFormatters(i18n), [i18n, t])
}
