import type { EventFilter, LocalEvent, Page } from '@tapcrib/domain'
import { createQueryFn, CURSOR_PAGING } from './createQueryFn'
import { fetchWithFallback, type MaybeStored } from './fetchWithFallback'
import { serverApi } from './serverApi'

export const { useListEventsInfiniteQuery } = serverApi.injectEndpoints({
    endpoints: (build) => ({
        listEvents: build.infiniteQuery<
            MaybeStored<Page<LocalEvent>>,
            EventFilter,
            string | null
        >({
            infiniteQueryOptions: CURSOR_PAGING,
            queryFn: createQueryFn((dependencies, { queryArg, pageParam }) =>
                fetchWithFallback<Page<LocalEvent>>(dependencies, '/events', {
                    ...queryArg,
                    cursor: pageParam ?? undefined,
                }),
            ),
            providesTags: ['Activity'],
        }),
    }),
})
