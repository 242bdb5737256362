import type { BaseQueryApi } from '@reduxjs/toolkit/query'
import { toFailure, type Failure } from '../../api/ApiError'
import type { Dependencies } from '../Dependencies'

type QueryFn<Argument, Result> = (
    argument: Argument,
    api: BaseQueryApi,
) => Promise<{ data: Result } | { error: Failure }>

/** Adapts `load`, which rejects on failure, to an RTK Query `queryFn`. */
export function createQueryFn<Argument, Result>(
    load: (dependencies: Dependencies, argument: Argument) => Promise<Result>,
): QueryFn<Argument, Result> {
    return async (argument, api) => {
        try {
            return { data: await load(api.extra as Dependencies, argument) }
        } catch (error) {
            return { error: toFailure(error) }
        }
    }
}

/** The `infiniteQueryOptions` of every list with a cursor. */
export const CURSOR_PAGING = {
    initialPageParam: null,
    getNextPageParam: (page: { nextCursor: string | null }): string | null =>
        page.nextCursor,
}
