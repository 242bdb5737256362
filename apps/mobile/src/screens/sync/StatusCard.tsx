import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '../../components/AppText'
import { IconCircle } from '../../components/layout/IconCircle'
import { ListRow } from '../../components/layout/ListRow'
import { TonalCard } from '../../components/layout/TonalCard'
import { FirstSyncNotice } from '../../components/sync/FirstSyncNotice'
import { PAGE_MARGIN } from '../../theme/theme'
import type { SyncStatus } from './useSyncStatus'

interface StatusCardProps {
    readonly status: SyncStatus
}

export function StatusCard({ status }: StatusCardProps): ReactNode {
    return (
        <TonalCard style={styles.card}>
            <ListRow
                title={status.title}
                titleVariant="titleMedium"
                subtitle={status.lastSyncText}
                leading={
                    <IconCircle
                        icon={status.icon}
                        tone={status.tone}
                        size={52}
                    />
                }
            />
            <AppText variant="bodyMedium" tone="muted" style={styles.hint}>
                {status.hint}
            </AppText>
            <FirstSyncNotice />
        </TonalCard>
    )
}

const styles = StyleSheet.create({
    card: { marginHorizontal: PAGE_MARGIN, marginTop: 4, paddingTop: 8 },
    hint: { padding: PAGE_MARGIN, paddingTop: 4 },
})
