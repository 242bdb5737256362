import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { Failure } from '../../api/ApiError'
import { useIsOffline } from '../../hooks/useIsOffline'
import { FailureNotice } from './FailureNotice'
import { Notice } from './Notice'

interface RequestNoticeProps {
    readonly failure?: Failure | null
}

/** Explains why a change that needs the server is disabled or has failed. */
export function RequestNotice({
    failure = null,
}: RequestNoticeProps): ReactNode {
    const { t } = useTranslation()

    return useIsOffline() ? (
        <Notice
            tone="warning"
            icon="cloud-off-outline"
            title={t('errors.needsConnection')}
        />
    ) : (
        <FailureNotice failure={failure} />
    )
}
