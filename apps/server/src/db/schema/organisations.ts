import { ROLES } from '@tapcrib/domain'
import { sql } from 'drizzle-orm'
import {
    bigint,
    boolean,
    check,
    pgPolicy,
    pgTable,
    primaryKey,
    text,
    unique,
    uniqueIndex,
    uuid,
} from 'drizzle-orm/pg-core'
import { users } from './accounts'
import {
    createEnumCheck,
    createScopedForeignKey,
    isoTimestamp,
} from './columns'
import {
    createPolicy,
    currentHomeSiteId,
    currentMemberId,
    currentOrgId,
    currentRole,
    hasOrganisationVisibility,
    hasRolePermission,
} from './policies'

export const organisations = pgTable(
    'organisations',
    {
        id: uuid().primaryKey(),
        name: text().notNull(),
        /** Its foreign key is in the first migration. */
        ownerId: uuid().notNull(),
        timeZone: text().notNull(),
        createdAt: isoTimestamp().notNull(),
    },
    () => [
        pgPolicy('allow_select', {
            for: 'select',
            using: sql`id = ${currentOrgId}`,
        }),
        pgPolicy('allow_update', {
            for: 'update',
            using: sql`id = ${currentOrgId} and ${hasRolePermission('manageOrganisation')}`.inlineParams(),
        }),
    ],
)

/** Spread into every table whose rows belong to an organisation. */
export const organisationScope = {
    orgId: uuid()
        .notNull()
        .references(() => organisations.id, { onDelete: 'cascade' }),
}

export const revisions = pgTable(
    'revisions',
    {
        ...organisationScope,
        revision: bigint({ mode: 'number' }).notNull(),
        /** Changes with `revision`, but does not repeat after a backup is restored. */
        revisionId: uuid().notNull().defaultRandom(),
    },
    (table) => [
        primaryKey({ name: 'revisions_pkey', columns: [table.orgId] }),
        createPolicy('all'),
    ],
)

export const sites = pgTable(
    'sites',
    {
        ...organisationScope,
        id: uuid().notNull(),
        name: text().notNull(),
        /** `name` in lower case. SQL's `lower` would depend on the locale of the database. */
        nameKey: text().notNull(),
        archived: boolean().notNull(),
    },
    (table) => [
        primaryKey({ name: 'sites_pkey', columns: [table.orgId, table.id] }),
        unique('sites_name_unique').on(table.orgId, table.nameKey),
        createPolicy('select'),
        createPolicy('insert', hasRolePermission('manageSites')),
        createPolicy('update', hasRolePermission('manageSites')),
    ],
)

const canManageRowRole = sql`(${hasRolePermission('manageOwners')} or (${hasRolePermission('manageMembers')} and role <> 'owner'))`
const isOwnRowWithSameAccess = sql`(id = ${currentMemberId} and role = ${currentRole} and home_site_id is not distinct from ${currentHomeSiteId})`
const hasRequiredHomeSite = sql`role <> 'site' or home_site_id is not null`

export const members = pgTable(
    'members',
    {
        ...organisationScope,
        id: uuid().notNull(),
        userId: uuid().references(() => users.id),
        displayName: text().notNull(),
        email: text(),
        role: text({ enum: ROLES }).notNull(),
        homeSiteId: uuid(),
        active: boolean().notNull(),
    },
    (table) => [
        primaryKey({ name: 'members_pkey', columns: [table.orgId, table.id] }),
        unique('members_user_unique').on(table.userId, table.orgId),
        uniqueIndex('members_active_user_idx')
            .on(table.userId)
            .where(sql`active`),
        createScopedForeignKey(
            'members_home_site_fk',
            [table.orgId, table.homeSiteId],
            sites,
        ),
        createEnumCheck('members_role_check', table.role, ROLES),
        check('members_home_site_check', hasRequiredHomeSite),
        createPolicy('select'),
        createPolicy(
            'update',
            sql`${canManageRowRole} or ${isOwnRowWithSameAccess}`,
        ),
    ],
)

export const invites = pgTable(
    'invites',
    {
        ...organisationScope,
        id: uuid().notNull(),
        code: text().notNull().unique(),
        role: text({ enum: ROLES }).notNull(),
        homeSiteId: uuid(),
        createdBy: uuid().notNull(),
        expiresAt: isoTimestamp().notNull(),
        usedBy: uuid(),
    },
    (table) => [
        primaryKey({ name: 'invites_pkey', columns: [table.orgId, table.id] }),
        createScopedForeignKey(
            'invites_home_site_fk',
            [table.orgId, table.homeSiteId],
            sites,
        ),
        createScopedForeignKey(
            'invites_created_by_fk',
            [table.orgId, table.createdBy],
            members,
        ),
        createScopedForeignKey(
            'invites_used_by_fk',
            [table.orgId, table.usedBy],
            members,
        ),
        createEnumCheck('invites_role_check', table.role, ROLES),
        check('invites_home_site_check', hasRequiredHomeSite),
        createPolicy(
            'all',
            sql`${canManageRowRole} or (${hasRolePermission('manageSites')} and ${hasOrganisationVisibility})`,
        ),
    ],
)
