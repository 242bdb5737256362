import { randomUUID } from 'node:crypto'
import type { ImportRow, Site } from '@tapcrib/domain'
import { eq, isNotNull, sql } from 'drizzle-orm'
import type { MemberContext } from '../../context'
import type { Database } from '../../db/database'
import { events, items } from '../../db/schema'
import { assertSiteAvailable, listSites } from '../sites/queries'
import { buildMatchKey, isPlaceholder } from './cellText'
import { findExistingCandidates, type StoredItem } from './matchItems'

export interface PlannedRow extends ImportRow {
    /** Null if the row names no site and the request has no `siteId`. */
    siteId: string | null
}

interface ImportPlan {
    rows: PlannedRow[]
    /** The sites that must be created for the new rows. */
    newSites: Site[]
}

/** Compares `fileRows` with the organisation's items and sites. Writes nothing. */
export async function planImport(
    { db, organisation }: MemberContext,
    fileRows: ImportRow[],
    defaultSiteId: string | null = null,
): Promise<ImportPlan> {
    await assertSiteAvailable(db, defaultSiteId)
    const storedSites = await listSites(db)
    const storedItems = await db
        .select({
            name: items.name,
            serial: items.serial,
            tagUid: items.tagUid,
            siteId: items.siteId,
        })
        .from(items)

    const siteByName = resolveSites(fileRows, storedSites, organisation.id)
    const locatedRows = fileRows.map((row): PlannedRow => {
        const site = siteByName.get(row.siteName)
        return {
            ...row,
            siteName: site?.name ?? null,
            siteId: site?.id ?? defaultSiteId,
        }
    })
    const existingRows = findExistingCandidates(
        locatedRows.filter(({ status }) => status === 'new'),
        storedItems,
        await listMovedItems(db),
    )
    const archivedSiteIds = new Set<string | null>(
        storedSites.filter(({ archived }) => archived).map(({ id }) => id),
    )
    const rows = locatedRows.map((row): PlannedRow => {
        if (existingRows.has(row)) {
            return { ...row, status: 'existing' }
        }
        return row.status === 'new' && archivedSiteIds.has(row.siteId)
            ? { ...row, status: 'invalid', reason: 'site_archived' }
            : row
    })

    const missingSiteIds = new Set(
        rows.filter(({ status }) => status === 'new').map((row) => row.siteId),
    )
    for (const { id } of storedSites) {
        missingSiteIds.delete(id)
    }
    const newSites = [...new Set(siteByName.values())].filter(({ id }) =>
        missingSiteIds.has(id),
    )
    return { rows, newSites }
}

/** Returns each item that was moved, with the origin of its first move as `siteId`. */
function listMovedItems(db: Database): Promise<StoredItem[]> {
    return db
        .selectDistinctOn([events.itemId], {
            name: items.name,
            serial: items.serial,
            tagUid: items.tagUid,
            siteId: sql<string>`${events.fromSiteId}`,
        })
        .from(events)
        .innerJoin(items, eq(items.id, events.itemId))
        .where(isNotNull(events.fromSiteId))
        .orderBy(events.itemId, events.at)
}

/**
 * Maps each site name in `rows` to a stored site, or else to an unsaved one with its first spelling.
 * A placeholder that names no stored site is omitted.
 */
function resolveSites(
    rows: ImportRow[],
    storedSites: Site[],
    orgId: string,
): Map<string | null, Site> {
    const storedSiteByName = new Map(
        storedSites.map((site) => [buildMatchKey(site.name), site]),
    )
    const siteByKey = new Map(
        storedSites.map((site) => [buildSpellingKey(site.name), site]),
    )
    const siteByName = new Map<string | null, Site>()
    for (const name of new Set(rows.flatMap((row) => row.siteName ?? []))) {
        const key = buildSpellingKey(name)
        if (!siteByKey.has(key) && !isPlaceholder(name)) {
            siteByKey.set(key, {
                id: randomUUID(),
                orgId,
                name,
                archived: false,
            })
        }
        // Two stored sites can share a spelling key, so the one with this exact name takes precedence.
        const site =
            storedSiteByName.get(buildMatchKey(name)) ?? siteByKey.get(key)
        if (site) {
            siteByName.set(name, site)
        }
    }
    return siteByName
}

/** Also ignores full-width letters and a final period, as in "Harbour St." and "Harbour St". */
function buildSpellingKey(name: string): string {
    return buildMatchKey(name.normalize('NFKC')).replace(/\.$/, '')
}
