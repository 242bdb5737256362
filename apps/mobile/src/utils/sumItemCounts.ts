import { ITEM_STATUSES, type ItemCounts } from '@tapcrib/domain'

export function sumItemCounts(counts: ItemCounts): number {
    return ITEM_STATUSES.reduce((sum, status) => sum + counts[status], 0)
}
