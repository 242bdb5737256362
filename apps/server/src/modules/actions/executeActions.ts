import { hasPermission, type Action, type PushResult } from '@tapcrib/domain'
import type { WriteContext } from '../../context'
import { runWithOrganisationVisibility } from '../../db/rowSecurity'
import { applyBatch } from './applyBatch'
import type { StoredAction } from './batch'
import { loadBatchState } from './loadBatchState'
import { saveBatchChanges } from './saveBatchChanges'

/**
 * The only path that changes items. Applies `batch` with a fixed number of statements and
 * returns one result per action, in the order of `batch`. A repeated action gets its first result.
 */
export function executeActions(
    context: WriteContext,
    batch: Action[],
): Promise<PushResult[]> {
    const { db, member } = context

    async function executeBatch(): Promise<PushResult[]> {
        const state = await loadBatchState(db, batch)
        await saveBatchChanges(context, applyBatch(context, state, batch))
        return batch.map((action) =>
            buildResult(member.id, action, state.actionById.get(action.id)),
        )
    }

    // A site worker's return can end their read access to the row. `applyAction` checks their rights.
    return hasPermission(member, 'readAllItems')
        ? executeBatch()
        : runWithOrganisationVisibility(db, executeBatch)
}

function buildResult(
    actorId: string,
    { id, type, itemId }: Action,
    stored: StoredAction | undefined,
): PushResult {
    const isSameAction =
        stored?.actorId === actorId &&
        stored.action.type === type &&
        stored.action.itemId === itemId
    if (!isSameAction) {
        return {
            id,
            status: 'invalid',
            fields: { id: `id ${id} belongs to a different action` },
        }
    }
    if (stored.refusalReason) {
        return {
            id,
            status: 'conflict',
            reason: stored.refusalReason,
            itemName: stored.refusalItemName ?? undefined,
        }
    }
    return { id, status: 'applied', revision: stored.revision }
}
