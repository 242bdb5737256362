import { toErrorBody, type Action, type ItemDetail } from '@tapcrib/domain'
import type { WriteContext } from '../../context'
import { HttpError, InvalidInputError } from '../../http/errors'
import { findItemDetail } from '../items/details'
import { executeActions } from './executeActions'

/**
 * Returns the item after `action`, or undefined if the member can no longer read it.
 * A refusal is thrown, so the transaction rolls back and stores no conflict.
 */
export async function executeDirectAction(
    context: WriteContext,
    action: Action,
): Promise<ItemDetail | undefined> {
    const [result] = await executeActions(context, [action])
    if (result?.status === 'invalid') {
        throw new InvalidInputError({
            'idempotency-key': `Idempotency-Key ${action.id} belongs to a different action`,
        })
    }
    if (result?.status === 'conflict') {
        throw new HttpError(
            toErrorBody({ reason: result.reason, itemName: result.itemName }),
        )
    }
    return findItemDetail(context.db, action.itemId)
}
