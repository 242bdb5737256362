import {
    addCalendarDays,
    formatIsoDate,
    isOverdue,
    parseIsoDate,
    type IsoDate,
    type Item,
} from '@tapcrib/domain'
import { setHours } from 'date-fns/setHours'
import type { TFunction } from 'i18next'
import type { ScheduledNotification } from '../../services/launch'
import { joinParts } from '../../utils/joinParts'
import { sortByKey } from '../../utils/sortByKey'

const REMINDER_HOUR = 7
/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60
const MAX_NAMED_ITEM_COUNT = 8

/** Returns one notification for each morning on which one of `heldItems` is due or overdue, and not missing. */
export function buildReminders(
    heldItems: Item[],
    now: Date,
    t: TFunction,
): ScheduledNotification[] {
    const items = sortByKey(
        heldItems.filter(({ missingSince }) => missingSince === null),
        ({ dueAt }) => dueAt ?? '',
    )
    const firstDueAt = items[0]?.dueAt
    if (!firstDueAt) {
        return []
    }
    const today = formatIsoDate(now)
    const firstDate = firstDueAt < today ? today : firstDueAt
    return Array.from({ length: MAX_REMINDER_COUNT }, (_, index) =>
        buildReminder(items, addCalendarDays(firstDate, index), t),
    ).filter(({ date }) => date > now)
}

function buildReminder(
    items: Item[],
    date: IsoDate,
    t: TFunction,
): ScheduledNotification {
    const overdueItems = items.filter((item) => isOverdue(item, date))
    const dueItems = items.filter(({ dueAt }) => dueAt === date)

    return {
        title: joinParts([
            overdueItems.length > 0 &&
                t('reminders.overdue', { count: overdueItems.length }),
            dueItems.length > 0 &&
                t('reminders.dueToday', { count: dueItems.length }),
        ]),
        body: [...overdueItems, ...dueItems]
            .slice(0, MAX_NAMED_ITEM_COUNT)
            .map(({ name }) => name)
            .join(', '),
        date: setHours(parseIsoDate(date), REMINDER_HOUR),
        href: '/my-tools',
    }
}
