import type { Member } from '@tapcrib/domain'
import { useMembership } from '../../context/MemberContext'

/** Returns the active members whose home site is `siteId`. */
export function useSiteMembers(siteId: string): Member[] {
    return useMembership().members.filter(
        ({ active, homeSiteId }) => active && homeSiteId === siteId,
    )
}
