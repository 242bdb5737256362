import { useAppDispatch } from '../store/hooks'
import { invalidateAllQueries } from '../store/thunks/invalidation'
import { requestSyncAndWait } from '../store/thunks/sync'
import { useAsyncTask } from './useAsyncTask'

interface PullToRefresh {
    refreshing: boolean
    onRefresh: () => void
}

/** Returns the props of a list or a `RefreshControl`. */
export function usePullToRefresh(): PullToRefresh {
    const dispatch = useAppDispatch()
    const { isRunning, runTask } = useAsyncTask()

    return {
        refreshing: isRunning,
        onRefresh: () => {
            dispatch(invalidateAllQueries())
            void runTask(() => dispatch(requestSyncAndWait()))
        },
    }
}
