import { useMembership } from '../context/MemberContext'
import { useAppSelector } from '../store/hooks'

/** Returns the default site for new items: `preferredSiteId`, the last one used, the home site or the first active site. */
export function useNewItemSiteId(preferredSiteId?: string): string | undefined {
    const { member, sites } = useMembership()
    const lastSiteId = useAppSelector((state) => state.recents.newItemSiteId)
    const activeSites = sites.filter(({ archived }) => !archived)
    const site =
        activeSites.find(({ id }) => id === preferredSiteId) ??
        activeSites.find(({ id }) => id === lastSiteId) ??
        activeSites.find(({ id }) => id === member.homeSiteId) ??
        activeSites[0]
    return site?.id
}
