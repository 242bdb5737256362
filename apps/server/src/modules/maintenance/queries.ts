import {
    idField,
    timestampField,
    type MaintenanceQuery,
    type MaintenanceReportSummary,
    type Page,
} from '@tapcrib/domain'
import { and, eq, getTableColumns } from 'drizzle-orm'
import type { MemberContext } from '../../context'
import { matchValue } from '../../db/filters'
import { items, maintenanceReports } from '../../db/schema'
import { defineKeyset } from '../../http/pagination'
import { matchReadableRows, matchRowsOfItems } from '../items/readableItems'
import { selectItemValue } from '../items/selectItemValue'

const itemName = selectItemValue<string>(maintenanceReports, items.name)
const siteId = selectItemValue<string>(maintenanceReports, items.siteId)

/** The phone's cache sorts by the same columns. */
const keyset = defineKeyset('desc', {
    createdAt: [maintenanceReports.createdAt, timestampField.required()],
    id: [maintenanceReports.id, idField.required()],
})

export async function listMaintenanceReports(
    context: MemberContext,
    query: MaintenanceQuery,
): Promise<Page<MaintenanceReportSummary>> {
    const siteConditions = await matchRowsOfItems(
        context,
        maintenanceReports,
        query.siteId ? [eq(items.siteId, query.siteId)] : [],
    )
    const rows = await context.db
        .select({
            ...getTableColumns(maintenanceReports),
            itemName,
            siteId,
        })
        .from(maintenanceReports)
        .where(
            and(
                matchValue(query.itemId, maintenanceReports.itemId) ??
                    (await matchReadableRows(context, maintenanceReports)),
                ...siteConditions,
                matchValue(query.state, maintenanceReports.state),
                keyset.matchAfter(query.cursor),
            ),
        )
        .orderBy(...keyset.orderBy)
        .limit(query.limit + 1)
    return keyset.buildPage(
        rows,
        query.limit,
        ({ orgId, revision, ordinal, ...report }) => report,
    )
}
