import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react'
import type { ItemDetail } from '@tapcrib/domain'
import type { Failure } from '../../api/ApiError'
import { createQueryFn } from './createQueryFn'

/** A cache miss waits for the server, which in `itemApi` would delay the invalidation of every list. */
export const itemDetailApi = createApi({
    reducerPath: 'itemDetailApi',
    baseQuery: fakeBaseQuery<Failure>(),
    tagTypes: ['Item'],
    endpoints: (build) => ({
        findItem: build.query<ItemDetail | null, string>({
            queryFn: createQueryFn(({ getRepository }, itemId) =>
                getRepository().findItem(itemId),
            ),
            providesTags: ['Item'],
        }),
    }),
})

export const { useFindItemQuery } = itemDetailApi
