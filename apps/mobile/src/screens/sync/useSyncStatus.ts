import { useTranslation } from 'react-i18next'
import type { IconName } from '../../components/AppIcon'
import { useIsToday } from '../../hooks/useIsToday'
import { useDateFormat } from '../../i18n/useDateFormat'
import { useCountItemsQuery } from '../../store/endpoints/itemApi'
import { useAppSelector } from '../../store/hooks'
import { selectWaitingCount } from '../../store/slices/sync'
import type { RootState } from '../../store/types'
import type { Tone } from '../../theme/theme'
import { sumItemCounts } from '../../utils/sumItemCounts'

const STYLE_BY_STATUS = {
    storageOff: { icon: 'cloud-outline', tone: 'neutral' },
    offline: { icon: 'cloud-off-outline', tone: 'neutral' },
    offlineBeforeFirstSync: { icon: 'cloud-off-outline', tone: 'neutral' },
    failed: { icon: 'cloud-alert-outline', tone: 'danger' },
    firstSync: { icon: 'cloud-download-outline', tone: 'info' },
    refused: { icon: 'cloud-alert-outline', tone: 'warning' },
    sending: { icon: 'cloud-upload-outline', tone: 'info' },
    upToDate: { icon: 'cloud-check-outline', tone: 'success' },
} satisfies Record<string, { icon: IconName; tone: Tone }>

export interface SyncStatus {
    icon: IconName
    tone: Tone
    title: string
    hint: string
    /** Null until the first sync completes, and with offline storage off. */
    lastSyncText: string | null
}

export function useSyncStatus(): SyncStatus {
    const { t } = useTranslation()
    const status = useAppSelector(selectStatus)
    const { currentData: counts } = useCountItemsQuery(
        {},
        { skip: status !== 'upToDate' },
    )
    const count = counts ? sumItemCounts(counts) : 0

    return {
        ...STYLE_BY_STATUS[status],
        title: t(`sync.status.${status}.title`),
        hint:
            count > 0
                ? t('sync.storedItems', { count })
                : t(`sync.status.${status}.hint`),
        lastSyncText: useLastSyncText(),
    }
}

function useLastSyncText(): string | null {
    const { t } = useTranslation()
    const { formatTimeOfDay, formatDateTime } = useDateFormat()
    const syncedAt = useAppSelector((state) => state.sync.syncedAt)
    const isToday = useIsToday(syncedAt)

    if (syncedAt === null) {
        return null
    }
    return isToday
        ? t('sync.lastSyncToday', { time: formatTimeOfDay(syncedAt) })
        : t('sync.lastSync', { time: formatDateTime(syncedAt) })
}

function selectStatus(state: RootState): keyof typeof STYLE_BY_STATUS {
    const { isOnline, failure, syncedAt, refusedCount, unsentUploads } =
        state.sync
    if (!state.preferences.isOfflineStorageOn) {
        return 'storageOff'
    }
    if (!isOnline) {
        return syncedAt === null ? 'offlineBeforeFirstSync' : 'offline'
    }
    if (failure || unsentUploads.some(({ status }) => status === 'failed')) {
        return 'failed'
    }
    if (syncedAt === null) {
        return 'firstSync'
    }
    if (
        refusedCount > 0 ||
        unsentUploads.some(({ status }) => status === 'rejected')
    ) {
        return 'refused'
    }
    return selectWaitingCount(state) > 0 ? 'sending' : 'upToDate'
}
