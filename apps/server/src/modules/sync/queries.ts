import { canReadItem, hasPermission } from '@tapcrib/domain'
import {
    and,
    desc,
    eq,
    exists,
    gt,
    inArray,
    isNull,
    or,
    sql,
    type SQL,
} from 'drizzle-orm'
import type { MemberContext } from '../../context'
import { defineStatement, getOnlyRow, type Database } from '../../db/database'
import { runWithOrganisationVisibility } from '../../db/rowSecurity'
import { events, items, revisions } from '../../db/schema'
import type { SyncCursor } from './cursor'

/** A summary of the organisation's events after a cursor. */
interface EventSummary {
    latestEvent: SyncCursor['event']
    isCursorEventStored: boolean
    hasOrganisationEvents: boolean
    removedItemIds: string[]
}

const selectRevisionId = defineStatement((db) =>
    db
        .select({ revisionId: revisions.revisionId })
        .from(revisions)
        .prepare('select_revision_id'),
)

const selectEventSummary = defineStatement((db) => {
    const hasEvent = (condition: SQL | undefined): SQL<boolean> =>
        exists(
            db.select({ id: events.id }).from(events).where(condition),
        ).mapWith(Boolean)
    return db
        .select({
            latestEvent: { revision: events.revision, id: events.id },
            isCursorEventStored: hasEvent(eq(events.id, sql.placeholder('id'))),
            hasOrganisationEvents: hasEvent(
                and(
                    isNull(events.itemId),
                    gt(events.revision, sql.placeholder('revision')),
                ),
            ),
        })
        .from(events)
        .orderBy(desc(events.revision), desc(events.ordinal))
        .limit(1)
        .prepare('select_event_summary')
})

export async function getRevisionId(db: Database): Promise<string> {
    return getOnlyRow(await selectRevisionId(db).execute()).revisionId
}

/** Without `cursorEvent`, the summary covers the organisation's whole history and has no removals. */
export function summariseEventsAfter(
    context: MemberContext,
    cursorEvent: SyncCursor['event'] | undefined,
): Promise<EventSummary> {
    return runWithOrganisationVisibility(context.db, async () => ({
        ...getOnlyRow(
            await selectEventSummary(context.db).execute(
                cursorEvent ?? { revision: 0, id: null },
            ),
        ),
        removedItemIds: cursorEvent
            ? await listRemovedItemIds(context, cursorEvent.revision)
            : [],
    }))
}

/** An item leaves a site worker's visibility when it moves from their home site or their assignment closes. */
async function listRemovedItemIds(
    { db, member }: MemberContext,
    afterRevision: number,
): Promise<string[]> {
    if (hasPermission(member, 'readAllItems') || member.homeSiteId === null) {
        return []
    }
    const candidateIds = db
        .select({ itemId: events.itemId })
        .from(events)
        .where(
            and(
                gt(events.revision, afterRevision),
                or(
                    eq(events.fromSiteId, member.homeSiteId),
                    and(
                        eq(events.holderId, member.id),
                        inArray(events.type, ['returned', 'assignment_closed']),
                    ),
                ),
            ),
        )
    const candidates = await db
        .select({
            id: items.id,
            siteId: items.siteId,
            holderId: items.holderId,
        })
        .from(items)
        .where(inArray(items.id, candidateIds))
    return candidates
        .filter((item) => !canReadItem(member, item))
        .map(({ id }) => id)
}
