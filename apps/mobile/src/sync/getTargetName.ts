import type { Action } from '@tapcrib/domain'
import type { Directory } from '../repositories/ItemRepository'

/** Returns the name of the holder or site that the payload refers to, or an empty string. */
export function getTargetName(
    { payload }: Action,
    { members, sites }: Directory,
): string {
    function getSiteName(siteId: string): string {
        return sites.find(({ id }) => id === siteId)?.name ?? ''
    }

    if ('holderId' in payload) {
        const holder = members.find(({ id }) => id === payload.holderId)
        return holder?.displayName ?? ''
    }
    if ('toSiteId' in payload) {
        return getSiteName(payload.toSiteId)
    }
    return 'siteId' in payload ? getSiteName(payload.siteId) : ''
}
