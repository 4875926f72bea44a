import { useFormatters } from '@tonefall/hooks/useFormatters'
import { registerDatePickerTranslations } from '@tonefall/i18n/date-picker'
import React, { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { DatePickerModal } from 'react-native-paper-dates'

import LinkRow from './LinkRow'

registerDatePickerTranslations()

/** The languages whose calendars mostly start the week on Monday. */
const MONDAY_FIRST_LANGUAGES = ['de', 'es', 'fr', 'it', 'zh-Hans']

interface DateRowProps {
    title: string
    date: Date
    onChange: (date: Date) => void
}

/** A row that opens a calendar of the days up to today. */
const DateRow: React.FC<DateRowProps> = ({ title, date, onChange }) => {
    const { i18n } = useTranslation()
    const { formatDate } = useFormatters()
    const [isPickerOpen, setIsPickerOpen] = useState(false)
    const today = new Date()

    return (
        <>
            <LinkRow
                title={title}
                value={formatDate(date)}
                onPress={() => setIsPickerOpen(true)}
            />
            <DatePickerModal
                mode="single"
                visible={isPickerOpen}
                locale={i18n.language}
                label={title}
                date={date}
                validRange={{ endDate: today }}
                endYear={today.getFullYear()}
                allowEditing={false}
                startWeekOnMonday={MONDAY_FIRST_LANGUAGES.includes(
                    i18n.language,
                )}
                onDismiss={() => setIsPickerOpen(false)}
                onConfirm={selection => {
                    setIsPickerOpen(false)
                    onChange(selection.date ?? date)
                }}
            />
        </>
    )
}

export default DateRow
