import {
    memoiseFunction,
    type IsoTimestamp,
    type PushResult,
} from '@tapcrib/domain'
import {
    and,
    desc,
    eq,
    max,
    ne,
    sql,
    type Placeholder,
    type SQL,
} from 'drizzle-orm'
import type { Database } from '../services/services'
import { isAnyOf } from './bulk'
import { outbox } from './schema'

export type OutboxEntry = typeof outbox.$inferSelect

const selectPendingEntries = memoiseFunction((database: Database) =>
    database
        .select()
        .from(outbox)
        .where(
            and(
                isPending(sql.placeholder('memberId')),
                isAnyOf(outbox.itemId, sql.placeholder('itemIds')),
            ),
        )
        .orderBy(outbox.sequence)
        .prepare(),
)

export function insertEntry(
    database: Database,
    entry: Pick<
        OutboxEntry,
        'memberId' | 'email' | 'itemName' | 'targetName' | 'action' | 'queuedAt'
    >,
): void {
    const { id, itemId } = entry.action
    database
        .insert(outbox)
        .values({ ...entry, id, itemId, status: 'waiting' })
        .run()
}

/** Returns the waiting and refused entries of the user with `email`, oldest first. */
export function listUnsentEntries(
    database: Database,
    email: string,
): OutboxEntry[] {
    return database
        .select()
        .from(outbox)
        .where(and(eq(outbox.email, email), ne(outbox.status, 'applied')))
        .orderBy(outbox.sequence)
        .all()
}

/** Returns the entries that are replayed over the snapshots of `itemIds`, oldest first. */
export function listPendingEntries(
    database: Database,
    memberId: string,
    itemIds: string[],
): OutboxEntry[] {
    return selectPendingEntries(database).all({
        memberId,
        itemIds: JSON.stringify(itemIds),
    })
}

export function listWaitingEntries(
    database: Database,
    memberId: string,
    limit: number,
): OutboxEntry[] {
    return database
        .select()
        .from(outbox)
        .where(hasStatus(memberId, 'waiting'))
        .orderBy(outbox.sequence)
        .limit(limit)
        .all()
}

/** Returns one item id for each entry of the user with `email` that has `status`. */
export function listEntryItemIds(
    database: Database,
    email: string,
    status: OutboxEntry['status'],
): string[] {
    return database
        .select({ itemId: outbox.itemId })
        .from(outbox)
        .where(and(eq(outbox.email, email), eq(outbox.status, status)))
        .all()
        .map((row) => row.itemId)
}

/** Includes applied entries, because a cache reset sends them again. */
export function findLastPendingTimestamp(
    database: Database,
    memberId: string,
): IsoTimestamp | undefined {
    return database
        .select({ action: outbox.action })
        .from(outbox)
        .where(isPending(memberId))
        .orderBy(desc(outbox.sequence))
        .limit(1)
        .get()?.action.at
}

/** Returns 0 if no entry is applied. */
export function getLatestAppliedRevision(
    database: Database,
    memberId: string,
): number {
    const row = database
        .select({ revision: max(outbox.revision) })
        .from(outbox)
        .where(hasStatus(memberId, 'applied'))
        .get()
    return row?.revision ?? 0
}

export function savePushResult(
    database: Database,
    entryId: string,
    result: PushResult,
): void {
    database
        .update(outbox)
        .set(toEntryOutcome(result))
        .where(eq(outbox.id, entryId))
        .run()
}

export function deleteAppliedEntries(
    database: Database,
    memberId: string,
): void {
    database.delete(outbox).where(hasStatus(memberId, 'applied')).run()
}

export function requeueAppliedEntries(
    database: Database,
    memberId: string,
): void {
    database
        .update(outbox)
        .set({ status: 'waiting', revision: null })
        .where(hasStatus(memberId, 'applied'))
        .run()
}

/** Closes the queues of the user with `email` under memberships other than `memberId`. */
export function closeFormerMemberEntries(
    database: Database,
    email: string,
    memberId: string | undefined,
): void {
    const isFormer = and(
        eq(outbox.email, email),
        memberId ? ne(outbox.memberId, memberId) : undefined,
    )
    database
        .update(outbox)
        .set({ status: 'refused', reason: 'membership_ended' })
        .where(and(isFormer, eq(outbox.status, 'waiting')))
        .run()
    database
        .delete(outbox)
        .where(and(isFormer, eq(outbox.status, 'applied')))
        .run()
}

export function deleteRefusedEntries(
    database: Database,
    entryIds: string[],
): void {
    database
        .delete(outbox)
        .where(and(eq(outbox.status, 'refused'), isAnyOf(outbox.id, entryIds)))
        .run()
}

export function deleteUserEntries(database: Database, email: string): void {
    database.delete(outbox).where(eq(outbox.email, email)).run()
}

function isPending(memberId: string | Placeholder): SQL | undefined {
    return and(eq(outbox.memberId, memberId), ne(outbox.status, 'refused'))
}

function hasStatus(
    memberId: string,
    status: OutboxEntry['status'],
): SQL | undefined {
    return and(eq(outbox.memberId, memberId), eq(outbox.status, status))
}

function toEntryOutcome(result: PushResult): Partial<OutboxEntry> {
    switch (result.status) {
        case 'applied':
            return { status: 'applied', revision: result.revision }
        case 'invalid':
            return { status: 'refused', reason: 'invalid' }
        case 'conflict':
            return {
                status: 'refused',
                reason: result.reason,
                taggedItemName:
                    result.reason === 'tag_used' ? result.itemName : null,
            }
    }
}
