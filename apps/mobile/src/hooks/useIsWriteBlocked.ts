import { useAppSelector } from '../store/hooks'

/** Returns true while the app is offline and offline storage is off. */
export function useIsWriteBlocked(): boolean {
    return useAppSelector(
        (state) =>
            !state.sync.isOnline && !state.preferences.isOfflineStorageOn,
    )
}
