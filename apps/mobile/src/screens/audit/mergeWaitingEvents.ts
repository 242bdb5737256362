import {
    isSearchMatch,
    toLocalEvent,
    type AuditEvent,
    type EventFilter,
    type LocalEvent,
} from '@tapcrib/domain'
import type { MemberContextValue } from '../../context/MemberContext'
import type { PendingEvent } from '../../repositories/ItemRepository'

/** Puts the events that wait in the outbox and match `filter` before the server's events. */
export function mergeWaitingEvents(
    waitingEvents: PendingEvent[],
    serverEvents: LocalEvent[],
    filter: EventFilter,
    membership: MemberContextValue,
): LocalEvent[] {
    const shownEvents = waitingEvents
        .filter(
            (event) => !serverEvents.some((other) => isSameEvent(event, other)),
        )
        .map((event) => toLocalEvent(event, membership.utcOffsetMinutes))
        .filter((event) => isFilterMatch(event, filter, membership))
    return [...shownEvents, ...serverEvents]
}

/** After a lost response, an action waits although the server has its event under another id. */
function isSameEvent(
    waitingEvent: PendingEvent,
    serverEvent: AuditEvent,
): boolean {
    return (
        serverEvent.itemId === waitingEvent.itemId &&
        serverEvent.type === waitingEvent.type &&
        serverEvent.deviceId === waitingEvent.deviceId &&
        (serverEvent.at === waitingEvent.at ||
            hasClampedTimestamp(waitingEvent, serverEvent))
    )
}

/**
 * The server clamps an `at` in its future to `receivedAt`.
 * A clamped event that the snapshot already includes belongs to an earlier action.
 */
function hasClampedTimestamp(
    waitingEvent: PendingEvent,
    { at, receivedAt }: AuditEvent,
): boolean {
    const { snapshotUpdatedAt } = waitingEvent
    const isInSnapshot =
        snapshotUpdatedAt !== undefined && receivedAt <= snapshotUpdatedAt
    return at === receivedAt && at < waitingEvent.at && !isInSnapshot
}

function isFilterMatch(
    event: LocalEvent,
    filter: EventFilter,
    { getMemberName }: MemberContextValue,
): boolean {
    const date = event.localDate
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
