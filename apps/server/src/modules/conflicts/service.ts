import type { Conflict, ConflictPage, ConflictQuery } from '@tapcrib/domain'
import { and, eq, isNotNull, isNull } from 'drizzle-orm'
import type { WriteContext } from '../../context'
import type { Database } from '../../db/database'
import { actions, type events } from '../../db/schema'
import { NotFoundError } from '../../http/errors'
import {
    defineKeyset,
    ordinalField,
    revisionField,
} from '../../http/pagination'
import type { ActionRow } from '../actions/batch'
import { toAuditEvent } from '../events/queries'

interface ConflictRow extends ActionRow {
    item: { name: string } | null
    recordedEvent: typeof events.$inferSelect | null
}

const keyset = defineKeyset('desc', {
    revision: [actions.revision, revisionField],
    ordinal: [actions.ordinal, ordinalField],
})

const conflictRelations = {
    item: { columns: { name: true } },
    recordedEvent: true,
} as const

const isConflict = isNotNull(actions.refusalReason)
const filterByState = {
    open: and(isConflict, isNull(actions.reviewedAt)),
    reviewed: and(isConflict, isNotNull(actions.reviewedAt)),
}

export async function listConflicts(
    db: Database,
    { state, cursor, limit }: ConflictQuery,
): Promise<ConflictPage> {
    const rows = await db.query.actions.findMany({
        where: and(
            state ? filterByState[state] : isConflict,
            keyset.matchAfter(cursor),
        ),
        orderBy: keyset.orderBy,
        limit: limit + 1,
        with: conflictRelations,
    })
    return {
        ...keyset.buildPage(rows, limit, toConflict),
        openCount: await db.$count(actions, filterByState.open),
    }
}

/** A repeated review keeps the first reviewer and timestamp. */
export async function reviewConflict(
    { db, member, now }: WriteContext,
    conflictId: string,
): Promise<Conflict> {
    await db
        .update(actions)
        .set({ reviewedBy: member.id, reviewedAt: now })
        .where(and(eq(actions.id, conflictId), filterByState.open))
    const row = await db.query.actions.findFirst({
        where: and(eq(actions.id, conflictId), isConflict),
        with: conflictRelations,
    })
    if (!row) {
        throw new NotFoundError('conflict')
    }
    return toConflict(row)
}

function toConflict(row: ConflictRow): Conflict {
    if (!row.refusalReason) {
        throw new TypeError(`Action ${row.id} has no refusalReason`)
    }
    const itemName = row.item?.name ?? null
    return {
        id: row.id,
        action: row.action,
        actorId: row.actorId,
        itemId: row.itemId,
        itemName,
        reason: row.refusalReason,
        taggedItemName:
            row.refusalReason === 'tag_used' ? row.refusalItemName : null,
        recordedEvent:
            row.recordedEvent && toAuditEvent(row.recordedEvent, itemName),
        receivedAt: row.receivedAt,
        state: row.reviewedAt ? 'reviewed' : 'open',
        reviewedBy: row.reviewedBy,
        reviewedAt: row.reviewedAt,
    }
}
