import { sql } from 'drizzle-orm'
import { check, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core'
import { createScopedForeignKey, isoTimestamp } from './columns'
import { items } from './items'
import { members, organisationScope } from './organisations'
import { canReadParentItem, createPolicy, currentMemberId } from './policies'

const isOwnKey = sql`member_id = ${currentMemberId}`

/** One row per photo key, created by the upload or by the action that lists the key, whichever is first. */
export const media = pgTable(
    'media',
    {
        ...organisationScope,
        key: uuid().notNull(),
        /** The member who first used the key. */
        memberId: uuid().notNull(),
        /** The item or maintenance report that the key belongs to, even after an edit removes the photo. */
        recordId: uuid(),
        /** The item of that record. */
        itemId: uuid(),
        createdAt: isoTimestamp().notNull(),
        /** Null until the file is stored. */
        uploadedAt: isoTimestamp(),
    },
    (table) => [
        primaryKey({ name: 'media_pkey', columns: [table.orgId, table.key] }),
        index('media_item_idx').on(table.itemId),
        createScopedForeignKey(
            'media_member_fk',
            [table.orgId, table.memberId],
            members,
        ),
        createScopedForeignKey(
            'media_item_fk',
            [table.orgId, table.itemId],
            items,
        ),
        check(
            'media_record_check',
            sql`(record_id is null) = (item_id is null)`,
        ),
        createPolicy(
            'select',
            sql`${isOwnKey} or ${canReadParentItem('media')}`,
        ),
        createPolicy('insert', isOwnKey),
        createPolicy('update', isOwnKey),
    ],
)
