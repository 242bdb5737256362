import { useEffect } from 'react'
import { useServices } from '../../context/ServicesContext'
import { useAppDispatch } from '../../store/hooks'
import { refreshMembership } from '../../store/thunks/membership'

/** Checks on mount and on foreground if the user has joined an organisation on another phone. */
export function useMembershipRefresh(): void {
    const dispatch = useAppDispatch()
    const { lifecycle } = useServices()

    useEffect(() => {
        function checkMembership(): void {
            // After a failure, Create and Join still detect an existing membership.
            dispatch(refreshMembership()).catch(() => undefined)
        }

        checkMembership()
        return lifecycle.onForegroundChange((isForeground) => {
            if (isForeground) {
                checkMembership()
            }
        })
    }, [dispatch, lifecycle])
}
