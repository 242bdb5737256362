import type { MaintenanceReport } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge } from '../../components/feedback/Badge'
import { STATUS_STYLES } from '../../components/items/StatusBadge'
import { WaitingBadge } from '../../components/sync/WaitingBadge'
import { useListPendingEventsQuery } from '../../store/endpoints/itemApi'

const STATE_STYLES = {
    open: { tone: 'info', icon: 'record-circle-outline' },
    closed: { tone: 'success', icon: 'check' },
} as const

interface ReportBadgesProps {
    readonly report: MaintenanceReport
    /** A list names the state once, above its rows. */
    readonly isStateHidden?: boolean
}

export function ReportBadges({
    report,
    isStateHidden,
}: ReportBadgesProps): ReactNode {
    const { t } = useTranslation()
    const { data: pendingEvents = [] } = useListPendingEventsQuery(undefined)
    const isWaiting = pendingEvents.some(
        ({ reportId }) => reportId === report.id,
    )
    const isOutOfService = report.state === 'open' && report.outOfService

    if (isStateHidden && !isWaiting && !isOutOfService) {
        return null
    }
    return (
        <View style={styles.badges}>
            {!isStateHidden && (
                <Badge
                    {...STATE_STYLES[report.state]}
                    label={t(`maintenance.states.${report.state}`)}
                />
            )}
            {isOutOfService && (
                <Badge
                    {...STATUS_STYLES.maintenance}
                    label={t('items.notices.outOfService')}
                />
            )}
            {isWaiting && <WaitingBadge />}
        </View>
    )
}

const styles = StyleSheet.create({
    badges: { marginTop: 4, flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
})
