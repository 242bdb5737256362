import {
    canManageRole,
    createInviteSchema,
    INVITE_CODE_ALPHABET,
    INVITE_CODE_LENGTH,
    INVITE_VALID_DAYS,
    redeemInviteSchema,
    type Invite,
    type Membership,
} from '@tapcrib/domain'
import { addHours } from 'date-fns/addHours'
import { parseOrThrow, RequestError, requireAllowed } from '../errors'
import { isRedeemable, logInviteEvent, revokeInvites } from '../invites'
import { toSinglePage } from '../lists'
import {
    defineMemberRoute,
    defineUserRoute,
    getRequestedRow,
    type RouteRequest,
    type UserScope,
} from '../route'
import { createId, type MemberScope, type Store } from '../store'
import {
    getMembership,
    insertMember,
    logMemberJoined,
    requireNoMembership,
} from './members'
import { requireUsableHomeSite } from './sites'

export const inviteRoutes = [
    defineMemberRoute('GET /invites', 'manageMembers', (scope) =>
        toSinglePage(listInvites(scope)),
    ),
    defineMemberRoute('POST /invites', 'manageMembers', createInvite),
    defineMemberRoute('DELETE /invites/:id', 'manageMembers', revokeInvite),
    defineUserRoute('POST /invites/redeem', redeemInvite),
]

function listInvites({ store, tenant, actor }: MemberScope): Invite[] {
    return tenant.invites
        .filter((invite) => isRedeemable(store, invite))
        .filter((invite) => canManageRole(actor, invite.role))
        .reverse()
}

function createInvite(scope: MemberScope, { body }: RouteRequest): Invite {
    const { store, tenant, actor } = scope
    const { role, homeSiteId = null } = parseOrThrow(createInviteSchema, body)
    requireAllowed(canManageRole(actor, role))
    requireUsableHomeSite(tenant, homeSiteId)
    const invite: Invite = {
        id: createId(store),
        orgId: actor.orgId,
        code: createInviteCode(store),
        role,
        homeSiteId,
        createdBy: actor.id,
        expiresAt: addHours(
            store.getNow(),
            INVITE_VALID_DAYS * 24,
        ).toISOString(),
        usedBy: null,
    }
    tenant.invites.push(invite)
    logInviteEvent(scope, 'invite_created', invite)
    return invite
}

function revokeInvite(scope: MemberScope, request: RouteRequest): void {
    const { id } = getRequestedRow(listInvites(scope), request)
    revokeInvites(scope, (invite) => invite.id === id)
}

function redeemInvite(
    userScope: UserScope,
    { body }: RouteRequest,
): Membership {
    const { store } = userScope
    const { code, displayName } = parseOrThrow(redeemInviteSchema, body)
    requireNoMembership(userScope)
    for (const tenant of store.tenantsById.values()) {
        const invite = tenant.invites.find((row) => row.code === code)
        if (invite && isRedeemable(store, invite)) {
            const { role, homeSiteId } = invite
            const fields = { displayName, role, homeSiteId }
            const scope = insertMember(userScope, tenant, fields)
            invite.usedBy = scope.actor.id
            logMemberJoined(scope)
            return getMembership(scope)
        }
    }
    throw new RequestError('not_found', { reason: 'invite_not_valid' })
}

/** Writes the next number with the characters of the invite alphabet as digits. */
function createInviteCode(store: Store): string {
    const radix = INVITE_CODE_ALPHABET.length
    return store
        .getNextNumber()
        .toString(radix)
        .padStart(INVITE_CODE_LENGTH, 'h')
        .replace(/./g, (digit) =>
            INVITE_CODE_ALPHABET.charAt(parseInt(digit, radix)),
        )
}
