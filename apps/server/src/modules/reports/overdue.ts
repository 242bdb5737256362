import {
    dateField,
    idField,
    type IsoDate,
    type OverdueReportRow,
    type OverdueReportSummary,
    type Page,
    type ReportFilter,
    type ReportQuery,
} from '@tapcrib/domain'
import { and, count, desc, gte, lte, sql, type SQL } from 'drizzle-orm'
import type { MemberContext } from '../../context'
import { matchValue } from '../../db/filters'
import { items } from '../../db/schema'
import { defineKeyset } from '../../http/pagination'
import { matchOverdueItems } from '../items/queries'

const keyset = defineKeyset('asc', {
    dueAt: [items.dueAt, dateField.required()],
    id: [items.id, idField.required()],
})

function matchReportItems(
    context: MemberContext,
    { siteId, fromDate, toDate }: ReportFilter,
): SQL | undefined {
    return and(
        matchOverdueItems(context),
        matchValue(siteId, items.siteId),
        fromDate ? gte(items.dueAt, fromDate) : undefined,
        toDate ? lte(items.dueAt, toDate) : undefined,
    )
}

export async function listOverdueItems(
    context: MemberContext,
    query: ReportQuery,
): Promise<Page<OverdueReportRow>> {
    const rows = await context.db
        .select({
            id: items.id,
            itemName: items.name,
            category: items.category,
            serial: items.serial,
            siteId: items.siteId,
            holderId: items.holderId,
            dueAt: sql<IsoDate>`${items.dueAt}`,
        })
        .from(items)
        .where(
            and(
                matchReportItems(context, query),
                keyset.matchAfter(query.cursor),
            ),
        )
        .orderBy(...keyset.orderBy)
        .limit(query.limit + 1)
    return keyset.buildPage(rows, query.limit, (row) => ({
        ...row,
        itemId: row.id,
    }))
}

export async function summariseOverdueItems(
    context: MemberContext,
    filter: ReportFilter,
): Promise<OverdueReportSummary> {
    const buckets = await context.db
        .select({ holderId: sql<string>`${items.holderId}`, count: count() })
        .from(items)
        .where(matchReportItems(context, filter))
        .groupBy(items.holderId)
        .orderBy(desc(count()), items.holderId)
    return {
        totalCount: buckets.reduce((sum, bucket) => sum + bucket.count, 0),
        buckets,
    }
}
