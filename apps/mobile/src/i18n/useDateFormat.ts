import {
    countDaysBetween,
    formatIsoDate,
    parseIsoDate,
    type IsoDate,
    type IsoTimestamp,
} from '@tapcrib/domain'
import { format } from 'date-fns/format'
import { de } from 'date-fns/locale/de'
import { enGB } from 'date-fns/locale/en-GB'
import { useTranslation } from 'react-i18next'
import { useServices } from '../context/ServicesContext'
import { useLanguage } from './useLanguage'

const LOCALES = { en: enGB, de }

/** `short` is "9 Jan", `weekday` is "Sat, 9 Jan" and `long` is "Saturday, 9 January". */
type DateStyle = 'short' | 'weekday' | 'long'

export interface DateFormat {
    /** Formats `date` with a date-fns `pattern` in the current language. */
    formatPattern: (date: Date, pattern: string) => string
    formatDate: (date: IsoDate, style?: DateStyle) => string
    formatTimeOfDay: (timestamp: IsoTimestamp) => string
    formatDateTime: (timestamp: IsoTimestamp) => string
}

/** A date further than this from today is ambiguous without its year. */
const YEARLESS_DAY_COUNT = 180

/** Timestamps are shown in the phone's time zone. */
export function useDateFormat(): DateFormat {
    const { t } = useTranslation()
    const { clock } = useServices()
    const locale = LOCALES[useLanguage()]

    function countDaysSince(date: IsoDate): number {
        return countDaysBetween(date, formatIsoDate(clock.getNow()))
    }

    function formatPattern(date: Date, pattern: string): string {
        return format(date, pattern, { locale })
    }

    function formatDate(date: IsoDate, style: DateStyle = 'short'): string {
        const pattern = t(`common.datePatterns.${style}`)
        const isYearNeeded = Math.abs(countDaysSince(date)) > YEARLESS_DAY_COUNT
        return formatPattern(
            parseIsoDate(date),
            isYearNeeded ? `${pattern} yyyy` : pattern,
        )
    }

    function formatTimeOfDay(timestamp: IsoTimestamp): string {
        return formatPattern(new Date(timestamp), 'HH:mm')
    }

    function formatDateTime(timestamp: IsoTimestamp): string {
        return `${formatDate(formatIsoDate(new Date(timestamp)))}, ${formatTimeOfDay(timestamp)}`
    }

    return {
        formatPattern,
        formatDate,
        formatTimeOfDay,
        formatDateTime,
    }
}
