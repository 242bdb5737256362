import {
    addCalendarDays,
    countRangeDays,
    formatIsoDate,
    parseIsoDate,
    type BucketUnit,
    type DateRange,
    type IsoDate,
} from '@tapcrib/domain'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'
import { startOfMonth } from 'date-fns/startOfMonth'

const MAX_DAILY_DAY_COUNT = 31
const MAX_WEEKLY_DAY_COUNT = 182
const MAX_PERIOD_COUNT = 120

export function getBucketUnit(range: DateRange): BucketUnit {
    const dayCount = countRangeDays(range)
    if (dayCount <= MAX_DAILY_DAY_COUNT) {
        return 'day'
    }
    return dayCount <= MAX_WEEKLY_DAY_COUNT ? 'week' : 'month'
}

/**
 * Splits `range` at the start of each `unit`, oldest first.
 * At `MAX_PERIOD_COUNT`, the first period extends back to `range.fromDate`.
 */
export function listPeriods(range: DateRange, unit: BucketUnit): DateRange[] {
    const periods: DateRange[] = []
    let toDate = range.toDate
    let fromDate = getUnitStart(toDate, unit)
    while (fromDate > range.fromDate && periods.length < MAX_PERIOD_COUNT - 1) {
        periods.unshift({ fromDate, toDate })
        toDate = addCalendarDays(fromDate, -1)
        fromDate = getUnitStart(toDate, unit)
    }
    return [{ fromDate: range.fromDate, toDate }, ...periods]
}

function getUnitStart(date: IsoDate, unit: BucketUnit): IsoDate {
    switch (unit) {
        case 'day':
            return date
        case 'week':
            return formatIsoDate(startOfISOWeek(parseIsoDate(date)))
        case 'month':
            return formatIsoDate(startOfMonth(parseIsoDate(date)))
    }
}
