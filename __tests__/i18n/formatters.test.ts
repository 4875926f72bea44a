import { createFormatters, formatElapsedTime } from '@tonefall/i18n/formatters'
import { createI18n } from '@tonefall/i18n/i18n'
import dayjs from 'dayjs'

const { t } = createI18n()
const english = createFormatters(t, 'en-US', false)
const german = createFormatters(t, 'de-DE', true)

test('numbers use the separators of the locale', () => {
    expect(english.formatNumber(3082.54, 1)).toBe('3,082.5')
    expect(german.formatNumber(3082.54, 1)).toBe('3.082,5')
})

test('a typed number is read with the grouping of the locale', () => {
    expect(german.parseNumber('10.000')).toBe(10000)
})

test.each([
    [2.54, '+2.5'],
    [-2.54, '−2.5'],
    [-0.04, '0.0'],
])('the signed form of %d is %s', (value, expectedText) => {
    expect(english.formatSignedNumber(value, 1)).toBe(expectedText)
})

test.each([
    [38.2, '38 s'],
    [59.6, '1 min'],
    [3590, '1 h 0 min'],
    [3900, '1 h 5 min'],
])('a duration of %d s is %s', (durationSec, expectedText) => {
    expect(english.formatDuration(durationSec)).toBe(expectedText)
})

test.each([
    [42.9, '0:42'],
    [725, '12:05'],
    [25 * 3600 + 123, '25:02:03'],
])('an elapsed time of %d s is %s', (elapsedSec, expectedText) => {
    expect(formatElapsedTime(elapsedSec)).toBe(expectedText)
})

test('times follow the clock format of the system', () => {
    const date = new Date(2027, 0, 5, 19, 4)

    expect(german.formatTime(date)).toBe('19:04')
    expect(english.formatTime(date)).toMatch(/^7:04\sPM$/)
})

test('the previous day is named', () => {
    expect(english.formatDay(dayjs().subtract(1, 'day'))).toBe('Yesterday')
})
