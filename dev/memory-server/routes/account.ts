import {
    updateProfileSchema,
    type Membership,
    type MeResponse,
} from '@tapcrib/domain'
import { parseOrThrow } from '../errors'
import {
    defineMemberRoute,
    defineUserRoute,
    type RouteRequest,
    type UserScope,
} from '../route'
import {
    findMemberScope,
    logOrganisationEvent,
    type MemberScope,
} from '../store'
import { deactivateMember, editMember, getMembership } from './members'

export const accountRoutes = [
    defineUserRoute('GET /me', getAccount),
    defineMemberRoute('PATCH /me', null, updateProfile),
    defineUserRoute('DELETE /me', deleteAccount),
]

function getAccount({ store, user }: UserScope): MeResponse {
    const scope = findMemberScope(store, user.id)
    return scope ? getMembership(scope) : { member: null, organisation: null }
}

function updateProfile(scope: MemberScope, { body }: RouteRequest): Membership {
    editMember(scope, scope.actor, parseOrThrow(updateProfileSchema, body))
    return getMembership(scope)
}

function deleteAccount({ store, user }: UserScope): void {
    const scope = findMemberScope(store, user.id)
    if (scope) {
        deactivateMember(scope, scope.actor)
    }
    for (const tenant of store.tenantsById.values()) {
        const actor = tenant.members.find(({ userId }) => userId === user.id)
        if (actor) {
            actor.userId = null
            actor.email = null
            logOrganisationEvent({ store, tenant, actor }, 'member_left', {
                holderId: actor.id,
            })
        }
    }
    for (const [token, tokenUser] of store.usersByToken) {
        if (tokenUser === user) {
            store.usersByToken.delete(token)
        }
    }
    store.usersByEmail.delete(user.email)
}
