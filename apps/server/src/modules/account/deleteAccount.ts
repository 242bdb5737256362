import { eq } from 'drizzle-orm'
import type { UserContext, WriteContext } from '../../context'
import { bypassRowSecurity } from '../../db/rowSecurity'
import { members, organisations, signInCodes, users } from '../../db/schema'
import { reloadMembership } from '../auth/sessions'
import { recordOrganisationEvents } from '../events/recordEvents'
import { deactivateMember } from '../members/service'
import { lockOrganisation } from '../organisations/lock'
import { lockUser } from './queries'

type AccountContext = Pick<UserContext, 'db' | 'now' | 'user'>

/** Erases the email address and the sessions. Member rows keep their display names for the audit log. */
export async function deleteAccount(
    { db, now, user }: AccountContext,
    deviceId: string,
): Promise<void> {
    await bypassRowSecurity(db)
    // Sign-in also locks the code before the user.
    await db.delete(signInCodes).where(eq(signInCodes.email, user.email))
    const context = await lockMembership({ db, now, user }, deviceId)
    if (context) {
        await deactivateMember(context, context.member)
        // `lockMembership` restricted the transaction to the member.
        await bypassRowSecurity(db)
    }
    await recordAccountDeletion({ db, now, user }, deviceId)
    await db
        .update(members)
        .set({ userId: null, email: null })
        .where(eq(members.userId, user.id))
    await db.delete(users).where(eq(users.id, user.id))
}

/** Also covers organisations that removed the user. The event makes their phones pull the member without the address. */
async function recordAccountDeletion(
    { db, now, user }: AccountContext,
    deviceId: string,
): Promise<void> {
    const memberships = await db
        .select({ member: members, organisation: organisations })
        .from(members)
        .innerJoin(organisations, eq(organisations.id, members.orgId))
        .where(eq(members.userId, user.id))
        .orderBy(members.orgId)
    for (const { member, organisation } of memberships) {
        const lock = await lockOrganisation(db, organisation.id)
        if (lock) {
            await recordOrganisationEvents(
                { db, now, deviceId, member, organisation, ...lock },
                [{ type: 'member_left', holderId: member.id }],
            )
        }
    }
}

/** Locks the user and their organisation, if any. Needs an unrestricted transaction, and restricts it to the member. */
export async function lockMembership(
    { db, now, user }: AccountContext,
    deviceId: string,
): Promise<WriteContext | undefined> {
    const member = await lockUser(db, user.id)
    if (!member) {
        return undefined
    }
    const lock = await lockOrganisation(db, member.orgId)
    const membership = await reloadMembership(db, member)
    return lock && membership && { db, now, deviceId, ...membership, ...lock }
}
