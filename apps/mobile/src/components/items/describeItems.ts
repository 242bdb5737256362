import type { Item } from '@tapcrib/domain'
import type { TFunction } from 'i18next'

/** Returns the name of a single item, or a count such as "4 items". */
export function describeItems(
    t: TFunction,
    items: Pick<Item, 'name'>[],
): string {
    const [firstItem] = items
    return firstItem && items.length === 1
        ? firstItem.name
        : t('items.count', { count: items.length })
}
