import { hasPermission } from '@tapcrib/domain'
import { and, eq, isNotNull, sql, type Column, type SQL } from 'drizzle-orm'
import type { MemberContext } from '../../context'
import { defineStatement } from '../../db/database'
import { actions, items, maintenanceReports, media } from '../../db/schema'
import { ConflictError, NotFoundError } from '../../http/errors'
import type { PhotoId, PublishPhoto } from './photoFiles'

const selectUploadedPhoto = defineStatement((db) =>
    db
        .select({
            uploaderId: media.memberId,
            isListed: sql<
                boolean | null
            >`${media.key} = any(array_cat(${items.photoKeys}, ${maintenanceReports.photoKeys}))`,
        })
        .from(media)
        .leftJoin(items, eq(items.id, media.recordId))
        .leftJoin(maintenanceReports, eq(maintenanceReports.id, media.recordId))
        .where(
            and(
                eq(media.key, sql.placeholder('key')),
                isNotNull(media.uploadedAt),
            ),
        )
        .prepare('select_uploaded_photo'),
)

/** Claims `key` for the member, and publishes the photo unless the key already has one. */
export async function savePhoto(
    { db, now, member }: MemberContext,
    key: string,
    publishPhoto: PublishPhoto,
): Promise<void> {
    const photoId = { orgId: member.orgId, key }
    const isOwnKey = and(eq(media.key, key), eq(media.memberId, member.id))
    await db
        .insert(media)
        .values({ ...photoId, memberId: member.id, createdAt: now })
        .onConflictDoNothing()
    // The row lock orders this upload with a repeat of it, and with deleting the organisation.
    const [claim] = await db
        .select({ uploadedAt: media.uploadedAt })
        .from(media)
        .where(isOwnKey)
        .for('update')
    if (!claim) {
        throw new ConflictError(
            'photo_used',
            `The key ${key} belongs to another member`,
        )
    }
    if (claim.uploadedAt === null) {
        await db.update(media).set({ uploadedAt: now }).where(isOwnKey)
        await publishPhoto(photoId)
    }
}

/** A photo is readable by its uploader, and by members who can read a record that lists it. */
export async function getReadablePhotoId(
    context: MemberContext,
    key: string,
): Promise<PhotoId> {
    const { db, member } = context
    // The policies hide the records that the member cannot read.
    const [photo] = await selectUploadedPhoto(db).execute({ key })
    const isReadable =
        photo &&
        (photo.uploaderId === member.id ||
            photo.isListed === true ||
            (await isListedInConflict(context, key, photo.uploaderId)))
    if (!isReadable) {
        throw new NotFoundError('photo')
    }
    return { orgId: member.orgId, key }
}

async function isListedInConflict(
    { db, member }: MemberContext,
    key: string,
    uploaderId: string,
): Promise<boolean> {
    if (!hasPermission(member, 'reviewConflicts')) {
        return false
    }
    return (
        (await db.$count(actions, matchConflictsWithPhoto(key, uploaderId))) > 0
    )
}

/** Matches the refused actions of `uploaderId` that list `key`. */
export function matchConflictsWithPhoto(
    key: string | Column,
    uploaderId: string | Column,
): SQL | undefined {
    const payload = sql`${actions.action} -> 'payload'`
    return and(
        isNotNull(actions.refusalReason),
        eq(actions.actorId, uploaderId),
        sql`coalesce(${payload} -> 'photoKeys', ${payload} -> 'addedPhotoKeys') ? ${key}::text`,
    )
}
