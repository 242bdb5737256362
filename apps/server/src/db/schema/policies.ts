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

/** A reused connection returns an empty string for an unset setting. The subquery runs once per statement. */
function selectSetting(name: string, type: string): SQL {
    return sql.raw(
        `(select nullif(current_setting('${name}', true), '')::${type})`,
    )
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
    return sql`(select ${currentRole} in ${ROLES_BY_PERMISSION[permission]})`
}

export const canAccessAllItems = sql`(${hasRolePermission('readAllItems')} or ${hasOrganisationVisibility})`

/** The subquery is subject to the policy of `items`. */
export function canReadParentItem(tableName: string): SQL {
    const table = sql.identifier(tableName)
    return sql`(${canAccessAllItems} or exists (select from items where items.org_id = ${table}.org_id and items.id = ${table}.item_id))`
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
