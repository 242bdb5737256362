import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/feedback/Notice'
import { WriteBlockedNotice } from '../../components/sync/WriteBlockedNotice'
import { useIsOffline } from '../../hooks/useIsOffline'
import { useIsWriteBlocked } from '../../hooks/useIsWriteBlocked'
import { useDateFormat } from '../../i18n/useDateFormat'
import { useAppSelector } from '../../store/hooks'

/** The site selector takes the space that other headers give to `ConnectionBadge`. */
export function InventoryOfflineNotice(): ReactNode {
    const { t } = useTranslation()
    const { formatDateTime } = useDateFormat()
    const isOffline = useIsOffline()
    const isBlocked = useIsWriteBlocked()
    const syncedAt = useAppSelector((state) => state.sync.syncedAt)

    if (isBlocked) {
        return <WriteBlockedNotice />
    }
    return (
        isOffline &&
        syncedAt !== null && (
            <Notice
                tone="neutral"
                icon="cloud-off-outline"
                title={t('common.lastLoaded', {
                    time: formatDateTime(syncedAt),
                })}
            />
        )
    )
}
