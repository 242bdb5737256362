import { addListener } from '@reduxjs/toolkit'
import type { PullResponse } from '@tapcrib/domain'
import { toFailure } from '../../api/ApiError'
import type { Unsubscribe } from '../../services/system'
import { pullChanges } from '../../sync/pullChanges'
import { pushActions } from '../../sync/pushActions'
import type { SyncContext } from '../../sync/SyncContext'
import { uploadPhotos } from '../../sync/uploadPhotos'
import { membershipUpdated, selectMembership } from '../slices/session'
import {
    appStateChanged,
    syncFinished,
    syncRequested,
    syncStarted,
} from '../slices/sync'
import type { AppThunk } from '../types'
import {
    invalidateActivityQueries,
    invalidateAllQueries,
    invalidateItemQueries,
} from './invalidation'
import { loadLocalStatus } from './localStatus'
import { refreshMembership } from './membership'

const KEPT_PHOTO_COUNT = 100

/** Starts the sync and upload loops, and returns a function that stops them. */
export function startBackgroundWork(): AppThunk<Unsubscribe> {
    return (dispatch, _getState, { services }) => {
        const unsubscribeConnectivity = services.connectivity.onChange(() => {
            dispatch(syncRequested())
        })
        const unsubscribeLifecycle = services.lifecycle.onForegroundChange(
            (isForeground) => {
                dispatch(
                    appStateChanged(isForeground ? 'foreground' : 'background'),
                )
                if (isForeground) {
                    dispatch(syncRequested())
                }
            },
        )
        dispatch(appStateChanged('foreground'))
        return () => {
            unsubscribeConnectivity()
            unsubscribeLifecycle()
            dispatch(appStateChanged('stopped'))
        }
    }
}

/** Wakes the sync loop. Resolves when a sync that started after this call has succeeded or failed. */
export function requestSyncAndWait(): AppThunk<Promise<void>> {
    return (dispatch) =>
        new Promise((resolve) => {
            dispatch(
                addListener({
                    actionCreator: syncStarted,
                    effect: async (_action, listener) => {
                        listener.unsubscribe()
                        await listener.condition(syncFinished.match)
                        resolve()
                    },
                }),
            )
            dispatch(syncRequested())
        })
}

/** Runs one sync. Only the sync loop calls it, so that two never overlap. */
export function syncItems(signal?: AbortSignal): AppThunk<Promise<boolean>> {
    return async (dispatch, _getState, { syncContext, isOfflineStorageOn }) => {
        const context = { ...syncContext, signal }
        dispatch(syncStarted())
        try {
            // With storage off, the outbox can still hold actions from before a session expired.
            await dispatch(pushOutbox(context))
            if (isOfflineStorageOn()) {
                await dispatch(updateCache(context))
            } else {
                await dispatch(refreshMembership())
                dispatch(invalidateAllQueries())
            }
            dispatch(syncFinished(null))
            return true
        } catch (error) {
            dispatch(syncFinished(signal?.aborted ? null : toFailure(error)))
            return false
        }
    }
}

/** Uploads the queued photos. Only the upload loop calls it. */
export function syncPhotos(signal?: AbortSignal): AppThunk<Promise<boolean>> {
    return async (
        dispatch,
        _getState,
        { services, syncContext, isOfflineStorageOn },
    ) => {
        const context = {
            ...syncContext,
            signal,
            photoFiles: services.photoFiles,
            keptPhotoCount: isOfflineStorageOn() ? KEPT_PHOTO_COUNT : 0,
        }
        try {
            await uploadPhotos(context, () => {
                dispatch(loadLocalStatus())
            })
            return true
        } catch {
            // The upload's status records the failure.
            return false
        }
    }
}

function pushOutbox(context: SyncContext): AppThunk<Promise<void>> {
    return (dispatch) =>
        pushActions(context, () => {
            dispatch(loadLocalStatus())
            dispatch(invalidateItemQueries())
            dispatch(invalidateActivityQueries())
        })
}

function updateCache(context: SyncContext): AppThunk<Promise<void>> {
    return async (dispatch) => {
        const outcome = await pullChanges(context, (page, hasItemChanges) => {
            dispatch(publishPulledPage(page, hasItemChanges))
        })
        if (outcome === 'reset') {
            dispatch(loadLocalStatus())
            dispatch(invalidateItemQueries())
            await dispatch(pushOutbox(context))
            await dispatch(updateCache(context))
        }
    }
}

function publishPulledPage(
    page: PullResponse,
    hasItemChanges: boolean,
): AppThunk {
    return (dispatch, getState) => {
        const membership = selectMembership(getState())
        if (
            membership &&
            (page.members ||
                page.utcOffsetMinutes !== membership.utcOffsetMinutes)
        ) {
            dispatch(
                membershipUpdated({
                    member:
                        page.members?.find(
                            ({ id }) => id === membership.member.id,
                        ) ?? membership.member,
                    organisation: page.organisation ?? membership.organisation,
                    utcOffsetMinutes: page.utcOffsetMinutes,
                }),
            )
            dispatch(invalidateAllQueries())
        } else if (hasItemChanges) {
            dispatch(invalidateItemQueries())
            dispatch(invalidateActivityQueries())
        }
        dispatch(loadLocalStatus())
    }
}
