import { randomUUID } from 'node:crypto'
import {
    DEFAULT_DISPLAY_NAME,
    type Invite,
    type Member,
    type Membership,
    type Organisation,
    type RedeemInviteInput,
} from '@tapcrib/domain'
import { and, eq } from 'drizzle-orm'
import type { UserContext } from '../../context'
import { getOnlyRow } from '../../db/database'
import { bypassRowSecurity } from '../../db/rowSecurity'
import { invites, members, organisations } from '../../db/schema'
import { lockUserWithoutMembership } from '../account/queries'
import { buildMembership } from '../account/profile'
import { recordOrganisationEvents } from '../events/recordEvents'
import { lockOrganisation } from '../organisations/lock'
import {
    consumeRateLimit,
    deleteRateLimitHits,
    type RateLimit,
} from '../rateLimits/service'
import { buildInviteEvent, matchRedeemableInvites } from './service'

const FAILED_REDEMPTION_LIMIT: RateLimit = {
    name: 'failed invite redemptions per user',
    maxCount: 10,
    windowMinutes: 60,
}

/** Returns null for an unknown, used or expired code, so that the transaction commits the failed attempt. */
export async function redeemInvite(
    userContext: UserContext,
    { code, displayName }: RedeemInviteInput,
    deviceId: string,
): Promise<Membership | null> {
    const { db, now, user } = userContext
    await bypassRowSecurity(db)
    await lockUserWithoutMembership(db, user.id)
    const hitId = await consumeRateLimit(
        userContext,
        FAILED_REDEMPTION_LIMIT,
        user.id,
    )

    const candidate = await findRedeemableInvite(userContext, code)
    const lock =
        candidate && (await lockOrganisation(db, candidate.organisation.id))
    // The previous holder of the lock may have used or revoked the invite.
    const match = lock && (await findRedeemableInvite(userContext, code))
    if (!match) {
        return null
    }

    const { invite, organisation } = match
    const member = await upsertMember(userContext, invite, displayName)
    await db
        .update(invites)
        .set({ usedBy: member.id })
        .where(eq(invites.code, code))
    await deleteRateLimitHits(db, [hitId])
    const context = { db, now, deviceId, member, organisation, ...lock }
    await recordOrganisationEvents(context, [
        { ...buildInviteEvent('member_joined', invite), holderId: member.id },
    ])
    return buildMembership(context)
}

async function findRedeemableInvite(
    { db, now }: UserContext,
    code: string,
): Promise<{ invite: Invite; organisation: Organisation } | undefined> {
    const [row] = await db
        .select({ invite: invites, organisation: organisations })
        .from(invites)
        .innerJoin(organisations, eq(organisations.id, invites.orgId))
        .where(and(eq(invites.code, code), matchRedeemableInvites(now)))
    return row
}

/** Reactivates the row of a removed member, so that they are still the holder of their items. */
async function upsertMember(
    { db, user }: UserContext,
    { orgId, role, homeSiteId }: Invite,
    displayName: string | undefined,
): Promise<Member> {
    const rows = await db
        .insert(members)
        .values({
            id: randomUUID(),
            orgId,
            userId: user.id,
            email: user.email,
            displayName: displayName ?? DEFAULT_DISPLAY_NAME,
            role,
            homeSiteId,
            active: true,
        })
        .onConflictDoUpdate({
            target: [members.userId, members.orgId],
            set: { displayName, role, homeSiteId, active: true },
        })
        .returning()
    return getOnlyRow(rows)
}
