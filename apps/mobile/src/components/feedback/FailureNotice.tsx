import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { isNetworkFailure, type Failure } from '../../api/ApiError'
import { describeFailure } from '../../i18n/describeFailure'
import { Notice } from './Notice'

interface FailureNoticeProps {
    readonly failure: Failure | null
}

export function FailureNotice({ failure }: FailureNoticeProps): ReactNode {
    const { t } = useTranslation()

    return (
        failure && (
            <Notice
                tone="danger"
                icon={
                    isNetworkFailure(failure)
                        ? 'cloud-off-outline'
                        : 'alert-circle-outline'
                }
                title={describeFailure(t, failure)}
            />
        )
    )
}
