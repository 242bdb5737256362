import { findCacheInfo } from '../../db/cacheInfo'
import { closeFormerMemberEntries } from '../../db/outbox'
import { rejectFormerMemberUploads } from '../../db/uploads'
import { resetCache } from '../../sync/resetCache'
import { itemApi } from '../endpoints/itemApi'
import { itemDetailApi } from '../endpoints/itemDetailApi'
import { serverApi } from '../endpoints/serverApi'
import { memberChanged } from '../memberChanged'
import { selectAccount, selectMembership, selectToken } from '../slices/session'
import { deleteCachedData } from '../thunks/offlineStorage'
import { loadLocalStatus } from '../thunks/localStatus'
import type { AppThunk, StartListening } from '../types'
import { hasChanged } from './hasChanged'

/** Keeps the cache and the queue tied to the member who is signed in. */
export function addMembershipListeners(startListening: StartListening): void {
    startListening({
        predicate: hasChanged((state) =>
            [selectToken(state), selectMembership(state)?.member.id].join(),
        ),
        effect: (_action, { dispatch }) => {
            dispatch(stopFormerMemberQueue())
            dispatch(deleteOtherMemberCache())
            dispatch(memberChanged())
            dispatch(itemApi.util.resetApiState())
            dispatch(itemDetailApi.util.resetApiState())
            dispatch(serverApi.util.resetApiState())
            dispatch(loadLocalStatus())
        },
    })
}

/** An expired session has no token, and keeps its queue until the next sign-in. */
function stopFormerMemberQueue(): AppThunk {
    return (_dispatch, getState, { services }) => {
        const { email, membership } = selectAccount(getState())
        if (selectToken(getState()) !== null) {
            closeFormerMemberEntries(
                services.database,
                email,
                membership?.member.id,
            )
            rejectFormerMemberUploads(
                services.database,
                email,
                membership?.member.id,
            )
        }
    }
}

function deleteOtherMemberCache(): AppThunk {
    return (dispatch, getState, { services, syncContext }) => {
        const membership = selectMembership(getState())
        if (
            membership &&
            findCacheInfo(services.database, membership.member.id)
        ) {
            return
        }
        void dispatch(deleteCachedData())
        if (membership) {
            resetCache(services.database, syncContext.getOwner())
        }
    }
}
