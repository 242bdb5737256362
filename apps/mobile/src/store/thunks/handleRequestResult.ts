import { isNetworkFailure, type Failure } from '../../api/ApiError'
import type { RequestSource } from '../../api/createApiClient'
import { membershipEnded, selectToken, sessionExpired } from '../slices/session'
import { connectionChanged, syncRequested } from '../slices/sync'
import type { AppThunk } from '../types'
import { refreshMembership } from './membership'

/** Updates the connection and session state after any request. `failure` is null for a success. */
export function handleRequestResult(
    failure: Failure | null,
    source: RequestSource,
): AppThunk {
    return (dispatch, getState, { services }) => {
        if (failure && isNetworkFailure(failure)) {
            // An upload can time out on a connection where smaller requests succeed.
            if (source !== 'upload') {
                dispatch(connectionChanged(false))
            }
            return
        }
        // A loop's own result must not wake the loops, which would bypass their backoff.
        if (source === 'screen') {
            dispatch(refreshOutdatedState(failure))
        }
        dispatch(connectionChanged(true))

        if (
            failure?.code === 'unauthorized' &&
            selectToken(getState()) !== null
        ) {
            dispatch(sessionExpired())
            void services.tokenStorage.deleteToken()
        } else if (failure?.code === 'no_membership') {
            dispatch(membershipEnded())
        }
    }
}

/** A response can show that the connection is restored, or that the member's role has changed. */
function refreshOutdatedState(failure: Failure | null): AppThunk {
    return (dispatch, getState) => {
        const { sync, preferences } = getState()
        const isReconnected = !sync.isOnline && sync.failure !== null
        const isForbidden = failure?.code === 'forbidden'
        if (isReconnected || (isForbidden && preferences.isOfflineStorageOn)) {
            dispatch(syncRequested())
        } else if (isForbidden) {
            // With storage off, a sync would repeat the forbidden query. The next poll covers a failure.
            dispatch(refreshMembership()).catch(() => null)
        }
    }
}
