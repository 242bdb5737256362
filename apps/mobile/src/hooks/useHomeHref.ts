import { useAppSelector } from '../store/hooks'
import { selectMembership, selectToken } from '../store/slices/session'

/** Returns the first route of the current session state. */
export function useHomeHref(): string {
    return useAppSelector((state) => {
        if (selectToken(state) === null) {
            return '/sign-in'
        }
        return selectMembership(state) ? '/' : '/welcome'
    })
}
