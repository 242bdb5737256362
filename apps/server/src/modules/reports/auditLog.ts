import type { AuditLogPage, EventQuery } from '@tapcrib/domain'
import type { MemberContext } from '../../context'
import { events } from '../../db/schema'
import { buildEventFilter, listEvents } from '../events/queries'
import { toLocalEvent } from './toLocalEvent'

export async function listAuditLog(
    context: MemberContext,
    query: EventQuery,
): Promise<AuditLogPage> {
    const { db, organisation } = context
    const { rows, nextCursor } = await listEvents(context, query)
    return {
        rows: rows.map((event) => toLocalEvent(event, organisation.timeZone)),
        nextCursor,
        totalCount: query.cursor
            ? undefined
            : await db.$count(events, await buildEventFilter(context, query)),
    }
}
