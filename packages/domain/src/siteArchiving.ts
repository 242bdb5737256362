export type ArchiveBlocker =
    'last_active_site' | 'site_has_items' | 'site_is_home_site'

interface SiteUsage {
    /** The organisation's active sites, including this one. */
    activeSiteCount: number
    unretiredItemCount: number
    /** The active members whose home site this is. */
    memberCount: number
}

/** Returns the first reason that prevents archiving an active site, or null. */
export function findArchiveBlocker({
    activeSiteCount,
    unretiredItemCount,
    memberCount,
}: SiteUsage): ArchiveBlocker | null {
    if (activeSiteCount === 1) {
        return 'last_active_site'
    }
    if (unretiredItemCount > 0) {
        return 'site_has_items'
    }
    return memberCount > 0 ? 'site_is_home_site' : null
}
