import type { Conflict, ConflictPage, ConflictState } from '@tapcrib/domain'
import { createQueryFn, CURSOR_PAGING } from './createQueryFn'
import { serverApi } from './serverApi'

export const {
    useCountOpenConflictsQuery,
    useListConflictsInfiniteQuery,
    useReviewConflictMutation,
} = serverApi.injectEndpoints({
    endpoints: (build) => ({
        countOpenConflicts: build.query<number, undefined>({
            queryFn: createQueryFn(async ({ apiClient }) => {
                const page = await apiClient.sendRequest<ConflictPage>(
                    'GET',
                    '/conflicts',
                    { query: { state: 'open', limit: 1 } },
                )
                return page.openCount
            }),
            providesTags: ['Activity'],
        }),
        listConflicts: build.infiniteQuery<
            ConflictPage,
            ConflictState,
            string | null
        >({
            infiniteQueryOptions: CURSOR_PAGING,
            queryFn: createQueryFn(({ apiClient }, { queryArg, pageParam }) =>
                apiClient.sendRequest<ConflictPage>('GET', '/conflicts', {
                    query: { state: queryArg, cursor: pageParam ?? undefined },
                }),
            ),
            providesTags: ['Activity'],
        }),
        reviewConflict: build.mutation<Conflict, string>({
            queryFn: createQueryFn(({ apiClient }, conflictId) =>
                apiClient.sendRequest<Conflict>(
                    'POST',
                    `/conflicts/${conflictId}/review`,
                ),
            ),
            invalidatesTags: (conflict) => (conflict ? ['Activity'] : []),
        }),
    }),
})
