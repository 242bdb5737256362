import type { IsoTimestamp } from '@tapcrib/domain'
import { addHours } from 'date-fns/addHours'

/** The only source of business time. SQL never calls `now()`. */
export interface Clock {
    getNow: () => Date
}

export const systemClock: Clock = { getNow: () => new Date() }

/** Counts each day as 24 hours. date-fns's `addDays` depends on the time zone of the process. */
export function addElapsedDays(
    timestamp: IsoTimestamp,
    dayCount: number,
): IsoTimestamp {
    return addHours(timestamp, dayCount * 24).toISOString()
}
