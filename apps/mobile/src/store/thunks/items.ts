import {
    parseAction,
    type Action,
    type ActionDraft,
    type ItemDetail,
} from '@tapcrib/domain'
import { ApiError } from '../../api/ApiError'
import type {
    SubmitResult,
    SubmittedAction,
    TagLookup,
} from '../../repositories/ItemRepository'
import { itemApi } from '../endpoints/itemApi'
import { itemDetailApi } from '../endpoints/itemDetailApi'
import { syncRequested } from '../slices/sync'
import type { AppThunk } from '../types'
import { loadLocalStatus } from './localStatus'
import { cancelObsoleteUploads, queueUploads } from './photos'

export type IdentifiedDraft = ActionDraft &
    Pick<SubmittedAction, 'id' | 'itemName'>

export function lookUpTag(tagUid: string): AppThunk<Promise<TagLookup>> {
    return async (dispatch, _getState, { getRepository }) => {
        const lookup = await getRepository().findItemByTag(tagUid)
        if (lookup.status === 'found') {
            dispatch(storeItemDetail(lookup.detail.item.id, lookup.detail))
        }
        return lookup
    }
}

/** The app's only write path for items. Resolves to one result for each draft. */
export function submitActions(
    drafts: IdentifiedDraft[],
): AppThunk<Promise<SubmitResult[]>> {
    return async (dispatch, getState, { services, getRepository }) => {
        const at = services.clock.getNow().toISOString()
        const { deviceId } = getState().preferences
        const actions = drafts.map(({ itemName, ...draft }) => ({
            ...normaliseAction({ ...draft, at, deviceId }),
            itemName,
        }))

        // A crash between the two steps must not leave a record whose photos are not queued.
        dispatch(queueUploads(actions))
        const results = await getRepository().submitActions(actions)

        actions.forEach((action, index) => {
            const result = results[index]
            if (result?.isAccepted) {
                dispatch(storeItemDetail(action.itemId, result.detail))
            }
            if (result) {
                dispatch(cancelObsoleteUploads(action, result))
            }
        })
        dispatch(itemApi.util.invalidateTags(['ItemList']))
        // A refusal means that the displayed item is out of date.
        if (results.some((result) => !result.isAccepted)) {
            dispatch(itemDetailApi.util.invalidateTags(['Item']))
        }
        dispatch(loadLocalStatus())
        dispatch(syncRequested())
        return results
    }
}

/** Lets Item detail render without a query of its own. */
function storeItemDetail(itemId: string, detail: ItemDetail | null): AppThunk {
    return (dispatch) => {
        dispatch(
            itemDetailApi.util.upsertQueryEntries([
                { endpointName: 'findItem', arg: itemId, value: detail },
            ]),
        )
    }
}

function normaliseAction(action: Action): Action {
    const result = parseAction(action)
    if (!result.isValid) {
        const message = `Action ${action.type} has invalid fields`
        throw new ApiError({
            code: 'invalid_input',
            message,
            fields: result.fields,
        })
    }
    return result.value
}
