import type { AuditLogPage, EventQuery } from '@tapcrib/domain'
import type { MemberContext } from '../../context'
import { events } from '../../db/schema'
import { buildEventFilter, listEvents } from '../events/queries'

export async function listAuditLog(
    context: MemberContext,
    query: EventQuery,
): Promise<AuditLogPage> {
    return {
        ...(await listEvents(context, query)),
        totalCount: query.cursor
            ? undefined
            : await context.db.$count(
                  events,
                  await buildEventFilter(context, query),
              ),
    }
}
