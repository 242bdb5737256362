import { getAttachedPhotoKeys, type Action } from '@tapcrib/domain'
import { and, not, sql } from 'drizzle-orm'
import { defineStatement, getOnlyRow, type Database } from '../../db/database'
import { matchAny } from '../../db/filters'
import { selectJsonRows } from '../../db/jsonRows'
import { actions, items, media, members, sites } from '../../db/schema'
import { listItemStates } from '../items/details'
import type { BatchState } from './batch'

const selectReferences = defineStatement((db) =>
    db
        .select({
            storedActions: selectJsonRows(
                actions,
                {
                    action: actions.action,
                    actorId: actions.actorId,
                    revision: actions.revision,
                    refusalReason: actions.refusalReason,
                    refusalItemName: actions.refusalItemName,
                },
                matchAny(actions.id, 'actionIds'),
            ),
            taggedItems: selectJsonRows(
                items,
                { id: items.id, name: items.name, tagUid: items.tagUid },
                matchAny(items.tagUid, 'tagUids'),
            ),
            photoClaims: selectJsonRows(
                media,
                {
                    key: media.key,
                    memberId: media.memberId,
                    recordId: media.recordId,
                    itemId: media.itemId,
                },
                matchAny(media.key, 'photoKeys'),
            ),
            activeMembers: selectJsonRows(
                members,
                { id: members.id },
                and(matchAny(members.id, 'holderIds'), members.active),
            ),
            activeSites: selectJsonRows(
                sites,
                { id: sites.id },
                not(sites.archived),
            ),
        })
        .from(sql`(select) as single_row`)
        .prepare('select_batch_references'),
)

export async function loadBatchState(
    db: Database,
    batch: Action[],
): Promise<BatchState> {
    const payloads = batch.map(({ payload }) => payload)
    const {
        storedActions,
        taggedItems,
        photoClaims,
        activeMembers,
        activeSites,
    } = getOnlyRow(
        await selectReferences(db).execute({
            actionIds: batch.map(({ id }) => id),
            tagUids: payloads.flatMap((payload) =>
                'tagUid' in payload && payload.tagUid ? [payload.tagUid] : [],
            ),
            holderIds: payloads.flatMap((payload) =>
                'holderId' in payload ? [payload.holderId] : [],
            ),
            photoKeys: batch.flatMap(getAttachedPhotoKeys),
        }),
    )
    const itemStates = await listItemStates(
        db,
        batch.map(({ itemId }) => itemId),
    )
    return {
        actionById: new Map(storedActions.map((row) => [row.action.id, row])),
        itemStateById: new Map(
            itemStates.map((state) => [state.item.id, state]),
        ),
        itemByTagUid: new Map(
            taggedItems.flatMap((item) =>
                item.tagUid ? [[item.tagUid, item]] : [],
            ),
        ),
        photoClaimByKey: new Map(
            photoClaims.map((claim) => [claim.key, claim]),
        ),
        activeMemberIds: new Set(activeMembers.map(({ id }) => id)),
        activeSiteIds: new Set(activeSites.map(({ id }) => id)),
    }
}
