import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useIsWriteBlocked } from '../../hooks/useIsWriteBlocked'
import { Notice } from '../feedback/Notice'

/** Renders nothing unless the app is offline with offline storage off. */
export function WriteBlockedNotice(): ReactNode {
    const { t } = useTranslation()
    return (
        useIsWriteBlocked() && (
            <Notice
                tone="warning"
                icon="cloud-off-outline"
                title={t('errors.writeBlocked')}
            />
        )
    )
}
