import { randomUUID } from 'node:crypto'
import {
    EMPTY_EVENT_DETAILS,
    type AuditEvent,
    type OrganisationEventType,
} from '@tapcrib/domain'
import type { WriteContext } from '../../context'
import { selectInputRows, writeRows } from '../../db/bulk'
import { defineStatement } from '../../db/database'
import { events } from '../../db/schema'

export interface OrganisationEventDraft extends Partial<
    Pick<AuditEvent, 'holderId' | 'siteId' | 'changes'>
> {
    type: OrganisationEventType
}

const insertEvents = defineStatement((db) =>
    db.insert(events).select(selectInputRows(events)).prepare('insert_events'),
)

/** Appends `newEvents` to the audit log, in array order. */
export function recordEvents(
    { db, allocatePosition }: WriteContext,
    newEvents: Omit<AuditEvent, 'itemName' | 'pendingSync'>[],
): Promise<void> {
    const rows = newEvents.map((event): typeof events.$inferSelect => ({
        ...event,
        ...allocatePosition(),
    }))
    return writeRows(insertEvents(db), rows)
}

export function recordOrganisationEvents(
    context: WriteContext,
    drafts: OrganisationEventDraft[],
): Promise<void> {
    const { member, now, deviceId } = context
    return recordEvents(
        context,
        drafts.map((draft) => ({
            id: randomUUID(),
            orgId: member.orgId,
            itemId: null,
            siteId: null,
            actorId: member.id,
            at: now,
            receivedAt: now,
            deviceId,
            ...EMPTY_EVENT_DETAILS,
            ...draft,
        })),
    )
}
