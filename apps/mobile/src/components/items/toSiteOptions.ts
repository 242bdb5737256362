import type { Site } from '@tapcrib/domain'
import type { Option } from '../controls/OptionSheet'

/** Returns the active sites, and the site with `selectedSiteId` even if it is archived. */
export function toSiteOptions(
    sites: Site[],
    selectedSiteId?: string | null,
): Option<string>[] {
    return sites
        .filter(({ id, archived }) => !archived || id === selectedSiteId)
        .map(({ id, name }) => ({ value: id, label: name }))
}
