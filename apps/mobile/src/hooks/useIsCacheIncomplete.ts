import { useAppSelector } from '../store/hooks'

/** Returns true while lists come from a cache whose first sync has not completed. */
export function useIsCacheIncomplete(): boolean {
    return useAppSelector(
        (state) =>
            state.preferences.isOfflineStorageOn &&
            state.sync.syncedAt === null,
    )
}
