import { MAX_PAGE_SIZE, type Item, type ItemFilter } from '@tapcrib/domain'
import type { ItemRepository } from './ItemRepository'

export async function listAllItems(
    repository: ItemRepository,
    filter: ItemFilter,
): Promise<Item[]> {
    const items: Item[] = []
    let cursor: string | undefined
    do {
        const page = await repository.listItems({
            ...filter,
            cursor,
            limit: MAX_PAGE_SIZE,
        })
        items.push(...page.rows)
        cursor = page.nextCursor ?? undefined
    } while (cursor)
    return items
}
