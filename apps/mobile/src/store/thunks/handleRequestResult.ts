import { isNetworkFailure, type Failure } from '../../api/ApiError'
import { membershipEnded, selectToken, sessionExpired } from '../slices/session'
import { connectionChanged, syncRequested } from '../slices/sync'
import type { AppThunk } from '../types'
import { invalidateAllQueries } from './invalidation'

/** Updates the connection and session state after any request. `failure` is null for a success. */
export function handleRequestResult(failure: Failure | null): AppThunk {
    return (dispatch, getState, { services }) => {
        dispatch(
            updateConnection(failure === null || !isNetworkFailure(failure)),
        )

        if (
            failure?.code === 'unauthorized' &&
            selectToken(getState()) !== null
        ) {
            dispatch(sessionExpired())
            void services.tokenStorage.deleteToken()
        } else if (failure?.code === 'no_membership') {
            dispatch(membershipEnded())
        } else if (failure?.code === 'forbidden') {
            // The role has changed, and a sync loads the new one.
            dispatch(syncRequested())
        }
    }
}

function updateConnection(isOnline: boolean): AppThunk {
    return (dispatch, getState) => {
        if (isOnline === getState().sync.isOnline) {
            return
        }
        dispatch(connectionChanged(isOnline))
        if (isOnline) {
            dispatch(syncRequested())
            dispatch(invalidateAllQueries())
        }
    }
}
