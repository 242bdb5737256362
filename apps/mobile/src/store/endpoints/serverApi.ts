import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react'
import type { Failure } from '../../api/ApiError'

/** The requests that need a connection. Each area adds its own with `injectEndpoints`. */
export const serverApi = createApi({
    reducerPath: 'serverApi',
    baseQuery: fakeBaseQuery<Failure>(),
    // `Activity` is invalidated when an item changes, and both when the directory changes.
    tagTypes: ['Activity', 'Team'],
    refetchOnMountOrArgChange: true,
    endpoints: () => ({}),
})
