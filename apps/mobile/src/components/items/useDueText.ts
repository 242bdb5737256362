import { countDaysBetween, type IsoDate } from '@tapcrib/domain'
import { useTranslation } from 'react-i18next'
import { useMembership } from '../../context/MemberContext'
import { useDateFormat } from '../../i18n/useDateFormat'

/** Returns a function that words a due date as "2 days late", "due tomorrow" or "due 15 Jan". */
export function useDueText(): (dueAt: IsoDate) => string {
    const { t } = useTranslation()
    const { today } = useMembership()
    const { formatDate } = useDateFormat()

    return (dueAt) => {
        const dayCount = countDaysBetween(today, dueAt)
        if (dayCount < 0) {
            return t('items.due.late', { count: -dayCount })
        }
        const relativeTexts = [t('items.due.today'), t('items.due.tomorrow')]
        return (
            relativeTexts[dayCount] ??
            t('items.due.date', { date: formatDate(dueAt) })
        )
    }
}
