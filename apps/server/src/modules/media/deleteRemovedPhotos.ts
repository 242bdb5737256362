import {
    REMOVED_PHOTO_RETENTION_DAYS,
    type IsoTimestamp,
} from '@tapcrib/domain'
import { subHours } from 'date-fns/subHours'
import { and, eq, gt, isNotNull, notExists, sql } from 'drizzle-orm'
import type { Dependencies } from '../../app'
import type { Database } from '../../db/database'
import { runUnrestrictedTransaction } from '../../db/rowSecurity'
import {
    actions,
    events,
    items,
    maintenanceReports,
    media,
} from '../../db/schema'
import { deletePhotoFiles, type PhotoId } from './photoFiles'
import { matchConflictsWithPhoto } from './service'

/**
 * Deletes the files of photos that an edit removed. A photo that was never attached stays,
 * because an offline phone can send the action that lists it at any time.
 */
export async function deleteRemovedPhotos({
    config,
    pool,
    clock,
}: Dependencies): Promise<void> {
    const cutoff = subHours(clock.getNow(), REMOVED_PHOTO_RETENTION_DAYS * 24)
    // The row locks delay another upload of the same key until the files are deleted.
    await runUnrestrictedTransaction(pool, async (db) => {
        for (const photoId of await expirePhotos(db, cutoff.toISOString())) {
            await deletePhotoFiles(config, photoId)
        }
    })
}

/** Clears `uploadedAt` of each photo that nothing lists any more, unless its item was edited after `cutoff`. */
function expirePhotos(db: Database, cutoff: IsoTimestamp): Promise<PhotoId[]> {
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
        .from(items)
        .where(
            and(
                eq(items.orgId, media.orgId),
                eq(items.id, media.recordId),
                isNotNull(media.uploadedAt),
                sql`${media.key} <> all(${items.photoKeys})`,
                notExists(recentEdits),
                notExists(reports),
                notExists(conflicts),
            ),
        )
        .returning({ orgId: media.orgId, key: media.key })
}
