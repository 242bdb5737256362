import type { Item } from './records/item'
import type { Member, Role } from './records/organisation'

const OWNERS = ['owner'] as const
const ADMINS_AND_ABOVE = [...OWNERS, 'admin'] as const
const OFFICE_AND_ABOVE = [...ADMINS_AND_ABOVE, 'office'] as const

/** The permission table. The app, the API and the database policies all read it. */
export const ROLES_BY_PERMISSION = {
    readAllItems: OFFICE_AND_ABOVE,
    readMemberEmails: OFFICE_AND_ABOVE,
    actForAnyHolder: OFFICE_AND_ABOVE,
    assignItems: OFFICE_AND_ABOVE,
    editItems: OFFICE_AND_ABOVE,
    runReports: OFFICE_AND_ABOVE,
    runStocktake: OFFICE_AND_ABOVE,
    createItems: ADMINS_AND_ABOVE,
    moveItems: ADMINS_AND_ABOVE,
    retireItems: ADMINS_AND_ABOVE,
    manageTags: ADMINS_AND_ABOVE,
    closeMaintenanceReports: ADMINS_AND_ABOVE,
    reviewConflicts: ADMINS_AND_ABOVE,
    readOrganisationEvents: ADMINS_AND_ABOVE,
    manageSites: ADMINS_AND_ABOVE,
    manageMembers: ADMINS_AND_ABOVE,
    manageOwners: OWNERS,
    changeRoles: OWNERS,
    removeMembers: OWNERS,
    manageOrganisation: OWNERS,
} satisfies Record<string, readonly Role[]>

export type Permission = keyof typeof ROLES_BY_PERMISSION

/** The fields of a member that decide access. */
export type Actor = Pick<Member, 'id' | 'orgId' | 'role' | 'homeSiteId'>

export function hasPermission(
    actor: Pick<Actor, 'role'>,
    permission: Permission,
): boolean {
    const roles: readonly Role[] = ROLES_BY_PERMISSION[permission]
    return roles.includes(actor.role)
}

export function canReadItem(
    actor: Actor,
    item: Pick<Item, 'siteId' | 'holderId'>,
): boolean {
    return (
        hasPermission(actor, 'readAllItems') ||
        item.siteId === actor.homeSiteId ||
        item.holderId === actor.id
    )
}

/** Returns true if `actor` may return `item` or mark it as missing. */
export function canActForHolder(
    actor: Actor,
    item: Pick<Item, 'holderId'>,
): boolean {
    return hasPermission(actor, 'actForAnyHolder') || item.holderId === actor.id
}

/** A return can end a site worker's read access, and the damage report follows the return. */
export function canOpenMaintenanceReport(actor: Actor, item: Item): boolean {
    return canReadItem(actor, item) || item.lastReturnedBy === actor.id
}

/** Returns true if `actor` may manage invites and home sites of members with `role`. */
export function canManageRole(actor: Pick<Actor, 'role'>, role: Role): boolean {
    return hasPermission(
        actor,
        role === 'owner' ? 'manageOwners' : 'manageMembers',
    )
}

/** Returns true if demoting or removing `member` would leave no active owner. */
export function isLastOwner(
    member: Pick<Member, 'id' | 'role'>,
    members: readonly Pick<Member, 'id' | 'role' | 'active'>[],
): boolean {
    const hasOtherOwner = members.some(
        (other) =>
            other.active && other.role === 'owner' && other.id !== member.id,
    )
    return member.role === 'owner' && !hasOtherOwner
}
