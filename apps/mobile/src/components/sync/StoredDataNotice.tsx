import type { IsoTimestamp } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useIsOffline } from '../../hooks/useIsOffline'
import { useDateFormat } from '../../i18n/useDateFormat'
import { Notice } from '../feedback/Notice'
import { PageBlock } from '../layout/PageBlock'

interface StoredDataNoticeProps {
    /** An infinite query whose pages come from `fetchWithFallback`. */
    readonly query: {
        currentData?: { pages: { storedAt?: IsoTimestamp }[] }
        error?: unknown
        fulfilledTimeStamp?: number
    }
}

/** Says when the displayed data was loaded, if it cannot be refreshed now. */
export function StoredDataNotice({ query }: StoredDataNoticeProps): ReactNode {
    const { t } = useTranslation()
    const { formatDateTime } = useDateFormat()
    const isOffline = useIsOffline()
    const { currentData, error, fulfilledTimeStamp } = query
    const fulfilledAt =
        (error || isOffline) && fulfilledTimeStamp
            ? new Date(fulfilledTimeStamp).toISOString()
            : undefined
    const loadedAt = currentData?.pages[0]?.storedAt ?? fulfilledAt

    return (
        loadedAt !== undefined && (
            <PageBlock style={styles.block}>
                <Notice
                    tone="neutral"
                    icon={
                        isOffline ? 'cloud-off-outline' : 'cloud-alert-outline'
                    }
                    title={t(
                        isOffline ? 'common.lastLoaded' : 'sync.notRefreshed',
                        {
                            time: formatDateTime(loadedAt),
                        },
                    )}
                />
            </PageBlock>
        )
    )
}

const styles = StyleSheet.create({
    block: { paddingVertical: 8 },
})
