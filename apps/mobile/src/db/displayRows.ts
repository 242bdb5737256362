import {
    buildItemSearchText,
    buildSortKey,
    type ItemDetail,
} from '@tapcrib/domain'
import type { Database } from '../services/services'
import { insertRows, isAnyOf } from './bulk'
import { itemRows, reportRows } from './schema'

/** Deletes the item and report rows of `itemIds`, then inserts those of `details`. */
export function replaceDisplayRows(
    database: Database,
    itemIds: string[],
    details: ItemDetail[],
): void {
    database.delete(itemRows).where(isAnyOf(itemRows.id, itemIds)).run()
    database.delete(reportRows).where(isAnyOf(reportRows.itemId, itemIds)).run()
    insertRows(database, itemRows, details.map(toItemRow))
    insertRows(database, reportRows, details.flatMap(toReportRows))
}

function toItemRow({ item }: ItemDetail): typeof itemRows.$inferInsert {
    return {
        id: item.id,
        tagUid: item.tagUid,
        siteId: item.siteId,
        status: item.status,
        holderId: item.holderId,
        dueAt: item.dueAt,
        missingSince: item.missingSince,
        category: item.category,
        sortKey: buildSortKey(item.name),
        searchText: buildItemSearchText(item),
        item,
    }
}

function toReportRows({
    item,
    maintenanceReports,
}: ItemDetail): (typeof reportRows.$inferInsert)[] {
    return maintenanceReports.map((report) => ({
        id: report.id,
        itemId: item.id,
        siteId: item.siteId,
        state: report.state,
        createdAt: report.createdAt,
        report: { ...report, itemName: item.name, siteId: item.siteId },
    }))
}
