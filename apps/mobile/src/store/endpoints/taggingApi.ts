import type { ItemFilter } from '@tapcrib/domain'
import { listAllItems } from '../../repositories/listAllItems'
import { createQueryFn } from './createQueryFn'
import { itemApi } from './itemApi'

export type TaggingFilter = Pick<ItemFilter, 'siteId' | 'category'>

export const { useCountItemsToTagQuery } = itemApi.injectEndpoints({
    endpoints: (build) => ({
        /** Provides no tags, so the count stays what it was when tagging began. */
        countItemsToTag: build.query<number, TaggingFilter>({
            queryFn: createQueryFn(async ({ getRepository }, filter) => {
                const repository = getRepository()
                const { siteId, category } = filter
                if (category === undefined) {
                    return (await repository.countItems({ siteId })).untagged
                }
                // `countItems` has no category filter.
                const items = await listAllItems(repository, {
                    ...filter,
                    untagged: true,
                })
                return items.length
            }),
            keepUnusedDataFor: 0,
        }),
    }),
})
