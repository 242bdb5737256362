import {
    formatIsoDate,
    type MaintenanceReport,
    type MaintenanceType,
} from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { IconName } from '../../components/AppIcon'
import { AppText } from '../../components/AppText'
import { ListRow } from '../../components/layout/ListRow'
import { TonalCard } from '../../components/layout/TonalCard'
import { RowTile } from '../../components/photos/RowTile'
import { useMembership } from '../../context/MemberContext'
import { useDateFormat } from '../../i18n/useDateFormat'
import { PAGE_MARGIN } from '../../theme/theme'
import { joinParts } from '../../utils/joinParts'
import { ReportBadges } from './ReportBadges'

const ICON_BY_TYPE: Record<MaintenanceType, IconName> = {
    fault: 'wrench-outline',
    inspection: 'clipboard-search-outline',
    repair: 'wrench-check-outline',
}

interface ReportCardProps {
    /** With `itemName` in a list of several items. */
    readonly report: MaintenanceReport & { itemName?: string }
}

/** A row of a report list, which opens the report's page. */
export function ReportCard({ report }: ReportCardProps): ReactNode {
    const { t } = useTranslation()
    const { getMemberName } = useMembership()
    const { formatDate } = useDateFormat()
    const typeName = t(`maintenance.types.${report.type}`)
    const dateText = formatDate(formatIsoDate(new Date(report.createdAt)))

    return (
        <TonalCard style={styles.card}>
            <ListRow
                isSpacious
                title={report.itemName ?? typeName}
                titleVariant="titleMedium"
                subtitle={joinParts([
                    report.itemName !== undefined && typeName,
                    getMemberName(report.createdBy),
                    dateText,
                ])}
                detail={
                    <>
                        <AppText variant="bodyMedium" numberOfLines={2}>
                            {report.description}
                        </AppText>
                        <ReportBadges report={report} isStateHidden />
                    </>
                }
                leading={
                    <View style={styles.tile}>
                        <RowTile
                            icon={ICON_BY_TYPE[report.type]}
                            photoKey={report.photoKeys[0]}
                        />
                    </View>
                }
                onPress={() => {
                    router.navigate(
                        `/items/${report.itemId}/maintenance/${report.id}`,
                    )
                }}
            />
        </TonalCard>
    )
}

const styles = StyleSheet.create({
    card: { marginHorizontal: PAGE_MARGIN, marginVertical: 4 },
    tile: { alignSelf: 'flex-start' },
})
