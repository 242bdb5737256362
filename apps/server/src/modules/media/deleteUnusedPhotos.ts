import {
    REMOVED_PHOTO_RETENTION_DAYS,
    SESSION_IDLE_DAYS,
} from '@tapcrib/domain'
import {
    and,
    eq,
    exists,
    gt,
    isNotNull,
    isNull,
    lte,
    notExists,
    sql,
    type SQL,
} from 'drizzle-orm'
import type { Dependencies } from '../../app'
import { addElapsedDays } from '../../clock'
import type { TransactionContext } from '../../context'
import type { Database } from '../../db/database'
import { runUnrestrictedTransaction } from '../../db/rowSecurity'
import {
    actions,
    events,
    items,
    maintenanceReports,
    media,
} from '../../db/schema'
import { matchParentItem } from '../items/selectItemValue'
import { deletePhotoFiles, type PhotoId } from './photoFiles'
import { matchConflictsWithPhoto } from './service'

/**
 * The app uploads a photo only after its queued action has a result. A direct write can follow
 * its upload, but a phone that is offline for this long no longer has the session to send it.
 */
const UNATTACHED_PHOTO_RETENTION_DAYS = SESSION_IDLE_DAYS

/** Deletes the files of photos that an edit removed or that were never attached. */
export async function deleteUnusedPhotos({
    config,
    pool,
    clock,
}: Dependencies): Promise<void> {
    const now = clock.getNow().toISOString()
    // The row locks delay another upload of the same key until the files are deleted.
    await runUnrestrictedTransaction(pool, async (db) => {
        // In a single statement, a photo that is attached concurrently would match as removed.
        const photoIds = [
            ...(await expirePhotos(db, matchRemovedPhotos({ db, now }))),
            ...(await expirePhotos(db, matchUnattachedPhotos({ db, now }))),
        ]
        for (const photoId of photoIds) {
            await deletePhotoFiles(config, photoId)
        }
    })
}

/** Clears `uploadedAt` of the photos that meet `condition`, unless a conflict lists them. */
function expirePhotos(
    db: Database,
    condition: SQL | undefined,
): Promise<PhotoId[]> {
    const conflicts = db
        .select()
        .from(actions)
        .where(
            and(
                eq(actions.orgId, media.orgId),
                matchConflictsWithPhoto(media.key, media.memberId),
            ),
        )
    return db
        .update(media)
        .set({ uploadedAt: null })
        .where(
            and(isNotNull(media.uploadedAt), condition, notExists(conflicts)),
        )
        .returning({ orgId: media.orgId, key: media.key })
}

function matchRemovedPhotos({ db, now }: TransactionContext): SQL | undefined {
    const cutoff = addElapsedDays(now, -REMOVED_PHOTO_RETENTION_DAYS)
    const itemsWithoutPhoto = db
        .select()
        .from(items)
        .where(
            and(
                matchParentItem(media),
                sql`${media.key} <> all(${items.photoKeys})`,
            ),
        )
    const recentEdits = db
        .select()
        .from(events)
        .where(
            and(
                eq(events.orgId, media.orgId),
                eq(events.itemId, media.itemId),
                eq(events.type, 'edited'),
                gt(events.receivedAt, cutoff),
            ),
        )
    const reports = db
        .select()
        .from(maintenanceReports)
        .where(
            and(
                eq(maintenanceReports.orgId, media.orgId),
                eq(maintenanceReports.id, media.recordId),
            ),
        )
    return and(
        exists(itemsWithoutPhoto),
        notExists(recentEdits),
        notExists(reports),
    )
}

function matchUnattachedPhotos({ now }: TransactionContext): SQL | undefined {
    const cutoff = addElapsedDays(now, -UNATTACHED_PHOTO_RETENTION_DAYS)
    return and(isNull(media.recordId), lte(media.uploadedAt, cutoff))
}
