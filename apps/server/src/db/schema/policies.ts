import { ROLES_BY_PERMISSION, type Permission } from '@tapcrib/domain'
import { sql, type SQL } from 'drizzle-orm'
import {
    pgPolicy,
    type PgPolicy,
    type PgPolicyConfig,
} from 'drizzle-orm/pg-core'

/** A predefined role that both a superuser and a plain database owner can assume. It owns no table. */
export const RESTRICTED_ROLE = 'pg_database_owner'

/** The transaction-local settings that the policies read. */
export const SETTING_NAMES = {
    orgId: 'tapcrib.org_id',
    memberId: 'tapcrib.member_id',
    role: 'tapcrib.member_role',
    homeSiteId: 'tapcrib.home_site_id',
    organisationVisibility: 'tapcrib.organisation_visibility',
}

/** A reused connection returns an empty string for an unset setting. */
function readSetting(name: string, type: string): SQL {
    return sql.raw(`nullif(current_setting('${name}', true), '')::${type}`)
}

/** A subquery runs once per statement instead of once per row. Each one also costs time to start, so they are not nested. */
function selectSetting(name: string, type: string): SQL {
    return sql`(select ${readSetting(name, type)})`
}

function matchRoles(permission: Permission): SQL {
    return sql`${readSetting(SETTING_NAMES.role, 'text')} in ${ROLES_BY_PERMISSION[permission]}`
}

export const currentOrgId = selectSetting(SETTING_NAMES.orgId, 'uuid')
export const currentMemberId = selectSetting(SETTING_NAMES.memberId, 'uuid')
export const currentRole = selectSetting(SETTING_NAMES.role, 'text')
export const currentHomeSiteId = selectSetting(SETTING_NAMES.homeSiteId, 'uuid')
export const hasOrganisationVisibility = selectSetting(
    SETTING_NAMES.organisationVisibility,
    'boolean',
)

export function hasRolePermission(permission: Permission): SQL {
    return sql`(select ${matchRoles(permission)})`
}

export const canAccessAllItems = sql`(select ${matchRoles('readAllItems')} or ${readSetting(SETTING_NAMES.organisationVisibility, 'boolean')})`

/** Matches the rows of `items` that a member without the permission `readAllItems` can read. */
export function matchSiteWorkerItems(
    homeSiteId: SQL | string | null,
    memberId: SQL | string,
): SQL {
    return sql`(site_id = ${homeSiteId} or holder_id = ${memberId})`
}

/**
 * The subquery is subject to the policy of `items`. `offset 0` keeps it a primary key lookup.
 * Without it, the planner also prepares a scan of all items, and often chooses that.
 */
export function canReadParentItem(tableName: string): SQL {
    const table = sql.identifier(tableName)
    return sql`(${canAccessAllItems} or exists (select from items where items.org_id = ${table}.org_id and items.id = ${table}.item_id offset 0))`
}

/** Allows `command` on the rows of the current organisation that meet `condition`. */
export function createPolicy(
    command: NonNullable<PgPolicyConfig['for']>,
    condition: SQL = sql`true`,
): PgPolicy {
    const expression =
        sql`org_id = ${currentOrgId} and (${condition})`.inlineParams()
    return pgPolicy(`allow_${command}`, {
        for: command,
        [command === 'insert' ? 'withCheck' : 'using']: expression,
    })
}
