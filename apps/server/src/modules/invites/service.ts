import { randomInt, randomUUID } from 'node:crypto'
import {
    canManageRole,
    INVITE_CODE_ALPHABET,
    INVITE_CODE_LENGTH,
    INVITE_VALID_DAYS,
    listFieldChanges,
    type CreateInviteInput,
    type Invite,
    type IsoTimestamp,
    type OrganisationEventType,
} from '@tapcrib/domain'
import { and, desc, eq, gt, isNull, type SQL } from 'drizzle-orm'
import { addElapsedDays } from '../../clock'
import type { MemberContext, WriteContext } from '../../context'
import { invites } from '../../db/schema'
import { ForbiddenError, NotFoundError } from '../../http/errors'
import {
    recordOrganisationEvents,
    type OrganisationEventDraft,
} from '../events/recordEvents'
import { assertSiteAvailable } from '../sites/queries'

export function matchRedeemableInvites(now: IsoTimestamp): SQL | undefined {
    return and(isNull(invites.usedBy), gt(invites.expiresAt, now))
}

/** The event has the invite's role and home site, and never its code. */
export function buildInviteEvent(
    type: OrganisationEventType,
    invite: Invite,
): OrganisationEventDraft {
    return {
        type,
        siteId: invite.homeSiteId,
        changes: listFieldChanges({}, invite, ['role']),
    }
}

/** The policy hides owner invites from admins. */
export function listInvites({ db, now }: MemberContext): Promise<Invite[]> {
    return db
        .select()
        .from(invites)
        .where(matchRedeemableInvites(now))
        .orderBy(desc(invites.expiresAt), invites.id)
}

export async function createInvite(
    context: WriteContext,
    { role, homeSiteId = null }: CreateInviteInput,
): Promise<Invite> {
    const { db, now, member } = context
    if (!canManageRole(member, role)) {
        throw new ForbiddenError(
            `Role ${member.role} cannot invite role ${role}`,
        )
    }
    await assertSiteAvailable(db, homeSiteId)
    const invite: Invite = {
        id: randomUUID(),
        orgId: member.orgId,
        code: generateInviteCode(),
        role,
        homeSiteId,
        createdBy: member.id,
        expiresAt: addElapsedDays(now, INVITE_VALID_DAYS),
        usedBy: null,
    }
    await db.insert(invites).values(invite)
    await recordOrganisationEvents(context, [
        buildInviteEvent('invite_created', invite),
    ])
    return invite
}

export async function revokeInvite(
    context: WriteContext,
    inviteId: string,
): Promise<void> {
    const revokedCount = await revokeInvites(context, eq(invites.id, inviteId))
    if (revokedCount === 0) {
        throw new NotFoundError('invite')
    }
}

/** Revokes the redeemable invites that meet `condition`, and returns their count. */
export async function revokeInvites(
    context: WriteContext,
    condition: SQL,
): Promise<number> {
    const revokedInvites = await context.db
        .delete(invites)
        .where(and(condition, matchRedeemableInvites(context.now)))
        .returning()
    await recordOrganisationEvents(
        context,
        revokedInvites.map((invite) =>
            buildInviteEvent('invite_revoked', invite),
        ),
    )
    return revokedInvites.length
}

function generateInviteCode(): string {
    return Array.from({ length: INVITE_CODE_LENGTH }, () =>
        INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
    ).join('')
}
