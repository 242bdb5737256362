import {
    createSiteSchema,
    findArchiveBlocker,
    listFieldChanges,
    updateSiteSchema,
    type Page,
    type Site,
    type SiteSummary,
} from '@tapcrib/domain'
import { parseOrThrow, RequestError } from '../errors'
import { revokeInvites } from '../invites'
import { sortByName, toSinglePage } from '../lists'
import { defineMemberRoute, getRequestedRow, type RouteRequest } from '../route'
import {
    createId,
    isActiveSite,
    logOrganisationEvent,
    type MemberScope,
    type Tenant,
} from '../store'
import { listReadableItems } from './items'

export const siteRoutes = [
    defineMemberRoute('GET /sites', null, listSiteSummaries),
    defineMemberRoute('POST /sites', 'manageSites', (scope, { body }) =>
        insertSite(scope, parseOrThrow(createSiteSchema, body).name),
    ),
    defineMemberRoute('PATCH /sites/:id', 'manageSites', updateSite),
]

export function listSites({ tenant }: MemberScope): Site[] {
    return sortByName(tenant.sites, (site) => site.name)
}

export function insertSite(scope: MemberScope, name: string): Site {
    const { store, tenant, actor } = scope
    const site = {
        id: createId(store),
        orgId: actor.orgId,
        name,
        archived: false,
    }
    requireUniqueName(tenant, site)
    tenant.sites.push(site)
    logOrganisationEvent(scope, 'site_created', {
        siteId: site.id,
        changes: listFieldChanges({}, site, ['name']),
    })
    return site
}

export function requireUsableHomeSite(
    tenant: Tenant,
    homeSiteId: string | null,
): void {
    if (homeSiteId !== null && !isActiveSite(tenant, homeSiteId)) {
        throw new RequestError('conflict', { reason: 'site_unavailable' })
    }
}

function listSiteSummaries(scope: MemberScope): Page<SiteSummary> {
    return toSinglePage(
        listSites(scope).map((site) => ({
            ...site,
            itemCount: countUnretiredItems(scope, site),
        })),
    )
}

function updateSite(scope: MemberScope, request: RouteRequest): Site {
    const { tenant } = scope
    const input = parseOrThrow(updateSiteSchema, request.body)
    const site = getRequestedRow(tenant.sites, request)
    const editedSite = { ...site, ...input }
    const siteId = site.id
    requireUniqueName(tenant, editedSite)
    if (editedSite.archived && !site.archived) {
        requireArchivable(scope, site)
        revokeInvites(scope, (invite) => invite.homeSiteId === siteId)
    }
    const changes = listFieldChanges(site, editedSite, ['name'])
    if (changes.length > 0) {
        logOrganisationEvent(scope, 'site_renamed', { siteId, changes })
    }
    if (editedSite.archived !== site.archived) {
        const type = editedSite.archived ? 'site_archived' : 'site_restored'
        logOrganisationEvent(scope, type, { siteId })
    }
    return Object.assign(site, editedSite)
}

function requireUniqueName(tenant: Tenant, { id, name }: Site): void {
    const isUsed = tenant.sites.some(
        (site) =>
            site.id !== id && site.name.toLowerCase() === name.toLowerCase(),
    )
    if (isUsed) {
        throw new RequestError('conflict', { reason: 'site_name_used' })
    }
}

function requireArchivable(scope: MemberScope, site: Site): void {
    const { members, sites } = scope.tenant
    const reason = findArchiveBlocker({
        activeSiteCount: sites.filter(({ archived }) => !archived).length,
        unretiredItemCount: countUnretiredItems(scope, site),
        memberCount: members.filter(
            ({ active, homeSiteId }) => active && homeSiteId === site.id,
        ).length,
    })
    if (reason) {
        throw new RequestError('conflict', { reason })
    }
}

function countUnretiredItems(scope: MemberScope, site: Site): number {
    return listReadableItems(scope).filter(
        (item) => item.siteId === site.id && item.status !== 'retired',
    ).length
}
