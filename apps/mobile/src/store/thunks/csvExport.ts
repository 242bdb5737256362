import {
    MAX_PAGE_SIZE,
    type EventFilter,
    type Item,
    type Page,
    type ReportType,
} from '@tapcrib/domain'
import { ApiError } from '../../api/ApiError'
import type { Directory } from '../../repositories/ItemRepository'
import { sumItemCounts } from '../../utils/sumItemCounts'
import type { AppThunk } from '../types'
import { requestSyncAndWait } from './sync'

export interface ExportPage<Row> extends Page<Row> {
    /** Set on the first page. */
    totalCount?: number
}

/** `cursor` is undefined for the first page. */
export type PageLoader<Row> = (
    cursor: string | undefined,
    signal: AbortSignal,
) => AppThunk<Promise<ExportPage<Row>>>

/** Syncs first, so that the export has this phone's waiting changes and every current name. */
export function prepareExport(): AppThunk<Promise<Directory>> {
    return async (dispatch, getState, { getRepository }) => {
        await dispatch(requestSyncAndWait())
        const { syncedAt, failure } = getState().sync
        // Until a sync completes, the cache has only some of the items.
        if (failure && syncedAt === null) {
            throw new ApiError(failure)
        }
        return getRepository().getDirectory()
    }
}

export function createReportLoader<Row>(
    type: ReportType | 'audit-log',
    filter: EventFilter,
): PageLoader<Row> {
    return (cursor, signal) =>
        (_dispatch, _getState, { apiClient }) =>
            apiClient.sendRequest('GET', `/reports/${type}`, {
                query: {
                    ...filter,
                    cursor,
                    limit: MAX_PAGE_SIZE,
                    rowsOnly: cursor !== undefined,
                },
                signal,
            })
}

export function createItemLoader(siteId: string | undefined): PageLoader<Item> {
    return (cursor) =>
        async (_dispatch, _getState, { getRepository }) => {
            const repository = getRepository()
            const page = await repository.listItems({
                siteId,
                cursor,
                limit: MAX_PAGE_SIZE,
            })
            if (cursor !== undefined) {
                return page
            }
            const counts = await repository.countItems({ siteId })
            return { ...page, totalCount: sumItemCounts(counts) }
        }
}

export function createArrayLoader<Row>(rows: Row[]): PageLoader<Row> {
    return () => () => Promise.resolve({ rows, nextCursor: null })
}
