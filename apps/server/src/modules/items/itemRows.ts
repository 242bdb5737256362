import { buildItemSearchText, buildSortKey, type Item } from '@tapcrib/domain'
import type { items } from '../../db/schema'

export type ItemRow = typeof items.$inferSelect

export function toItem({
    sortKey,
    searchText,
    revision,
    ...item
}: ItemRow): Item {
    return item
}

export function toItemRow(item: Item, revision: number): ItemRow {
    return {
        ...item,
        sortKey: buildSortKey(item.name),
        searchText: buildItemSearchText(item),
        revision,
    }
}
