import { parseIsoDate, type DateRange } from '@tapcrib/domain'
import { isSameMonth } from 'date-fns/isSameMonth'
import { useTranslation } from 'react-i18next'
import { useDateFormat } from './useDateFormat'

/** Returns a function that formats a range as "8 Jan", "2 – 8 Jan" or "10 Dec – 8 Jan". */
export function useDateRangeFormat(): (range: DateRange) => string {
    const { t } = useTranslation()
    const { formatDate, formatPattern } = useDateFormat()

    return ({ fromDate, toDate }) => {
        if (fromDate === toDate) {
            return formatDate(toDate)
        }
        const start = parseIsoDate(fromDate)
        const startText = isSameMonth(start, parseIsoDate(toDate))
            ? formatPattern(start, t('reports.dayPattern'))
            : formatDate(fromDate)
        return `${startText} – ${formatDate(toDate)}`
    }
}
