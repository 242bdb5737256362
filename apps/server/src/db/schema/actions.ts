import { REFUSAL_REASONS, type Action } from '@tapcrib/domain'
import { sql } from 'drizzle-orm'
import {
    index,
    jsonb,
    pgTable,
    primaryKey,
    text,
    uuid,
} from 'drizzle-orm/pg-core'
import {
    createMemberIndex,
    createScopedForeignKey,
    isoTimestamp,
} from './columns'
import { appliedOrder } from './items'
import { members, organisationScope } from './organisations'
import {
    canAccessAllItems,
    createPolicy,
    currentMemberId,
    hasRolePermission,
} from './policies'

/** Each executed action with its outcome. The rows with a `refusalReason` are the conflicts. */
export const actions = pgTable(
    'actions',
    {
        ...organisationScope,
        id: uuid().notNull(),
        /** Has no foreign key, because a refused action can name an item that does not exist. */
        itemId: uuid().notNull(),
        action: jsonb().$type<Action>().notNull(),
        actorId: uuid().notNull(),
        receivedAt: isoTimestamp().notNull(),
        refusalReason: text({ enum: REFUSAL_REASONS }),
        refusalItemName: text(),
        /** The item's latest event when the action was refused. */
        recordedEventId: uuid(),
        reviewedBy: uuid(),
        reviewedAt: isoTimestamp(),
        ...appliedOrder,
    },
    (table) => [
        primaryKey({ name: 'actions_pkey', columns: [table.orgId, table.id] }),
        index('actions_conflict_idx')
            .on(table.orgId, table.revision, table.ordinal)
            .where(sql`refusal_reason is not null`),
        index('actions_open_conflict_idx')
            .on(table.orgId, table.revision, table.ordinal)
            .where(sql`refusal_reason is not null and reviewed_at is null`),
        createMemberIndex('actions_actor_idx', table.actorId),
        createMemberIndex('actions_reviewed_by_idx', table.reviewedBy),
        createScopedForeignKey(
            'actions_actor_fk',
            [table.orgId, table.actorId],
            members,
        ),
        createScopedForeignKey(
            'actions_reviewed_by_fk',
            [table.orgId, table.reviewedBy],
            members,
        ),
        createPolicy('select', canAccessAllItems),
        createPolicy('insert', sql`actor_id = ${currentMemberId}`),
        createPolicy('update', hasRolePermission('reviewConflicts')),
    ],
)
