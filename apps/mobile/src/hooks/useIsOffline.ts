import { useAppSelector } from '../store/hooks'

export function useIsOffline(): boolean {
    return useAppSelector((state) => !state.sync.isOnline)
}
