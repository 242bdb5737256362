import { useAppSelector } from '../store/hooks'
import { selectWaitingCount } from '../store/slices/sync'

/** Counts the waiting and refused actions and photos, which ending the session deletes. */
export function useUnsentCount(): number {
    return useAppSelector(
        (state) => selectWaitingCount(state) + state.sync.refusedCount,
    )
}
