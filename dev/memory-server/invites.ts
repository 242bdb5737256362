import { listFieldChanges, type Invite } from '@tapcrib/domain'
import { logOrganisationEvent, type MemberScope, type Store } from './store'

export function isRedeemable(
    store: Store,
    { usedBy, expiresAt }: Invite,
): boolean {
    return usedBy === null && expiresAt > store.getNow().toISOString()
}

export function revokeInvites(
    scope: MemberScope,
    isMatch: (invite: Invite) => boolean,
): void {
    const { store, tenant } = scope
    const revokedInvites = tenant.invites.filter(
        (invite) => isRedeemable(store, invite) && isMatch(invite),
    )
    tenant.invites = tenant.invites.filter(
        (invite) => !revokedInvites.includes(invite),
    )
    for (const invite of revokedInvites) {
        logInviteEvent(scope, 'invite_revoked', invite)
    }
}

export function logInviteEvent(
    scope: MemberScope,
    type: 'invite_created' | 'invite_revoked',
    invite: Invite,
): void {
    logOrganisationEvent(scope, type, {
        siteId: invite.homeSiteId,
        changes: listFieldChanges({}, invite, ['role']),
    })
}
