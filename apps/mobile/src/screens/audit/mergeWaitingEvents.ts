import {
    getDateAtOffset,
    isSearchMatch,
    type AuditEvent,
    type EventFilter,
} from '@tapcrib/domain'
import type { MemberContextValue } from '../../context/MemberContext'

/** Puts the events that wait in the outbox and match `filter` before the server's events. */
export function mergeWaitingEvents(
    waitingEvents: AuditEvent[],
    serverEvents: AuditEvent[],
    filter: EventFilter,
    membership: MemberContextValue,
): AuditEvent[] {
    const shownEvents = waitingEvents.filter(
        (event) =>
            isFilterMatch(event, filter, membership) &&
            !serverEvents.some((other) => isSameEvent(event, other)),
    )
    return [...shownEvents, ...serverEvents]
}

/** After a lost response, an action waits although the server has its event under another id. */
function isSameEvent(first: AuditEvent, second: AuditEvent): boolean {
    return (
        first.at === second.at &&
        first.itemId === second.itemId &&
        first.type === second.type &&
        first.deviceId === second.deviceId
    )
}

function isFilterMatch(
    event: AuditEvent,
    filter: EventFilter,
    { utcOffsetMinutes, getMemberName }: MemberContextValue,
): boolean {
    const date = getDateAtOffset(event.at, utcOffsetMinutes)
    const { itemId, type, siteId, memberId } = filter
    const { fromDate = date, toDate = date, search = '' } = filter
    const memberIds = [event.actorId, event.holderId]
    const names = [event.itemName, ...memberIds.map(getMemberName)]
    return (
        (!itemId || event.itemId === itemId) &&
        (!type || event.type === type) &&
        (!siteId || [event.siteId, event.fromSiteId].includes(siteId)) &&
        (!memberId || memberIds.includes(memberId)) &&
        fromDate <= date &&
        date <= toDate &&
        isSearchMatch(names.join(' '), search)
    )
}
