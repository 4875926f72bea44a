import type { FrequencyRange } from '@tonefall/utils/frequency-presets'
import { parseNumber } from '@tonefall/utils/parse-number'
import dayjs, { type ConfigType } from 'dayjs'
import durationPlugin from 'dayjs/plugin/duration'
import type { TFunction } from 'i18next'

dayjs.extend(durationPlugin)

/** Shown in place of a value that does not exist. */
export const NO_VALUE = '—'

/** A running clock: `0:42`, `12:05` or `1:02:03`. */
export function formatElapsedTime(elapsedSec: number): string {
    const elapsedTime = dayjs.duration(Math.floor(elapsedSec), 'seconds')
    const hours = Math.floor(elapsedTime.asHours())
    return hours > 0
        ? `${hours}:${elapsedTime.format('mm:ss')}`
        : elapsedTime.format('m:ss')
}

export interface Formatters {
    /** `3,082` or `−54.1`; null gives `NO_VALUE`. */
    formatNumber(value: number | null, fractionDigits?: number): string
    /** `+2.5`, `−18` or `0`. */
    formatSignedNumber(value: number, fractionDigits?: number): string
    /** Up to two fraction digits: `440`, `31.5`. */
    formatTrimmedNumber(value: number): string
    /** `fraction` is from 0 to 1. */
    formatPercent(fraction: number): string
    /** `31.5`, `500`, `1k`, `12.5k`. */
    formatFrequencyTick(frequencyHz: number): string
    /** `1–12 kHz`, `80–4,000 Hz`. */
    formatFrequencyRange(range: FrequencyRange): string
    /** `38 s`, `6 min`, `1 h 5 min`. */
    formatDuration(durationSec: number): string
    formatFileSize(sizeBytes: number): string
    formatTime(date: ConfigType): string
    formatTimeWithSeconds(date: ConfigType): string
    /** The time of `end`, after its date if `start` is on another day. */
    formatEndTime(end: ConfigType, start: ConfigType): string
    formatDate(date: ConfigType): string
    /** `Today`, `Yesterday` or the date. */
    formatDay(date: ConfigType): string
    /** NaN when `text` is not a number. */
    parseNumber(text: string): number
}

type NumberFormatters = Pick<
    Formatters,
    | 'formatNumber'
    | 'formatSignedNumber'
    | 'formatTrimmedNumber'
    | 'formatPercent'
    | 'formatFrequencyTick'
    | 'formatFrequencyRange'
    | 'formatFileSize'
    | 'parseNumber'
>

function createNumberFormatters(locale: string): NumberFormatters {
    // Constructing a format crosses into the platform on Hermes, so each is built once.
    const fixedFormats = [0, 1, 2, 3].map(
        digitCount =>
            new Intl.NumberFormat(locale, {
                minimumFractionDigits: digitCount,
                maximumFractionDigits: digitCount,
            }),
    )
    const trimmedFormat = new Intl.NumberFormat(locale, {
        maximumFractionDigits: 2,
    })
    const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' })
    const groupSeparator = trimmedFormat.format(10000).replace(/\d/g, '')

    const formatNumber = (value: number | null, fractionDigits = 0): string => {
        if (value === null) {
            return NO_VALUE
        }
        const roundedValue = Number(value.toFixed(fractionDigits))
        return (
            (roundedValue < 0 ? '−' : '') +
            fixedFormats[fractionDigits].format(Math.abs(roundedValue))
        )
    }
    const formatTrimmedNumber = (value: number): string =>
        trimmedFormat.format(value).replace('-', '−')

    return {
        formatNumber,
        formatTrimmedNumber,
        formatSignedNumber: (value, fractionDigits = 0) =>
            (Number(value.toFixed(fractionDigits)) > 0 ? '+' : '') +
            formatNumber(value, fractionDigits),
        formatPercent: fraction => percentFormat.format(fraction),
        formatFrequencyTick: frequencyHz =>
            frequencyHz < 1000
                ? formatTrimmedNumber(frequencyHz)
                : `${formatTrimmedNumber(frequencyHz / 1000)}k`,
        formatFrequencyRange: ({ minHz, maxHz }) =>
            minHz < 1000
                ? `${formatNumber(minHz)}–${formatNumber(maxHz)} Hz`
                : `${formatTrimmedNumber(minHz / 1000)}–${formatTrimmedNumber(maxHz / 1000)} kHz`,
        formatFileSize: sizeBytes =>
            sizeBytes < 1e6
                ? `${formatNumber(sizeBytes / 1e3)} kB`
                : `${formatNumber(sizeBytes / 1e6, 1)} MB`,
        parseNumber: text => parseNumber(text, groupSeparator),
    }
}

export function createFormatters(
    t: TFunction,
    locale: string,
    uses24HourClock: boolean,
): Formatters {
    const createDateFormatter = (
        options: Intl.DateTimeFormatOptions,
    ): ((date: ConfigType) => string) => {
        const format = new Intl.DateTimeFormat(locale, options)
        return date => format.format(dayjs(date).toDate())
    }
    const timeOptions: Intl.DateTimeFormatOptions = uses24HourClock
        ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
        : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' }
    const formatTime = createDateFormatter(timeOptions)
    const formatDate = createDateFormatter({
        year: 'numeric',
        month: 'short',
        day: 'numeric',
    })

    return {
        ...createNumberFormatters(locale),
        formatDate,
        formatTime,
        formatEndTime: (end, start) =>
            dayjs(end).isSame(start, 'day')
                ? formatTime(end)
                : `${formatDate(end)}, ${formatTime(end)}`,
        formatTimeWithSeconds: createDateFormatter({
            ...timeOptions,
            second: '2-digit',
        }),
        formatDay: date => {
            if (dayjs().isSame(date, 'day')) {
                return t('common.today')
            }
            return dayjs().subtract(1, 'day').isSame(date, 'day')
                ? t('common.yesterday')
                : formatDate(date)
        },
        formatDuration: durationSec => {
            const seconds = Math.round(durationSec)
            const minutes = Math.round(durationSec / 60)
            if (seconds < 60) {
                return t('common.duration.seconds', { seconds })
            }
            return minutes < 60
                ? t('common.duration.minutes', { minutes })
                : t('common.duration.hours', {
                      hours: Math.floor(minutes / 60),
                      minutes: minutes % 60,
                  })
        },
    }
}
