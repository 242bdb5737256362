import {
    hasActionPermission,
    type Item,
    type MaintenanceReport,
} from '@tapcrib/domain'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { RefreshControl, ScrollView, StyleSheet } from 'react-native'
import { AppText } from '../../components/AppText'
import { ActionButton } from '../../components/controls/ActionButton'
import { QueryContent } from '../../components/feedback/QueryContent'
import { ItemRow } from '../../components/items/ItemRow'
import { ItemUnavailableState } from '../../components/items/ItemUnavailableState'
import { ActionBar } from '../../components/layout/ActionBar'
import { IconCircle } from '../../components/layout/IconCircle'
import { ListRow } from '../../components/layout/ListRow'
import { PageBlock } from '../../components/layout/PageBlock'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { TonalCard } from '../../components/layout/TonalCard'
import { PhotoStrip } from '../../components/photos/PhotoStrip'
import { WriteBlockedNotice } from '../../components/sync/WriteBlockedNotice'
import { useMembership } from '../../context/MemberContext'
import { useIsWriteBlocked } from '../../hooks/useIsWriteBlocked'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'
import { useDateFormat } from '../../i18n/useDateFormat'
import { useFindItemQuery } from '../../store/endpoints/itemDetailApi'
import { openItem } from '../../utils/itemNavigation'
import { ReportBadges } from './ReportBadges'

export function ReportScreen(): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()
    const isWriteBlocked = useIsWriteBlocked()
    const { itemId, reportId } = useLocalSearchParams<{
        itemId: string
        reportId: string
    }>()
    const query = useFindItemQuery(itemId)
    const report = query.data?.maintenanceReports.find(
        ({ id }) => id === reportId,
    )
    const canClose =
        report?.state === 'open' &&
        hasActionPermission(member, 'close_maintenance_report')

    return (
        <Screen
            header={
                <ScreenHeader
                    title={t(
                        report
                            ? `maintenance.types.${report.type}`
                            : 'navigation.maintenance',
                    )}
                />
            }
            footer={
                canClose && (
                    <ActionBar notice={<WriteBlockedNotice />}>
                        <ActionButton
                            icon="check"
                            label={t('maintenance.close.title')}
                            isDisabled={isWriteBlocked}
                            onPress={() => {
                                router.navigate(
                                    `/items/${itemId}/maintenance/${reportId}/close`,
                                )
                            }}
                        />
                    </ActionBar>
                )
            }
        >
            <QueryContent query={query}>
                {(detail) => {
                    if (!detail || !report) {
                        return (
                            <ItemUnavailableState
                                reason={
                                    detail ? 'report_not_found' : 'not_found'
                                }
                            />
                        )
                    }
                    return <ReportContent item={detail.item} report={report} />
                }}
            </QueryContent>
        </Screen>
    )
}

interface ReportContentProps {
    readonly item: Item
    readonly report: MaintenanceReport
}

function ReportContent({ item, report }: ReportContentProps): ReactNode {
    const { t } = useTranslation()
    const { getMemberName } = useMembership()
    const { formatDateTime } = useDateFormat()
    const pullToRefresh = usePullToRefresh()

    return (
        <ScrollView
            contentContainerStyle={styles.content}
            refreshControl={<RefreshControl {...pullToRefresh} />}
        >
            <PageBlock style={styles.summary}>
                <TonalCard>
                    <ItemRow
                        item={item}
                        badge={null}
                        isSpacious
                        onPress={() => {
                            openItem(item.id)
                        }}
                    />
                </TonalCard>
                <ReportBadges report={report} />
                <AppText variant="bodyLarge" selectable>
                    {report.description}
                </AppText>
                <PhotoStrip photoKeys={report.photoKeys} />
            </PageBlock>
            <SectionHeader title={t('items.history')} />
            {report.closedAt !== null && (
                <ListRow
                    title={t('maintenance.closedBy', {
                        member: getMemberName(report.closedBy),
                    })}
                    subtitle={formatDateTime(report.closedAt)}
                    detail={
                        report.closingNote !== null && (
                            <AppText variant="bodyMedium" selectable>
                                {t('events.note', { note: report.closingNote })}
                            </AppText>
                        )
                    }
                    leading={<IconCircle icon="check" tone="success" />}
                />
            )}
            <ListRow
                title={t('maintenance.reportedBy', {
                    member: getMemberName(report.createdBy),
                })}
                subtitle={formatDateTime(report.createdAt)}
                leading={<IconCircle icon="wrench-outline" tone="warning" />}
            />
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    content: { paddingTop: 4, paddingBottom: 16 },
    summary: { paddingBottom: 8 },
})
