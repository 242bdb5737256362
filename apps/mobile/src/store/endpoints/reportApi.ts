import {
    countDaysBetween,
    type EventReportRow,
    type EventReportSummary,
    type IsoDate,
    type OverdueReportRow,
    type OverdueReportSummary,
    type Page,
    type PageRequest,
    type ReportFilter,
    type ReportType,
} from '@tapcrib/domain'
import type { Dependencies } from '../Dependencies'
import { createQueryFn, CURSOR_PAGING } from './createQueryFn'
import { fetchWithFallback, type MaybeStored } from './fetchWithFallback'
import { serverApi } from './serverApi'

export type ReportRow = EventReportRow | OverdueReportRow
export type ReportSummary = EventReportSummary | OverdueReportSummary

/** Only the first page has the summary. */
type ReportPage = Page<ReportRow> | (Page<ReportRow> & ReportSummary)

interface ReportRequest {
    type: ReportType
    filter: ReportFilter
    today: IsoDate
}

export const { useGetReportInfiniteQuery } = serverApi.injectEndpoints({
    endpoints: (build) => ({
        getReport: build.infiniteQuery<
            MaybeStored<ReportPage>,
            ReportRequest,
            string | null
        >({
            infiniteQueryOptions: CURSOR_PAGING,
            queryFn: createQueryFn((dependencies, { queryArg, pageParam }) =>
                fetchReportPage(dependencies, queryArg, pageParam),
            ),
            providesTags: ['Activity'],
        }),
    }),
})

function fetchReportPage(
    dependencies: Dependencies,
    request: ReportRequest,
    cursor: string | null,
): Promise<MaybeStored<ReportPage>> {
    const path = `/reports/${request.type}`
    const query: ReportFilter & PageRequest = request.filter
    return cursor === null
        ? fetchWithFallback(dependencies, path, query, buildStorageKey(request))
        : dependencies.apiClient.sendRequest('GET', path, {
              query: { ...query, cursor, rowsOnly: true },
          })
}

/** A range that ends today is keyed by its length, so that its response is found on later days. */
function buildStorageKey({ type, filter, today }: ReportRequest): string {
    const { siteId, fromDate, toDate } = filter
    const range =
        fromDate && toDate === today
            ? countDaysBetween(fromDate, toDate)
            : [fromDate, toDate]
    return JSON.stringify(['report', type, siteId, range])
}
