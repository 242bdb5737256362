import { randomUUID } from 'node:crypto'
import {
    listFieldChanges,
    type CreateOrganisationInput,
    type Member,
    type Membership,
    type Organisation,
    type UpdateOrganisationInput,
} from '@tapcrib/domain'
import { eq } from 'drizzle-orm'
import type { UserContext, WriteContext } from '../../context'
import { discardCachedPlans } from '../../db/database'
import { bypassRowSecurity } from '../../db/rowSecurity'
import { members, organisations } from '../../db/schema'
import { InvalidInputError, NotFoundError } from '../../http/errors'
import { isIanaTimeZone } from '../../timeZones'
import { lockUserWithoutMembership } from '../account/queries'
import { buildMembership } from '../account/profile'
import { recordOrganisationEvents } from '../events/recordEvents'
import { insertSites } from '../sites/queries'
import { buildSiteCreatedEvent } from '../sites/service'
import { createFirstRevision } from './lock'

/** Makes the user the owner of a new organisation, with its first site as their home site. */
export async function createOrganisation(
    { db, now, user }: UserContext,
    { name, siteName, displayName, timeZone }: CreateOrganisationInput,
    deviceId: string,
): Promise<Membership> {
    assertTimeZone(timeZone)
    await bypassRowSecurity(db)
    await lockUserWithoutMembership(db, user.id)

    const orgId = randomUUID()
    const site = { id: randomUUID(), orgId, name: siteName, archived: false }
    const member: Member = {
        id: randomUUID(),
        orgId,
        userId: user.id,
        displayName,
        email: user.email,
        role: 'owner',
        homeSiteId: site.id,
        active: true,
    }
    const organisation = {
        id: orgId,
        name,
        ownerId: member.id,
        timeZone,
        createdAt: now,
    }
    await db.insert(organisations).values(organisation)
    await insertSites(db, [site])
    await db.insert(members).values(member)

    const lock = await createFirstRevision(db, orgId)
    const context = { db, now, deviceId, member, organisation, ...lock }
    await recordOrganisationEvents(context, [
        {
            type: 'organisation_created',
            changes: listFieldChanges({}, organisation, ['name']),
        },
        buildSiteCreatedEvent(site),
    ])
    return buildMembership(context)
}

export async function updateOrganisation(
    context: WriteContext,
    orgId: string,
    input: UpdateOrganisationInput,
): Promise<Organisation> {
    const { db, organisation } = context
    assertOwnOrganisation(context, orgId)
    const { name = organisation.name, timeZone = organisation.timeZone } = input
    assertTimeZone(timeZone)
    const changes = listFieldChanges(organisation, { name, timeZone }, [
        'name',
        'timeZone',
    ])
    if (changes.length > 0) {
        await db
            .update(organisations)
            .set({ name, timeZone })
            .where(eq(organisations.id, orgId))
        await recordOrganisationEvents(context, [
            { type: 'organisation_edited', changes },
        ])
    }
    return { ...organisation, name, timeZone }
}

/** The delete cascades to every row of the organisation, including its events. */
export async function deleteOrganisation(
    context: WriteContext,
    orgId: string,
): Promise<void> {
    assertOwnOrganisation(context, orgId)
    await bypassRowSecurity(context.db)
    await discardCachedPlans(context.db)
    await context.db.delete(organisations).where(eq(organisations.id, orgId))
}

function assertOwnOrganisation(
    { organisation }: WriteContext,
    orgId: string,
): void {
    if (orgId !== organisation.id) {
        throw new NotFoundError('organisation')
    }
}

function assertTimeZone(timeZone: string): void {
    if (!isIanaTimeZone(timeZone)) {
        throw new InvalidInputError({
            timeZone: 'timeZone must be an IANA time zone name',
        })
    }
}
