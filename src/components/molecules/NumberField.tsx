import { useFormatters } from '@tonefall/hooks/useFormatters'
import React, { type ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import FormField, { type FormFieldProps } from './FormField'

interface NumberFieldProps<Values extends FieldValues> extends Omit<
    FormFieldProps<Values>,
    'rules'
> {
    range: { min: number; max: number }
    unit: string
}

/** A field for a non-negative decimal number. Its value is text: read it with `parseNumber` of `useFormatters`. */
const NumberField = <Values extends FieldValues>({
    range,
    ...fieldProps
}: NumberFieldProps<Values>): ReactNode => {
    const { t } = useTranslation()
    const { formatTrimmedNumber, parseNumber } = useFormatters()

    const validate = (text: string): string | true => {
        const value = parseNumber(text)
        return (
            (value >= range.min && value <= range.max) ||
            t('common.outOfRange', {
                min: formatTrimmedNumber(range.min),
                max: formatTrimmedNumber(range.max),
                unit: fieldProps.unit,
            })
        )
    }

    return (
        <FormField
            keyboardType="decimal-pad"
            selectTextOnFocus
            {...fieldProps}
            rules={{ validate }}
        />
    )
}

export default NumberField
