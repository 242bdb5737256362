import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react'
import type {
    CategoryCount,
    HolderCount,
    Item,
    ItemCounts,
    ItemCountsQuery,
    ItemDetail,
    ItemFilter,
    MaintenanceFilter,
    MaintenanceReportSummary,
    Page,
} from '@tapcrib/domain'
import type { Failure } from '../../api/ApiError'
import type { Directory, PendingEvent } from '../../repositories/ItemRepository'
import { listAllItems } from '../../repositories/listAllItems'
import { createQueryFn, CURSOR_PAGING } from './createQueryFn'

/**
 * The lists that `ItemRepository` answers. RTK Query delays an invalidation until
 * the API's pending queries settle, so network-only reads belong in `serverApi`.
 */
export const itemApi = createApi({
    reducerPath: 'itemApi',
    baseQuery: fakeBaseQuery<Failure>(),
    tagTypes: ['Directory', 'ItemList'],
    endpoints: (build) => ({
        getDirectory: build.query<Directory, undefined>({
            queryFn: createQueryFn(({ getRepository }) =>
                getRepository().getDirectory(),
            ),
            providesTags: ['Directory'],
        }),
        /** Omits the ids of items that the member cannot read. */
        findItems: build.query<ItemDetail[], string[]>({
            queryFn: createQueryFn(({ getRepository }, itemIds) =>
                getRepository().findItems(itemIds),
            ),
            providesTags: ['ItemList'],
        }),
        listItems: build.infiniteQuery<Page<Item>, ItemFilter, string | null>({
            infiniteQueryOptions: CURSOR_PAGING,
            queryFn: createQueryFn(
                ({ getRepository }, { queryArg, pageParam }) =>
                    getRepository().listItems({
                        ...queryArg,
                        cursor: pageParam ?? undefined,
                    }),
            ),
            providesTags: ['ItemList'],
        }),
        listAllItems: build.query<Item[], ItemFilter>({
            queryFn: createQueryFn(({ getRepository }, filter) =>
                listAllItems(getRepository(), filter),
            ),
            providesTags: ['ItemList'],
        }),
        countItems: build.query<ItemCounts, ItemCountsQuery>({
            queryFn: createQueryFn(({ getRepository }, query) =>
                getRepository().countItems(query),
            ),
            providesTags: ['ItemList'],
        }),
        listCategories: build.query<CategoryCount[], undefined>({
            queryFn: createQueryFn(({ getRepository }) =>
                getRepository().listCategories(),
            ),
            providesTags: ['ItemList'],
        }),
        listHolders: build.query<HolderCount[], undefined>({
            queryFn: createQueryFn(({ getRepository }) =>
                getRepository().listHolders(),
            ),
            providesTags: ['ItemList'],
        }),
        listMaintenanceReports: build.infiniteQuery<
            Page<MaintenanceReportSummary>,
            MaintenanceFilter,
            string | null
        >({
            infiniteQueryOptions: CURSOR_PAGING,
            queryFn: createQueryFn(
                ({ getRepository }, { queryArg, pageParam }) =>
                    getRepository().listMaintenanceReports({
                        ...queryArg,
                        cursor: pageParam ?? undefined,
                    }),
            ),
            providesTags: ['ItemList'],
        }),
        listPendingEvents: build.query<PendingEvent[], undefined>({
            queryFn: createQueryFn(({ getRepository }) =>
                getRepository().listPendingEvents(),
            ),
            providesTags: ['ItemList'],
        }),
    }),
})

export const {
    useGetDirectoryQuery,
    useFindItemsQuery,
    useListItemsInfiniteQuery,
    useListAllItemsQuery,
    useCountItemsQuery,
    useListCategoriesQuery,
    useListHoldersQuery,
    useListMaintenanceReportsInfiniteQuery,
    useListPendingEventsQuery,
} = itemApi
