import type { Site, SiteSummary } from '@tapcrib/domain'
import { and, count, eq, ne } from 'drizzle-orm'
import type { MemberContext } from '../../context'
import { selectInputRows, writeRows } from '../../db/bulk'
import type { Database } from '../../db/database'
import { items, sites } from '../../db/schema'
import { ConflictError } from '../../http/errors'
import { matchReadableItems } from '../items/readableItems'

const siteColumns = {
    id: sites.id,
    orgId: sites.orgId,
    name: sites.name,
    archived: sites.archived,
}

/** Two sites of an organisation cannot have the same key. */
export function buildSiteNameKey(name: string): string {
    return name.normalize().toLowerCase()
}

export function listSites(db: Database): Promise<Site[]> {
    return db.select(siteColumns).from(sites).orderBy(sites.nameKey)
}

export async function listSiteSummaries({
    db,
    member,
}: MemberContext): Promise<SiteSummary[]> {
    const counts = await db
        .select({ siteId: items.siteId, itemCount: count() })
        .from(items)
        .where(and(matchReadableItems(member), ne(items.status, 'retired')))
        .groupBy(items.siteId)
    const countBySiteId = new Map(
        counts.map((row) => [row.siteId, row.itemCount]),
    )
    const allSites = await listSites(db)
    return allSites.map((site) => ({
        ...site,
        itemCount: countBySiteId.get(site.id) ?? 0,
    }))
}

export async function findSite(
    db: Database,
    siteId: string,
): Promise<Site | undefined> {
    const [site] = await db
        .select(siteColumns)
        .from(sites)
        .where(eq(sites.id, siteId))
    return site
}

export async function insertSites(
    db: Database,
    newSites: Site[],
): Promise<void> {
    const rows = newSites.map((site) => ({
        ...site,
        nameKey: buildSiteNameKey(site.name),
    }))
    await writeRows(db.insert(sites).select(selectInputRows(sites)), rows)
}

/** Throws a 409 unless `siteId` is null or names an active site. */
export async function assertSiteAvailable(
    db: Database,
    siteId: string | null,
): Promise<void> {
    if (siteId === null) {
        return
    }
    const site = await findSite(db, siteId)
    if (!site || site.archived) {
        throw new ConflictError(
            'site_unavailable',
            `Site ${siteId} does not exist or is archived`,
        )
    }
}
