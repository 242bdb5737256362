import type { AuditEvent, EventFilter, Page } from '@tapcrib/domain'
import { createQueryFn, CURSOR_PAGING } from './createQueryFn'
import { fetchWithFallback, type MaybeStored } from './fetchWithFallback'
import { serverApi } from './serverApi'

export const { useListEventsInfiniteQuery } = serverApi.injectEndpoints({
    endpoints: (build) => ({
        listEvents: build.infiniteQuery<
            MaybeStored<Page<AuditEvent>>,
            EventFilter,
            string | null
        >({
            infiniteQueryOptions: CURSOR_PAGING,
            queryFn: createQueryFn((dependencies, { queryArg, pageParam }) =>
                fetchWithFallback<Page<AuditEvent>>(dependencies, '/events', {
                    ...queryArg,
                    cursor: pageParam ?? undefined,
                }),
            ),
            providesTags: ['Activity'],
        }),
    }),
})
