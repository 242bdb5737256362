import type { ActionDraft, ActionType } from '@tapcrib/domain'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ApiError, isRetryableFailure, type Failure } from '../api/ApiError'
import { useServices } from '../context/ServicesContext'
import { useAppDispatch } from '../store/hooks'
import { snackbarShown } from '../store/slices/snackbar'
import { submitActions, type IdentifiedDraft } from '../store/thunks/items'
import { useAsyncTask } from './useAsyncTask'
import { useIsOffline } from './useIsOffline'
import { useIsWriteBlocked } from './useIsWriteBlocked'

/** A new item has no `itemId` yet: it takes the id of its action. */
export type ActionRequest =
    | ActionDraft<Exclude<ActionType, 'create_item'>>
    | Omit<ActionDraft<'create_item'>, 'itemId'>

export interface ActionSubmit {
    /** Stays true after a success, so that a closing screen ignores a second press. */
    isSubmitting: boolean
    /** True while offline with offline storage off. */
    isBlocked: boolean
    /** The failure of the first request that was not accepted. */
    failure: Failure | null
    /**
     * Resolves to the action ids and shows `confirmation` if every request is accepted.
     * Otherwise resolves to null; the accepted requests stay applied.
     */
    submitRequests: (
        requests: ActionRequest[],
        confirmation: string,
    ) => Promise<string[] | null>
    /** For a screen that stays open after a success. */
    clearResult: () => void
}

export function useActionSubmit(): ActionSubmit {
    const { t } = useTranslation()
    const { createId, haptics } = useServices()
    const dispatch = useAppDispatch()
    const isOffline = useIsOffline()
    const isBlocked = useIsWriteBlocked()
    const { isRunning, hasSucceeded, failure, runTask, clearResult } =
        useAsyncTask()
    // The server may have applied a request whose response was lost, so a retry reuses its id.
    const unresolvedIds = useRef(new Map<string, string>())

    function createDraft(request: ActionRequest): IdentifiedDraft {
        const requestKey = JSON.stringify(request)
        const id = unresolvedIds.current.get(requestKey) ?? createId()
        unresolvedIds.current.set(requestKey, id)
        return { itemId: id, ...request, id }
    }

    async function submitRequests(
        requests: ActionRequest[],
        confirmation: string,
    ): Promise<string[] | null> {
        const drafts = requests.map(createDraft)
        const isAccepted = await runTask(async () => {
            const results = await dispatch(submitActions(drafts))
            results.forEach((result, index) => {
                if (result.isAccepted || !isRetryableFailure(result.failure)) {
                    unresolvedIds.current.delete(
                        JSON.stringify(requests[index]),
                    )
                }
            })
            const refusedResult = results.find((result) => !result.isAccepted)
            haptics.playPattern(refusedResult ? 'error' : 'success')
            if (refusedResult) {
                throw new ApiError(refusedResult.failure)
            }
            dispatch(
                snackbarShown(
                    isOffline
                        ? `${confirmation} ${t('common.willSync')}`
                        : confirmation,
                ),
            )
        })
        return isAccepted ? drafts.map(({ id }) => id) : null
    }

    return {
        isSubmitting: isRunning || hasSucceeded,
        isBlocked,
        failure,
        submitRequests,
        clearResult,
    }
}
