import type { ConflictPage } from '@tapcrib/domain'
import { createQueryFn } from './createQueryFn'
import { serverApi } from './serverApi'

export const { useCountOpenConflictsQuery } = serverApi.injectEndpoints({
    endpoints: (build) => ({
        countOpenConflicts: build.query<number, undefined>({
            queryFn: createQueryFn(async ({ apiClient }) => {
                const page = await apiClient.sendRequest<ConflictPage>(
                    'GET',
                    '/conflicts',
                    {
                        query: { state: 'open', limit: 1 },
                    },
                )
                return page.openCount
            }),
            providesTags: ['Activity'],
        }),
    }),
})
