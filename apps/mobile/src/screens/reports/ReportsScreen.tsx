import { getLastDays, type DateRange, type ReportType } from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FailureState } from '../../components/feedback/FailureState'
import { PagedList } from '../../components/layout/PagedList'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { TabScreen } from '../../components/layout/TabScreen'
import { StoredDataNotice } from '../../components/sync/StoredDataNotice'
import { useMembership } from '../../context/MemberContext'
import type { MaybeStored } from '../../store/endpoints/fetchWithFallback'
import {
    useGetReportInfiniteQuery,
    type ReportSummary,
} from '../../store/endpoints/reportApi'
import { EmptyReport } from './EmptyReport'
import { ExportReportButton } from './ExportReportButton'
import { ReportChips } from './ReportChips'
import { ReportSkeleton } from './ReportSkeleton'
import { ReportTableHeader, ReportTableRow } from './ReportTable'
import { SummaryCard } from './SummaryCard'

const DEFAULT_DAY_COUNT = 7

export function ReportsScreen(): ReactNode {
    const { t } = useTranslation()
    const { today } = useMembership()
    const [type, setType] = useState<ReportType>('assignments')
    const [siteId, setSiteId] = useState<string>()
    const [range, setRange] = useReportRange(type)
    const filter = { ...range, siteId }
    const query = useGetReportInfiniteQuery({ type, filter, today })
    const pages = query.currentData?.pages ?? []
    const summary = pages.find((page) => 'buckets' in page)

    function renderContent(): ReactNode {
        if (!summary) {
            return query.error ? (
                <FailureState error={query.error} onRetry={query.refetch} />
            ) : (
                <ReportSkeleton />
            )
        }
        if (summary.totalCount === 0) {
            return (
                <>
                    <StoredDataNotice query={query} />
                    <EmptyReport
                        type={type}
                        isFiltered={range !== undefined || siteId !== undefined}
                        onClearFilters={() => {
                            setRange(undefined)
                            setSiteId(undefined)
                        }}
                    />
                </>
            )
        }
        return (
            <PagedList
                key={JSON.stringify([type, filter])}
                query={query}
                rows={pages.flatMap((page) => page.rows)}
                renderRow={(row) => <ReportTableRow type={type} row={row} />}
                header={
                    <>
                        <StoredDataNotice query={query} />
                        <SummaryCard type={type} summary={summary} />
                        <ReportTableHeader type={type} />
                    </>
                }
            />
        )
    }

    return (
        <TabScreen
            header={
                <ScreenHeader title={t('navigation.reports')} navigation="menu">
                    <ExportReportButton
                        type={type}
                        filter={filter}
                        isDisabled={!summary?.totalCount}
                    />
                </ScreenHeader>
            }
        >
            <ReportChips
                type={type}
                range={range && (getStoredRange(summary) ?? range)}
                siteId={siteId}
                onTypeChange={setType}
                onRangeChange={setRange}
                onSiteChange={setSiteId}
            />
            {renderContent()}
        </TabScreen>
    )
}

type RangeState = [
    DateRange | undefined,
    (range: DateRange | undefined) => void,
]

/** The overdue report has its own range, which starts unrestricted so that it hides no item. */
function useReportRange(type: ReportType): RangeState {
    const { today } = useMembership()
    const dueRangeState = useState<DateRange>()
    const [chosen, setChosen] = useState<{ range: DateRange | undefined }>()

    if (type === 'overdue') {
        return dueRangeState
    }
    return [
        chosen ? chosen.range : getLastDays(DEFAULT_DAY_COUNT, today),
        (range) => {
            setChosen({ range })
        },
    ]
}

/** A response that was stored on an earlier day covers other dates than the selected ones. */
function getStoredRange(
    summary: MaybeStored<ReportSummary> | undefined,
): DateRange | undefined {
    return summary?.storedAt && 'range' in summary ? summary.range : undefined
}
