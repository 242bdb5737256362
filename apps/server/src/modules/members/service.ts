import {
    canManageRole,
    hasPermission,
    listFieldChanges,
    ROLES,
    type Member,
    type UpdateMemberInput,
} from '@tapcrib/domain'
import { and, eq, ne } from 'drizzle-orm'
import type { WriteContext } from '../../context'
import type { Database } from '../../db/database'
import { invites, members, organisations } from '../../db/schema'
import {
    ConflictError,
    ForbiddenError,
    InvalidInputError,
    NotFoundError,
} from '../../http/errors'
import { recordOrganisationEvents } from '../events/recordEvents'
import { revokeInvites } from '../invites/service'
import { assertSiteAvailable } from '../sites/queries'

export async function updateMember(
    context: WriteContext,
    memberId: string,
    input: UpdateMemberInput,
): Promise<Member> {
    const { db, member: actor } = context
    const target = await getActiveMember(context, memberId)
    const { role = target.role, homeSiteId = target.homeSiteId } = input
    if (!canManageRole(actor, target.role)) {
        throw new ForbiddenError(
            `Role ${actor.role} cannot edit role ${target.role}`,
        )
    }
    if (role !== target.role && !hasPermission(actor, 'changeRoles')) {
        throw new ForbiddenError(`Role ${actor.role} cannot change roles`)
    }
    if (ROLES.indexOf(role) > ROLES.indexOf(target.role)) {
        await prepareDemotion(context, target)
    }
    if (role === 'site' && homeSiteId === null) {
        throw new InvalidInputError({
            homeSiteId: 'homeSiteId is required for role site',
        })
    }
    await assertSiteAvailable(db, homeSiteId)

    const changes = listFieldChanges(target, { role, homeSiteId }, [
        'role',
        'homeSiteId',
    ])
    if (changes.length > 0) {
        await db
            .update(members)
            .set({ role, homeSiteId })
            .where(eq(members.id, memberId))
        await recordOrganisationEvents(context, [
            { type: 'member_edited', holderId: memberId, changes },
        ])
    }
    return { ...target, role, homeSiteId }
}

export async function removeMember(
    context: WriteContext,
    memberId: string,
): Promise<void> {
    await deactivateMember(context, await getActiveMember(context, memberId))
    await recordOrganisationEvents(context, [
        { type: 'member_removed', holderId: memberId },
    ])
}

/** The items that `target` holds stay assigned. */
export async function deactivateMember(
    context: WriteContext,
    target: Member,
): Promise<void> {
    await prepareDemotion(context, target)
    await context.db
        .update(members)
        .set({ active: false })
        .where(eq(members.id, target.id))
}

async function getActiveMember(
    { db }: WriteContext,
    memberId: string,
): Promise<Member> {
    const [member] = await db
        .select()
        .from(members)
        .where(and(eq(members.id, memberId), members.active))
    if (!member) {
        throw new NotFoundError('member')
    }
    return member
}

/** Releases what depends on the current role of `target`: the ownership and their invites. */
async function prepareDemotion(
    context: WriteContext,
    target: Member,
): Promise<void> {
    if (target.role === 'owner') {
        await transferOwnership(context, target)
    }
    await revokeInvites(context, eq(invites.createdBy, target.id))
}

export async function findOtherOwner(
    db: Database,
    member: Member,
): Promise<Member | undefined> {
    const [otherOwner] = await db
        .select()
        .from(members)
        .where(
            and(
                eq(members.role, 'owner'),
                members.active,
                ne(members.id, member.id),
            ),
        )
        .limit(1)
    return otherOwner
}

async function transferOwnership(
    { db, organisation }: WriteContext,
    owner: Member,
): Promise<void> {
    const otherOwner = await findOtherOwner(db, owner)
    if (!otherOwner) {
        throw new ConflictError(
            'last_owner',
            'The organisation must keep an active owner',
        )
    }
    if (organisation.ownerId === owner.id) {
        await db
            .update(organisations)
            .set({ ownerId: otherOwner.id })
            .where(eq(organisations.id, organisation.id))
    }
}
