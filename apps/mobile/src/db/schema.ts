import type {
    Action,
    Item,
    ItemSnapshot,
    ItemStatus,
    MaintenanceReportSummary,
    MaintenanceState,
    RefusalReason,
} from '@tapcrib/domain'
import { sql } from 'drizzle-orm'
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import type { Directory } from '../repositories/ItemRepository'

export type OutboxReason = RefusalReason | 'invalid' | 'membership_ended'

/** The store state that survives a restart. */
export const settings = sqliteTable('settings', {
    key: text('key').primaryKey(),
    value: text('value', { mode: 'json' }).notNull(),
})

/** At most one row, which describes the cached data. */
export const cacheInfo = sqliteTable('cache_info', {
    memberId: text('member_id').primaryKey(),
    /** Null after the server required a reset. The next page then replaces the cache. */
    cursor: text('cursor'),
    directory: text('directory', { mode: 'json' }).$type<Directory>(),
    totalItemCount: integer('total_item_count'),
    /** Null until the first sync completes. */
    syncedAt: text('synced_at'),
})

/** Each item as the server last sent it. */
export const snapshots = sqliteTable(
    'snapshots',
    {
        itemId: text('item_id').primaryKey(),
        /** True if a lookup fetched the item ahead of the pull. */
        isProvisional: integer('is_provisional', { mode: 'boolean' }).notNull(),
        snapshot: text('snapshot', { mode: 'json' })
            .$type<ItemSnapshot>()
            .notNull(),
    },
    (table) => [index('snapshots_provisional').on(table.isProvisional)],
)

/** Each item as displayed. Derived from `snapshots` and `outbox`, for lists and search. */
export const itemRows = sqliteTable(
    'item_rows',
    {
        id: text('id').primaryKey(),
        tagUid: text('tag_uid'),
        siteId: text('site_id').notNull(),
        status: text('status').$type<ItemStatus>().notNull(),
        holderId: text('holder_id'),
        dueAt: text('due_at'),
        missingSince: text('missing_since'),
        category: text('category').notNull(),
        sortKey: text('sort_key').notNull(),
        searchText: text('search_text').notNull(),
        item: text('item', { mode: 'json' }).$type<Item>().notNull(),
    },
    (table) => [
        index('item_rows_tag').on(table.tagUid),
        // The trailing columns let a list or count test its conditions without reading the rows.
        index('item_rows_order').on(
            table.sortKey,
            table.id,
            table.siteId,
            table.status,
            table.dueAt,
            table.missingSince,
            table.tagUid,
            table.holderId,
            table.searchText,
        ),
        index('item_rows_with_photo')
            .on(table.sortKey, table.siteId)
            .where(sql`item ->> '$.photoKeys[0]' is not null`),
        index('item_rows_holder').on(table.holderId, table.dueAt),
        index('item_rows_category').on(table.category, table.sortKey, table.id),
    ],
)

/** Each maintenance report as displayed. Derived like `itemRows`. */
export const reportRows = sqliteTable(
    'report_rows',
    {
        id: text('id').primaryKey(),
        itemId: text('item_id').notNull(),
        siteId: text('site_id').notNull(),
        state: text('state').$type<MaintenanceState>().notNull(),
        createdAt: text('created_at').notNull(),
        report: text('report', { mode: 'json' })
            .$type<MaintenanceReportSummary>()
            .notNull(),
    },
    (table) => [
        index('report_rows_item').on(table.itemId),
        index('report_rows_order').on(table.state, table.createdAt, table.id),
    ],
)

/** The latest responses of reads that only the server can answer. */
export const responses = sqliteTable('responses', {
    key: text('key').primaryKey(),
    loadedAt: text('loaded_at').notNull(),
    body: text('body', { mode: 'json' }).notNull(),
})

/** Queued work is sent only as `memberId`, and is shown to the user with `email`. */
const queueOwnerColumns = {
    memberId: text('member_id').notNull(),
    email: text('email').notNull(),
}

export const outbox = sqliteTable(
    'outbox',
    {
        sequence: integer('sequence').primaryKey({ autoIncrement: true }),
        id: text('id').notNull().unique(),
        ...queueOwnerColumns,
        itemId: text('item_id').notNull(),
        /** Null for a damage report on an item that has left the cache. */
        itemName: text('item_name'),
        /** From `getTargetName`. It is stored because a removed member has no directory. */
        targetName: text('target_name').notNull(),
        action: text('action', { mode: 'json' }).$type<Action>().notNull(),
        /** The phone's time. `action.at` is later if the clock was set back. */
        queuedAt: text('queued_at').notNull(),
        status: text('status', {
            enum: ['waiting', 'applied', 'refused'],
        }).notNull(),
        /** Set with status `applied`. */
        revision: integer('revision'),
        /** Set with status `refused`. */
        reason: text('reason').$type<OutboxReason>(),
        /** For reason `tag_used`, the item that has the tag. */
        taggedItemName: text('tagged_item_name'),
    },
    (table) => [index('outbox_item').on(table.itemId)],
)

export const uploads = sqliteTable('uploads', {
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    photoKey: text('photo_key').notNull().unique(),
    ...queueOwnerColumns,
    itemId: text('item_id').notNull(),
    /** A `failed` upload is retried automatically, a `rejected` one only on request. */
    status: text('status', {
        enum: ['waiting', 'failed', 'rejected', 'uploaded'],
    }).notNull(),
})
