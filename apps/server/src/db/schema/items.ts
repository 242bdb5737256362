import {
    ITEM_STATUSES,
    MAINTENANCE_STATES,
    MAINTENANCE_TYPES,
    RETURN_CONDITIONS,
} from '@tapcrib/domain'
import { sql } from 'drizzle-orm'
import {
    bigint,
    boolean,
    check,
    date,
    index,
    integer,
    pgTable,
    primaryKey,
    text,
    uniqueIndex,
    uuid,
} from 'drizzle-orm/pg-core'
import {
    byteOrderedText,
    createEnumCheck,
    createMemberIndex,
    createScopedForeignKey,
    isoTimestamp,
} from './columns'
import { members, organisationScope, sites } from './organisations'
import {
    canAccessAllItems,
    canReadParentItem,
    createPolicy,
    currentHomeSiteId,
    currentMemberId,
    hasRolePermission,
    matchSiteWorkerItems,
} from './policies'

/** The order in which the server inserted rows: by organisation revision, then within that revision. */
export const appliedOrder = {
    revision: bigint({ mode: 'number' }).notNull(),
    ordinal: integer().notNull(),
}

export const items = pgTable(
    'items',
    {
        ...organisationScope,
        id: uuid().notNull(),
        // A scan decodes each row up to the last column that it needs, so those of searches and counts come first.
        siteId: uuid().notNull(),
        holderId: uuid(),
        searchText: text().notNull(),
        status: text({ enum: ITEM_STATUSES }).notNull(),
        category: text().notNull(),
        dueAt: date(),
        missingSince: isoTimestamp(),
        /** Its unique constraint is in the first migration. */
        tagUid: text(),
        name: text().notNull(),
        serial: text(),
        assignmentId: uuid(),
        lastReturnedBy: uuid(),
        photoKeys: uuid().array().notNull(),
        updatedAt: isoTimestamp().notNull(),
        sortKey: byteOrderedText().notNull(),
        /** The organisation revision that last changed the item. */
        revision: bigint({ mode: 'number' }).notNull(),
    },
    (table) => [
        primaryKey({ name: 'items_pkey', columns: [table.orgId, table.id] }),
        index('items_name_idx').on(table.orgId, table.sortKey, table.id),
        index('items_site_idx').on(
            table.orgId,
            table.siteId,
            table.sortKey,
            table.id,
        ),
        index('items_holder_idx')
            .on(table.orgId, table.holderId)
            .where(sql`holder_id is not null`),
        index('items_revision_idx').on(table.orgId, table.revision, table.id),
        createMemberIndex('items_last_returned_by_idx', table.lastReturnedBy),
        createScopedForeignKey(
            'items_site_fk',
            [table.orgId, table.siteId],
            sites,
        ),
        createScopedForeignKey(
            'items_holder_fk',
            [table.orgId, table.holderId],
            members,
        ),
        createScopedForeignKey(
            'items_last_returned_by_fk',
            [table.orgId, table.lastReturnedBy],
            members,
        ),
        createEnumCheck('items_status_check', table.status, ITEM_STATUSES),
        check(
            'items_holder_check',
            sql`(status = 'assigned') = (holder_id is not null)`,
        ),
        check(
            'items_due_at_check',
            sql`(status = 'assigned') = (due_at is not null)`,
        ),
        check(
            'items_assignment_check',
            sql`status <> 'assigned' or assignment_id is not null`,
        ),
        createPolicy(
            'select',
            sql`${canAccessAllItems} or ${matchSiteWorkerItems(currentHomeSiteId, currentMemberId)}`,
        ),
        createPolicy('insert', hasRolePermission('createItems')),
        createPolicy('update', canAccessAllItems),
    ],
)

export const assignments = pgTable(
    'assignments',
    {
        ...organisationScope,
        id: uuid().notNull(),
        itemId: uuid().notNull(),
        holderId: uuid().notNull(),
        assignedBy: uuid().notNull(),
        assignedAt: isoTimestamp().notNull(),
        dueAt: date().notNull(),
        returnedAt: isoTimestamp(),
        returnCondition: text({ enum: RETURN_CONDITIONS }),
    },
    (table) => [
        primaryKey({
            name: 'assignments_pkey',
            columns: [table.orgId, table.id],
        }),
        index('assignments_item_idx').on(table.itemId),
        createMemberIndex('assignments_holder_idx', table.holderId),
        createMemberIndex('assignments_assigned_by_idx', table.assignedBy),
        uniqueIndex('assignments_open_idx')
            .on(table.orgId, table.itemId)
            .where(sql`returned_at is null`),
        createScopedForeignKey(
            'assignments_item_fk',
            [table.orgId, table.itemId],
            items,
        ),
        createScopedForeignKey(
            'assignments_holder_fk',
            [table.orgId, table.holderId],
            members,
        ),
        createScopedForeignKey(
            'assignments_assigned_by_fk',
            [table.orgId, table.assignedBy],
            members,
        ),
        createEnumCheck(
            'assignments_condition_check',
            table.returnCondition,
            RETURN_CONDITIONS,
        ),
        check('assignments_returned_at_check', sql`returned_at >= assigned_at`),
        createPolicy('select', canReadParentItem('assignments')),
        createPolicy('insert', canAccessAllItems),
        createPolicy('update', canAccessAllItems),
    ],
)

export const maintenanceReports = pgTable(
    'maintenance_reports',
    {
        ...organisationScope,
        id: uuid().notNull(),
        itemId: uuid().notNull(),
        type: text({ enum: MAINTENANCE_TYPES }).notNull(),
        description: text().notNull(),
        photoKeys: uuid().array().notNull(),
        outOfService: boolean().notNull(),
        state: text({ enum: MAINTENANCE_STATES }).notNull(),
        createdBy: uuid().notNull(),
        createdAt: isoTimestamp().notNull(),
        closedBy: uuid(),
        closedAt: isoTimestamp(),
        closingNote: text(),
        ...appliedOrder,
    },
    (table) => [
        primaryKey({
            name: 'maintenance_reports_pkey',
            columns: [table.orgId, table.id],
        }),
        createMemberIndex(
            'maintenance_reports_created_by_idx',
            table.createdBy,
        ),
        createMemberIndex('maintenance_reports_closed_by_idx', table.closedBy),
        index('maintenance_reports_item_idx').on(table.orgId, table.itemId),
        index('maintenance_reports_state_idx').on(
            table.orgId,
            table.state,
            table.createdAt,
        ),
        index('maintenance_reports_created_at_idx').on(
            table.orgId,
            table.createdAt,
        ),
        createScopedForeignKey(
            'maintenance_reports_item_fk',
            [table.orgId, table.itemId],
            items,
        ),
        createScopedForeignKey(
            'maintenance_reports_created_by_fk',
            [table.orgId, table.createdBy],
            members,
        ),
        createScopedForeignKey(
            'maintenance_reports_closed_by_fk',
            [table.orgId, table.closedBy],
            members,
        ),
        createEnumCheck(
            'maintenance_reports_type_check',
            table.type,
            MAINTENANCE_TYPES,
        ),
        createEnumCheck(
            'maintenance_reports_state_check',
            table.state,
            MAINTENANCE_STATES,
        ),
        check(
            'maintenance_reports_closed_check',
            sql`(state = 'closed') = (closed_by is not null and closed_at is not null)`,
        ),
        createPolicy('select', canReadParentItem('maintenance_reports')),
        createPolicy('insert', canAccessAllItems),
        createPolicy('update', canAccessAllItems),
    ],
)
