import {
    canStartAction,
    MAINTENANCE_STATES,
    type ItemDetail,
} from '@tapcrib/domain'
import { router, useLocalSearchParams } from 'expo-router'
import { Fragment, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { RefreshControl, ScrollView, StyleSheet } from 'react-native'
import { ActionButton } from '../../components/controls/ActionButton'
import { MessageState } from '../../components/feedback/MessageState'
import { QueryContent } from '../../components/feedback/QueryContent'
import { ItemRow } from '../../components/items/ItemRow'
import { ItemUnavailableState } from '../../components/items/ItemUnavailableState'
import { ActionBar } from '../../components/layout/ActionBar'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { WriteBlockedNotice } from '../../components/sync/WriteBlockedNotice'
import { useMembership } from '../../context/MemberContext'
import { useIsWriteBlocked } from '../../hooks/useIsWriteBlocked'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'
import { useFindItemQuery } from '../../store/endpoints/itemDetailApi'
import { joinParts } from '../../utils/joinParts'
import { ReportCard } from './ReportCard'

export function ItemReportsScreen(): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()
    const isWriteBlocked = useIsWriteBlocked()
    const { itemId } = useLocalSearchParams<{ itemId: string }>()
    const query = useFindItemQuery(itemId)
    const item = query.data?.item

    return (
        <Screen
            header={<ScreenHeader title={t('navigation.maintenance')} />}
            footer={
                item &&
                canStartAction(member, 'open_maintenance_report', item) && (
                    <ActionBar notice={<WriteBlockedNotice />}>
                        <ActionButton
                            icon="plus"
                            label={t('maintenance.newReport')}
                            isDisabled={isWriteBlocked}
                            onPress={() => {
                                router.navigate(
                                    `/items/${itemId}/maintenance/new`,
                                )
                            }}
                        />
                    </ActionBar>
                )
            }
        >
            <QueryContent query={query}>
                {(detail) =>
                    detail ? (
                        <ItemReports detail={detail} />
                    ) : (
                        <ItemUnavailableState reason="not_found" />
                    )
                }
            </QueryContent>
        </Screen>
    )
}

interface ItemReportsProps {
    readonly detail: ItemDetail
}

function ItemReports({
    detail: { item, maintenanceReports },
}: ItemReportsProps): ReactNode {
    const { t } = useTranslation()
    const pullToRefresh = usePullToRefresh()
    const sections = MAINTENANCE_STATES.map((state) => ({
        state,
        reports: maintenanceReports.filter((report) => report.state === state),
    })).filter(({ reports }) => reports.length > 0)

    return (
        <ScrollView
            contentContainerStyle={styles.content}
            refreshControl={<RefreshControl {...pullToRefresh} />}
        >
            <ItemRow item={item} />
            {sections.map(({ state, reports }) => (
                <Fragment key={state}>
                    <SectionHeader
                        title={joinParts([
                            t(`maintenance.states.${state}`),
                            String(reports.length),
                        ])}
                    />
                    {reports.map((report) => (
                        <ReportCard key={report.id} report={report} />
                    ))}
                </Fragment>
            ))}
            {sections.length === 0 && (
                <MessageState
                    icon="wrench-outline"
                    title={t('maintenance.empty.item.title')}
                    hint={t('maintenance.empty.item.hint')}
                />
            )}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingBottom: 16 },
})
