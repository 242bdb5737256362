import type { ReactNode } from 'react'
import { useIsCacheIncomplete } from '../../hooks/useIsCacheIncomplete'
import { useAppSelector } from '../../store/hooks'
import { FailureState } from '../feedback/FailureState'
import { SkeletonRows } from '../feedback/Skeleton'

interface AfterFirstSyncProps {
    readonly skeleton?: ReactNode
    readonly children?: ReactNode
}

/** Wraps an empty state, which would be untrue while the cache is incomplete. */
export function AfterFirstSync({
    skeleton = <SkeletonRows />,
    children,
}: AfterFirstSyncProps): ReactNode {
    const isCacheIncomplete = useIsCacheIncomplete()
    const failure = useAppSelector((state) => state.sync.failure)

    if (!isCacheIncomplete) {
        return children
    }
    return failure ? <FailureState error={failure} /> : skeleton
}
