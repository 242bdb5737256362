import type { PullQuery, PullResponse } from '@tapcrib/domain'
import type { MemberContext } from '../../context'
import { getOnlyRow } from '../../db/database'
import { items, organisations } from '../../db/schema'
import { encodeCursor } from '../../http/pagination'
import { getUtcOffsetMinutes } from '../../timeZones'
import { listItemSnapshots } from '../items/details'
import { listMembers } from '../members/queries'
import { listSites } from '../sites/queries'
import {
    buildAccessKey,
    decodeSyncCursor,
    getEndOfRevision,
    type SyncCursor,
} from './cursor'
import { getRevisionId, summariseEventsAfter } from './queries'

/**
 * Returns one page of what changed for the member since `query.cursor`.
 *
 * Writes can commit between the statements. The next cursor's values are therefore read
 * before the records, so that such a write can be sent twice but is never skipped.
 */
export async function pullChanges(
    context: MemberContext,
    query: PullQuery,
): Promise<PullResponse> {
    const { db, member } = context
    const cursor = query.cursor ? decodeSyncCursor(query.cursor) : undefined
    const emptyResponse = buildEmptyResponse(context, query)

    const accessKey = buildAccessKey(member)
    if (cursor && cursor.accessKey !== accessKey) {
        return { ...emptyResponse, isResetRequired: true }
    }
    const revisionId = await getRevisionId(db)
    if (cursor?.revisionId === revisionId) {
        return emptyResponse
    }
    const summary = await summariseEventsAfter(context, cursor?.event)
    if (cursor && !summary.isCursorEventStored) {
        return { ...emptyResponse, isResetRequired: true }
    }

    const rows = await listItemSnapshots(
        db,
        cursor?.item ?? getEndOfRevision(0),
        query.limit + 1,
    )
    const snapshots = rows.slice(0, query.limit)
    const hasMore = rows.length > query.limit
    const lastSnapshot = snapshots.at(-1)
    const event = summary.latestEvent
    const nextCursor: SyncCursor =
        hasMore && lastSnapshot
            ? {
                  accessKey,
                  event,
                  item: {
                      revision: lastSnapshot.revision,
                      id: lastSnapshot.item.id,
                  },
              }
            : {
                  accessKey,
                  event,
                  item: getEndOfRevision(event.revision),
                  revisionId,
              }
    const snapshotIds = new Set(snapshots.map(({ item }) => item.id))
    return {
        ...emptyResponse,
        items: snapshots,
        removedItemIds: summary.removedItemIds.filter(
            (id) => !snapshotIds.has(id),
        ),
        cursor: encodeCursor(nextCursor),
        hasMore,
        totalItemCount: cursor ? undefined : await db.$count(items),
        ...(summary.hasOrganisationEvents &&
            (await readOrganisationRecords(context))),
    }
}

function buildEmptyResponse(
    { now, organisation }: MemberContext,
    { cursor = '' }: PullQuery,
): PullResponse {
    return {
        items: [],
        removedItemIds: [],
        cursor,
        hasMore: false,
        isResetRequired: false,
        utcOffsetMinutes: getUtcOffsetMinutes(now, organisation.timeZone),
    }
}

async function readOrganisationRecords(
    context: MemberContext,
): Promise<Pick<PullResponse, 'organisation' | 'sites' | 'members'>> {
    return {
        // `context.organisation` was read before the cursor's values, so it can be older than they are.
        organisation: getOnlyRow(await context.db.select().from(organisations)),
        sites: await listSites(context.db),
        members: await listMembers(context),
    }
}
