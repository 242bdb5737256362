import {
    timestampField,
    type MaintenanceQuery,
    type MaintenanceReportSummary,
    type Page,
} from '@tapcrib/domain'
import { and, getTableColumns } from 'drizzle-orm'
import type { Database } from '../../db/database'
import { matchValue } from '../../db/filters'
import { items, maintenanceReports } from '../../db/schema'
import {
    defineKeyset,
    ordinalField,
    revisionField,
} from '../../http/pagination'
import { selectItemValue } from '../items/selectItemValue'

const itemName = selectItemValue<string>(maintenanceReports, items.name)
const siteId = selectItemValue<string>(maintenanceReports, items.siteId)

const keyset = defineKeyset('desc', {
    createdAt: [maintenanceReports.createdAt, timestampField.required()],
    revision: [maintenanceReports.revision, revisionField],
    ordinal: [maintenanceReports.ordinal, ordinalField],
})

export async function listMaintenanceReports(
    db: Database,
    query: MaintenanceQuery,
): Promise<Page<MaintenanceReportSummary>> {
    const rows = await db
        .select({
            ...getTableColumns(maintenanceReports),
            itemName,
            siteId,
        })
        .from(maintenanceReports)
        .where(
            and(
                matchValue(query.itemId, maintenanceReports.itemId),
                matchValue(query.siteId, siteId),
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
