import {
    and,
    desc,
    eq,
    inArray,
    ne,
    not,
    notExists,
    notInArray,
    sql,
} from 'drizzle-orm'
import type { Database } from '../services/services'
import { isAnyOf } from './bulk'
import { outbox, uploads } from './schema'

export type Upload = typeof uploads.$inferSelect

const IS_UPLOADED = eq(uploads.status, 'uploaded')
const IS_RETRYABLE = inArray(uploads.status, ['waiting', 'failed'])

export function insertUpload(
    database: Database,
    upload: Omit<Upload, 'sequence' | 'status'>,
): void {
    database
        .insert(uploads)
        .values({ ...upload, status: 'waiting' })
        .onConflictDoNothing()
        .run()
}

export function listUnsentUploads(database: Database, email: string): Upload[] {
    return database
        .select()
        .from(uploads)
        .where(and(eq(uploads.email, email), not(IS_UPLOADED)))
        .orderBy(uploads.sequence)
        .all()
}

/**
 * Lists `waiting` oldest first, then `failed` in random order, so that no photo blocks another.
 * Omits the photos of an item with a waiting action, because the server deletes an upload that stays unattached.
 */
export function listRetryableUploads(
    database: Database,
    memberId: string,
): Upload[] {
    const waitingActions = database
        .select()
        .from(outbox)
        .where(
            and(
                eq(outbox.itemId, uploads.itemId),
                eq(outbox.memberId, memberId),
                eq(outbox.status, 'waiting'),
            ),
        )
    return database
        .select()
        .from(uploads)
        .where(
            and(
                eq(uploads.memberId, memberId),
                IS_RETRYABLE,
                notExists(waitingActions),
            ),
        )
        .orderBy(
            desc(uploads.status),
            sql`iif(${uploads.status} = 'failed', random(), ${uploads.sequence})`,
        )
        .all()
}

/** Returns the keys of all photos whose file must stay on disk. */
export function listUploadKeys(database: Database): string[] {
    return database
        .select({ photoKey: uploads.photoKey })
        .from(uploads)
        .all()
        .map((row) => row.photoKey)
}

export function setUploadStatus(
    database: Database,
    photoKey: string,
    status: Upload['status'],
): void {
    database
        .update(uploads)
        .set({ status })
        .where(eq(uploads.photoKey, photoKey))
        .run()
}

export function requeueUploads(
    database: Database,
    memberId: string,
    photoKeys: string[],
): void {
    database
        .update(uploads)
        .set({ status: 'waiting' })
        .where(
            and(
                eq(uploads.memberId, memberId),
                isAnyOf(uploads.photoKey, photoKeys),
                not(IS_UPLOADED),
            ),
        )
        .run()
}

/** Stops what the user with `email` queued under a membership other than `memberId`. */
export function rejectFormerMemberUploads(
    database: Database,
    email: string,
    memberId: string | undefined,
): void {
    database
        .update(uploads)
        .set({ status: 'rejected' })
        .where(
            and(
                eq(uploads.email, email),
                IS_RETRYABLE,
                memberId ? ne(uploads.memberId, memberId) : undefined,
            ),
        )
        .run()
}

export function deleteUploads(database: Database, photoKeys: string[]): void {
    database.delete(uploads).where(isAnyOf(uploads.photoKey, photoKeys)).run()
}

/** Deletes the finished uploads except the newest `keepCount`, and returns their keys. */
export function deleteFinishedUploads(
    database: Database,
    keepCount: number,
): string[] {
    const newestKeys = database
        .select({ photoKey: uploads.photoKey })
        .from(uploads)
        .where(IS_UPLOADED)
        .orderBy(desc(uploads.sequence))
        .limit(keepCount)
    return database
        .delete(uploads)
        .where(and(IS_UPLOADED, notInArray(uploads.photoKey, newestKeys)))
        .returning({ photoKey: uploads.photoKey })
        .all()
        .map((row) => row.photoKey)
}

export function deleteUserUploads(database: Database, email: string): void {
    database.delete(uploads).where(eq(uploads.email, email)).run()
}
