import {
    listFieldChanges,
    type Membership,
    type MeResponse,
    type UpdateProfileInput,
} from '@tapcrib/domain'
import { eq } from 'drizzle-orm'
import type { MemberContext, UserContext, WriteContext } from '../../context'
import { members } from '../../db/schema'
import { getUtcOffsetMinutes } from '../../timeZones'
import { recordOrganisationEvents } from '../events/recordEvents'

export function buildMembership({
    member,
    organisation,
    now,
}: Omit<MemberContext, 'db'>): Membership {
    return {
        member,
        organisation,
        utcOffsetMinutes: getUtcOffsetMinutes(now, organisation.timeZone),
    }
}

export function getProfile({
    member,
    organisation,
    now,
}: UserContext): MeResponse {
    return member && organisation
        ? buildMembership({ member, organisation, now })
        : { member: null, organisation: null }
}

export async function updateProfile(
    context: WriteContext,
    { displayName }: UpdateProfileInput,
): Promise<Membership> {
    const { db, member } = context
    const changes = listFieldChanges(member, { displayName }, ['displayName'])
    if (changes.length > 0) {
        await db
            .update(members)
            .set({ displayName })
            .where(eq(members.id, member.id))
        await recordOrganisationEvents(context, [
            { type: 'member_edited', holderId: member.id, changes },
        ])
    }
    return buildMembership({ ...context, member: { ...member, displayName } })
}
