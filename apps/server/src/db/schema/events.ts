import {
    EVENT_TYPES,
    MAINTENANCE_TYPES,
    RETURN_CONDITIONS,
    type EventDetails,
    type FieldChange,
} from '@tapcrib/domain'
import { sql } from 'drizzle-orm'
import {
    check,
    date,
    index,
    jsonb,
    pgTable,
    text,
    uniqueIndex,
    uuid,
} from 'drizzle-orm/pg-core'
import {
    createEnumCheck,
    createScopedForeignKey,
    isoTimestamp,
} from './columns'
import { appliedOrder, items } from './items'
import { members, organisationScope, sites } from './organisations'
import {
    canAccessAllItems,
    canReadParentItem,
    createPolicy,
    currentMemberId,
    hasOrganisationVisibility,
    hasRolePermission,
} from './policies'

/** Insert-only, through the privileges and the trigger in the first migration. */
export const events = pgTable(
    'events',
    {
        ...organisationScope,
        id: uuid().primaryKey(),
        type: text({ enum: EVENT_TYPES }).notNull(),
        itemId: uuid(),
        siteId: uuid(),
        actorId: uuid().notNull(),
        at: isoTimestamp().notNull(),
        receivedAt: isoTimestamp().notNull(),
        deviceId: text().notNull(),
        fromSiteId: uuid(),
        toSiteId: uuid(),
        holderId: uuid(),
        note: text(),
        dueAt: date(),
        condition: text({ enum: RETURN_CONDITIONS }),
        reportId: uuid(),
        reportType: text({ enum: MAINTENANCE_TYPES }),
        cause: text().$type<EventDetails['cause']>(),
        changes: jsonb().$type<FieldChange[]>(),
        ...appliedOrder,
    },
    (table) => [
        uniqueIndex('events_applied_order_idx').on(
            table.orgId,
            table.revision,
            table.ordinal,
        ),
        // The trailing ids here and in events_type_idx let a report count rows from the index alone. The policy reads item_id.
        index('events_at_idx').on(
            table.orgId,
            table.at,
            table.revision,
            table.ordinal,
            table.itemId,
            table.siteId,
            table.fromSiteId,
        ),
        // PostgreSQL intersects two indexes only if their scans share no condition, so this one omits org_id.
        index('events_item_idx').on(
            table.itemId,
            table.revision,
            table.ordinal,
            table.at,
        ),
        index('events_type_idx').on(
            table.orgId,
            table.type,
            table.at,
            table.itemId,
        ),
        index('events_site_idx').on(table.orgId, table.siteId, table.at),
        index('events_from_site_idx')
            .on(table.orgId, table.fromSiteId, table.at, table.itemId)
            .where(sql`from_site_id is not null`),
        index('events_actor_idx').on(table.orgId, table.actorId, table.at),
        index('events_holder_idx')
            .on(table.orgId, table.holderId, table.at)
            .where(sql`holder_id is not null`),
        createScopedForeignKey(
            'events_item_fk',
            [table.orgId, table.itemId],
            items,
        ),
        createScopedForeignKey(
            'events_site_fk',
            [table.orgId, table.siteId],
            sites,
        ),
        createScopedForeignKey(
            'events_from_site_fk',
            [table.orgId, table.fromSiteId],
            sites,
        ),
        createScopedForeignKey(
            'events_actor_fk',
            [table.orgId, table.actorId],
            members,
        ),
        createScopedForeignKey(
            'events_holder_fk',
            [table.orgId, table.holderId],
            members,
        ),
        createEnumCheck('events_type_check', table.type, EVENT_TYPES),
        check('events_to_site_check', sql`to_site_id = site_id`),
        check('events_at_check', sql`at <= received_at`),
        createPolicy(
            'select',
            sql`case when item_id is null then ${hasRolePermission('readOrganisationEvents')} or ${hasOrganisationVisibility} else ${canReadParentItem('events')} end`,
        ),
        createPolicy(
            'insert',
            sql`actor_id = ${currentMemberId} and (item_id is null or ${canAccessAllItems})`,
        ),
    ],
)
