import { tz, tzOffset } from '@date-fns/tz'
import {
    getDateAtOffset,
    type IsoDate,
    type IsoTimestamp,
} from '@tapcrib/domain'
import { endOfDay } from 'date-fns/endOfDay'
import { parseISO } from 'date-fns/parseISO'

export function isIanaTimeZone(name: string): boolean {
    try {
        const { timeZone } = new Intl.DateTimeFormat('en', {
            timeZone: name,
        }).resolvedOptions()
        // Node 22 and later also accept offsets such as +01:00.
        return !/^[+-]/.test(timeZone)
    } catch {
        return false
    }
}

export function getUtcOffsetMinutes(
    timestamp: IsoTimestamp,
    timeZone: string,
): number {
    return tzOffset(timeZone, new Date(timestamp))
}

export function getLocalDate(
    timestamp: IsoTimestamp,
    timeZone: string,
): IsoDate {
    return getDateAtOffset(timestamp, getUtcOffsetMinutes(timestamp, timeZone))
}

export function getStartOfDay(date: IsoDate, timeZone: string): Date {
    return new Date(parseISO(date, { in: tz(timeZone) }))
}

/** Returns the last millisecond of `date`. */
export function getEndOfDay(date: IsoDate, timeZone: string): Date {
    return new Date(
        endOfDay(getStartOfDay(date, timeZone), { in: tz(timeZone) }),
    )
}
