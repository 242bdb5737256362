import {
    DEFAULT_PAGE_SIZE,
    type MaintenanceFilter,
    type MaintenanceReportSummary,
    type Page,
    type PageRequest,
} from '@tapcrib/domain'
import { and, desc, eq, lt, sql } from 'drizzle-orm'
import type { Database } from '../services/services'
import { buildPage, decodeCursor } from './paging'
import { reportRows } from './schema'

export function listMaintenanceReports(
    database: Database,
    query: MaintenanceFilter & PageRequest,
): Page<MaintenanceReportSummary> {
    const { itemId, siteId, state, cursor, limit = DEFAULT_PAGE_SIZE } = query
    const rows = database
        .select({
            id: reportRows.id,
            sortKey: reportRows.createdAt,
            row: reportRows.report,
        })
        .from(reportRows)
        .where(
            and(
                itemId ? eq(reportRows.itemId, itemId) : undefined,
                siteId ? eq(reportRows.siteId, siteId) : undefined,
                state ? eq(reportRows.state, state) : undefined,
                cursor
                    ? lt(
                          sql`(${reportRows.createdAt}, ${reportRows.id})`,
                          decodeCursor(cursor),
                      )
                    : undefined,
            ),
        )
        .orderBy(desc(reportRows.createdAt), desc(reportRows.id))
        .limit(limit + 1)
        .all()
    return buildPage(rows, limit)
}
