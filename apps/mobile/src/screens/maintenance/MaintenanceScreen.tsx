import {
    hasPermission,
    MAINTENANCE_STATES,
    type MaintenanceFilter,
    type MaintenanceState,
} from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ActionButton } from '../../components/controls/ActionButton'
import { ChipRow } from '../../components/controls/ChipRow'
import { SegmentedControl } from '../../components/controls/SegmentedControl'
import { MessageState } from '../../components/feedback/MessageState'
import { QueryContent } from '../../components/feedback/QueryContent'
import { SkeletonRows } from '../../components/feedback/Skeleton'
import { SiteChip } from '../../components/items/SiteChip'
import { PageBlock } from '../../components/layout/PageBlock'
import { PagedList } from '../../components/layout/PagedList'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { AfterFirstSync } from '../../components/sync/AfterFirstSync'
import { ConnectionBadge } from '../../components/sync/ConnectionBadge'
import { useMembership } from '../../context/MemberContext'
import { useListMaintenanceReportsInfiniteQuery } from '../../store/endpoints/itemApi'
import { ReportCard } from './ReportCard'

export function MaintenanceScreen(): ReactNode {
    const { t } = useTranslation()
    const { member, sites } = useMembership()
    const [state, setState] = useState<MaintenanceState>('open')
    const [siteId, setSiteId] = useState<string>()
    const isOpenList = state === 'open'

    const emptyState = (
        <MessageState
            icon={isOpenList ? 'check' : 'wrench-outline'}
            tone={isOpenList ? 'success' : undefined}
            title={t(`maintenance.empty.${state}.title`)}
            hint={t(`maintenance.empty.${state}.hint`)}
        >
            <ActionButton
                variant="tonal"
                label={t(
                    siteId
                        ? 'common.clearFilters'
                        : `maintenance.empty.${state}.action`,
                )}
                onPress={() => {
                    if (siteId) {
                        setSiteId(undefined)
                    } else {
                        setState(isOpenList ? 'closed' : 'open')
                    }
                }}
            />
        </MessageState>
    )

    return (
        <Screen
            header={
                <ScreenHeader title={t('navigation.maintenance')}>
                    <ConnectionBadge />
                </ScreenHeader>
            }
        >
            <PageBlock style={styles.filters}>
                <SegmentedControl
                    label={t('events.fields.status')}
                    segments={MAINTENANCE_STATES.map((value) => ({
                        value,
                        label: t(`maintenance.states.${value}`),
                    }))}
                    value={state}
                    onChange={setState}
                />
                {hasPermission(member, 'readAllItems') && sites.length > 1 && (
                    <ChipRow layout="wrap">
                        <SiteChip siteId={siteId} onChange={setSiteId} />
                    </ChipRow>
                )}
            </PageBlock>
            <ReportList
                key={[state, siteId].join()}
                filter={{ state, siteId }}
                emptyState={emptyState}
            />
        </Screen>
    )
}

interface ReportListProps {
    readonly filter: MaintenanceFilter
    readonly emptyState: ReactNode
}

function ReportList({ filter, emptyState }: ReportListProps): ReactNode {
    const query = useListMaintenanceReportsInfiniteQuery(filter)
    const reports = query.data?.pages.flatMap((page) => page.rows) ?? []

    if (reports.length === 0) {
        const skeleton = (
            <SkeletonRows cardHeights={[120, 120, 120]} rowCount={0} />
        )
        return (
            <QueryContent query={query} skeleton={skeleton}>
                {() => (
                    <AfterFirstSync skeleton={skeleton}>
                        {emptyState}
                    </AfterFirstSync>
                )}
            </QueryContent>
        )
    }
    return (
        <PagedList
            query={query}
            rows={reports}
            renderRow={(report) => <ReportCard report={report} />}
        />
    )
}

const styles = StyleSheet.create({
    filters: { paddingTop: 4, paddingBottom: 8, gap: 6 },
})
