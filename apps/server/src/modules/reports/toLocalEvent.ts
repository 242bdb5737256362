import type { AuditEvent, LocalEvent } from '@tapcrib/domain'
import { addMinutes } from 'date-fns/addMinutes'
import { getUtcOffsetMinutes } from '../../timeZones'

export function toLocalEvent(event: AuditEvent, timeZone: string): LocalEvent {
    const offsetMinutes = getUtcOffsetMinutes(event.at, timeZone)
    const localTimestamp = addMinutes(event.at, offsetMinutes).toISOString()
    return {
        ...event,
        localDate: localTimestamp.slice(0, 10),
        localTime: localTimestamp.slice(11, 16),
    }
}
