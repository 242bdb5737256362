import { randomUUID } from 'node:crypto'
import {
    findArchiveBlocker,
    listFieldChanges,
    type CreateSiteInput,
    type Site,
    type UpdateSiteInput,
} from '@tapcrib/domain'
import { and, eq, ne } from 'drizzle-orm'
import type { WriteContext } from '../../context'
import type { Database } from '../../db/database'
import { runWithOrganisationVisibility } from '../../db/rowSecurity'
import { invites, items, members, sites } from '../../db/schema'
import { ConflictError, NotFoundError } from '../../http/errors'
import {
    recordOrganisationEvents,
    type OrganisationEventDraft,
} from '../events/recordEvents'
import { revokeInvites } from '../invites/service'
import { buildSiteNameKey, findSite, insertSites } from './queries'

export function buildSiteCreatedEvent(site: Site): OrganisationEventDraft {
    return {
        type: 'site_created',
        siteId: site.id,
        changes: listFieldChanges({}, site, ['name']),
    }
}

export async function createSite(
    context: WriteContext,
    { name }: CreateSiteInput,
): Promise<Site> {
    const site = {
        id: randomUUID(),
        orgId: context.organisation.id,
        name,
        archived: false,
    }
    await assertNameUnused(context.db, site.id, name)
    await insertSites(context.db, [site])
    await recordOrganisationEvents(context, [buildSiteCreatedEvent(site)])
    return site
}

export async function updateSite(
    context: WriteContext,
    siteId: string,
    input: UpdateSiteInput,
): Promise<Site> {
    const { db } = context
    const site = await findSite(db, siteId)
    if (!site) {
        throw new NotFoundError('site')
    }
    const { name = site.name, archived = site.archived } = input
    const eventDrafts: OrganisationEventDraft[] = []
    if (name !== site.name) {
        await assertNameUnused(db, siteId, name)
        eventDrafts.push({
            type: 'site_renamed',
            siteId,
            changes: listFieldChanges(site, { name }, ['name']),
        })
    }
    if (archived && !site.archived) {
        await assertArchivable(db, siteId)
        // An admin cannot see the owner invites that name this site.
        await runWithOrganisationVisibility(db, () =>
            revokeInvites(context, eq(invites.homeSiteId, siteId)),
        )
        eventDrafts.push({ type: 'site_archived', siteId })
    }
    if (!archived && site.archived) {
        eventDrafts.push({ type: 'site_restored', siteId })
    }
    await db
        .update(sites)
        .set({ name, nameKey: buildSiteNameKey(name), archived })
        .where(eq(sites.id, siteId))
    await recordOrganisationEvents(context, eventDrafts)
    return { ...site, name, archived }
}

async function assertNameUnused(
    db: Database,
    siteId: string,
    name: string,
): Promise<void> {
    const duplicateCount = await db.$count(
        sites,
        and(eq(sites.nameKey, buildSiteNameKey(name)), ne(sites.id, siteId)),
    )
    if (duplicateCount > 0) {
        throw new ConflictError(
            'site_name_used',
            'name is used by another site',
        )
    }
}

async function assertArchivable(db: Database, siteId: string): Promise<void> {
    const usage = {
        activeSiteCount: await db.$count(sites, eq(sites.archived, false)),
        unretiredItemCount: await db.$count(
            items,
            and(eq(items.siteId, siteId), ne(items.status, 'retired')),
        ),
        memberCount: await db.$count(
            members,
            and(eq(members.homeSiteId, siteId), members.active),
        ),
    }
    const blocker = findArchiveBlocker(usage)
    if (blocker) {
        throw new ConflictError(
            blocker,
            `The site cannot be archived: it is one of ${usage.activeSiteCount} active sites, with ${usage.unretiredItemCount} unretired items and ${usage.memberCount} active members`,
        )
    }
}
