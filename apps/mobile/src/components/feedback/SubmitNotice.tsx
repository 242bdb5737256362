import type { ReactNode } from 'react'
import type { Failure } from '../../api/ApiError'
import { useIsWriteBlocked } from '../../hooks/useIsWriteBlocked'
import { WriteBlockedNotice } from '../sync/WriteBlockedNotice'
import { FailureNotice } from './FailureNotice'

interface SubmitNoticeProps {
    readonly failure: Failure | null
}

/** Explains why an item action is disabled or has failed. */
export function SubmitNotice({ failure }: SubmitNoticeProps): ReactNode {
    return useIsWriteBlocked() ? (
        <WriteBlockedNotice />
    ) : (
        <FailureNotice failure={failure} />
    )
}
