import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react'
import { idField, type ItemDetail } from '@tapcrib/domain'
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
                // `itemId` can be any text from a link.
                idField.isValidSync(itemId)
                    ? getRepository().findItem(itemId)
                    : Promise.resolve(null),
            ),
            providesTags: ['Item'],
        }),
    }),
})

export const { useFindItemQuery } = itemDetailApi
