import { isNetworkFailure, type Failure } from '../../api/ApiError'
import type { RequestSource } from '../../api/createApiClient'
import { membershipEnded, selectToken, sessionExpired } from '../slices/session'
import { connectionChanged, syncRequested } from '../slices/sync'
import type { AppThunk, RootState } from '../types'

/** Updates the connection and session state after any request. `failure` is null for a success. */
export function handleRequestResult(
    failure: Failure | null,
    source: RequestSource,
): AppThunk {
    return (dispatch, getState, { services }) => {
        if (failure && isNetworkFailure(failure)) {
            // An upload can fail on a connection that is good enough for everything else.
            if (source !== 'upload') {
                dispatch(connectionChanged(false))
            }
            return
        }
        // A loop's own result must not wake the loops, which would bypass their backoff.
        if (source === 'screen' && isSyncDue(getState(), failure)) {
            dispatch(syncRequested())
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

function isSyncDue(
    { sync, preferences }: RootState,
    failure: Failure | null,
): boolean {
    const isReconnected = !sync.isOnline && sync.failure !== null
    // With storage off, every sync reloads the queries and would repeat a forbidden one at once.
    const hasRoleChanged =
        failure?.code === 'forbidden' && preferences.isOfflineStorageOn
    return isReconnected || hasRoleChanged
}
