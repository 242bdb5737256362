import {
    canManageRole,
    DEFAULT_DISPLAY_NAME,
    hasPermission,
    isLastOwner,
    listFieldChanges,
    ROLES,
    updateMemberSchema,
    type Member,
    type Membership,
} from '@tapcrib/domain'
import {
    createInputError,
    parseOrThrow,
    RequestError,
    requireAllowed,
} from '../errors'
import { revokeInvites } from '../invites'
import { sortByName, toSinglePage } from '../lists'
import {
    defineMemberRoute,
    getRequestedRow,
    type RouteRequest,
    type UserScope,
} from '../route'
import {
    createId,
    findMemberScope,
    getUtcOffsetMinutes,
    logOrganisationEvent,
    type MemberScope,
    type Tenant,
} from '../store'
import { requireUsableHomeSite } from './sites'

type MemberFields = Pick<Member, 'displayName' | 'role' | 'homeSiteId'>

type NewMemberFields = Omit<MemberFields, 'displayName'> & {
    displayName?: string
}

const MEMBER_FIELDS = ['displayName', 'role', 'homeSiteId'] as const

export const memberRoutes = [
    defineMemberRoute('GET /members', null, (scope) =>
        toSinglePage(listMembers(scope)),
    ),
    defineMemberRoute('PATCH /members/:id', 'manageMembers', updateMember),
    defineMemberRoute('DELETE /members/:id', 'removeMembers', removeMember),
]

export function getMembership(scope: MemberScope): Membership {
    return {
        member: scope.actor,
        organisation: scope.tenant.organisation,
        utcOffsetMinutes: getUtcOffsetMinutes(scope),
    }
}

export function listMembers({ tenant, actor }: MemberScope): Member[] {
    const canReadEmails = hasPermission(actor, 'readMemberEmails')
    return sortByName(tenant.members, (member) => member.displayName).map(
        (member) =>
            canReadEmails || member === actor
                ? member
                : { ...member, email: null },
    )
}

export function requireNoMembership({ store, user }: UserScope): void {
    if (findMemberScope(store, user.id)) {
        throw new RequestError('conflict', { reason: 'already_member' })
    }
}

/** A user who was removed from `tenant` gets their former member id back. */
export function insertMember(
    { store, user }: UserScope,
    tenant: Tenant,
    { displayName, role, homeSiteId }: NewMemberFields,
): MemberScope {
    const formerMember = tenant.members.find(({ userId }) => userId === user.id)
    const actor: Member = {
        id: formerMember?.id ?? createId(store),
        orgId: tenant.organisation.id,
        userId: user.id,
        email: user.email,
        active: true,
        displayName:
            displayName ?? formerMember?.displayName ?? DEFAULT_DISPLAY_NAME,
        role,
        homeSiteId,
    }
    tenant.members = tenant.members.filter((member) => member !== formerMember)
    tenant.members.push(actor)
    updateOwnerId(tenant)
    return { store, tenant, actor }
}

export function logMemberJoined(scope: MemberScope): void {
    logOrganisationEvent(scope, 'member_joined', {
        holderId: scope.actor.id,
        siteId: scope.actor.homeSiteId,
        changes: listFieldChanges({}, scope.actor, ['role']),
    })
}

export function editMember(
    scope: MemberScope,
    member: Member,
    fields: Partial<MemberFields>,
): void {
    const editedMember = { ...member, ...fields }
    const changes = listFieldChanges(member, editedMember, MEMBER_FIELDS)
    if (changes.length > 0) {
        Object.assign(member, fields)
        updateOwnerId(scope.tenant)
        logOrganisationEvent(scope, 'member_edited', {
            holderId: member.id,
            changes,
        })
    }
}

export function deactivateMember(scope: MemberScope, member: Member): void {
    prepareDemotion(scope, member)
    member.active = false
    updateOwnerId(scope.tenant)
}

function updateMember(scope: MemberScope, request: RouteRequest): Member {
    const { tenant, actor } = scope
    const input = parseOrThrow(updateMemberSchema, request.body)
    const member = getRequestedRow(listActiveMembers(tenant), request)
    const { role = member.role, homeSiteId = member.homeSiteId } = input
    requireAllowed(canManageRole(actor, member.role))
    requireAllowed(role === member.role || hasPermission(actor, 'changeRoles'))
    if (role === 'site' && homeSiteId === null) {
        throw createInputError({
            homeSiteId: 'homeSiteId is required for role site',
        })
    }
    requireUsableHomeSite(tenant, homeSiteId)
    const isDemotion = ROLES.indexOf(role) > ROLES.indexOf(member.role)
    if (isDemotion) {
        prepareDemotion(scope, member)
    }
    editMember(scope, member, { role, homeSiteId })
    return member
}

function removeMember(scope: MemberScope, request: RouteRequest): void {
    const member = getRequestedRow(listActiveMembers(scope.tenant), request)
    deactivateMember(scope, member)
    logOrganisationEvent(scope, 'member_removed', { holderId: member.id })
}

function listActiveMembers(tenant: Tenant): Member[] {
    return tenant.members.filter((member) => member.active)
}

function prepareDemotion(scope: MemberScope, member: Member): void {
    if (isLastOwner(member, scope.tenant.members)) {
        throw new RequestError('conflict', { reason: 'last_owner' })
    }
    revokeInvites(scope, (invite) => invite.createdBy === member.id)
}

function updateOwnerId(tenant: Tenant): void {
    const ownerIds = listActiveMembers(tenant)
        .filter((member) => member.role === 'owner')
        .map((member) => member.id)
    if (ownerIds[0] && !ownerIds.includes(tenant.organisation.ownerId)) {
        tenant.organisation.ownerId = ownerIds[0]
    }
}
