import { MAX_PAGE_SIZE, type ItemFilter } from '@tapcrib/domain'
import type { ItemRepository } from '../../repositories/ItemRepository'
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
                // `countItems` has no category filter.
                return category === undefined
                    ? (await repository.countItems({ siteId })).untagged
                    : countListedItems(repository, filter)
            }),
            keepUnusedDataFor: 0,
        }),
    }),
})

async function countListedItems(
    repository: ItemRepository,
    filter: TaggingFilter,
    cursor?: string,
): Promise<number> {
    const { rows, nextCursor } = await repository.listItems({
        ...filter,
        untagged: true,
        cursor,
        limit: MAX_PAGE_SIZE,
    })
    return nextCursor
        ? rows.length + (await countListedItems(repository, filter, nextCursor))
        : rows.length
}
