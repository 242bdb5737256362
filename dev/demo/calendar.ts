import { tz } from '@date-fns/tz'
import { formatIsoDate, parseIsoDate, type IsoDate } from '@tapcrib/domain'
import { addBusinessDays } from 'date-fns/addBusinessDays'
import { addMinutes } from 'date-fns/addMinutes'
import { isWeekend } from 'date-fns/isWeekend'
import { nextMonday } from 'date-fns/nextMonday'
import { parseISO } from 'date-fns/parseISO'

/** An offset in working days. 0 is today, or next Monday at a weekend, so a negative one is always in the past. */
export type WorkingDay = number

export const FIRST_DAY: WorkingDay = -44

export interface Calendar {
    today: IsoDate
    getDate: (day: WorkingDay) => IsoDate
    /** `time` is `HH:mm` in the time zone of the organisation. */
    getInstant: (day: WorkingDay, time: string, delayMinutes?: number) => Date
}

export function createCalendar(now: Date, timeZone: string): Calendar {
    const inTimeZone = tz(timeZone)
    const today = formatIsoDate(inTimeZone(now))
    const noon = parseIsoDate(today)
    const dayZero = isWeekend(noon) ? nextMonday(noon) : noon

    function getDate(day: WorkingDay): IsoDate {
        return formatIsoDate(addBusinessDays(dayZero, day))
    }

    return {
        today,
        getDate,
        getInstant: (day, time, delayMinutes = 0) => {
            const start = parseISO(`${getDate(day)}T${time}`, {
                in: inTimeZone,
            })
            return addMinutes(start.getTime(), delayMinutes)
        },
    }
}
