import { useFormatters } from '@tonefall/hooks/useFormatters'
import { registerDatePickerTranslations } from '@tonefall/i18n/date-picker'
import React, { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ThemeProvider, useTheme } from 'react-native-paper'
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
    const theme = useTheme()
    const today = new Date()
    // The calendar draws its month label in this colour at 70% opacity.
    const calendarTheme = {
        ...theme,
        colors: { ...theme.colors, onSurfaceVariant: theme.colors.onSurface },
    }

    return (
        <>
            <LinkRow
                title={title}
                value={formatDate(date)}
                onPress={() => setIsPickerOpen(true)}
            />
            <ThemeProvider theme={calendarTheme}>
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
            </ThemeProvider>
        </>
    )
}

export default DateRow
