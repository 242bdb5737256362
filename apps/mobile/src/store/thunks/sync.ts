import { addListener } from '@reduxjs/toolkit'
import type { PullResponse } from '@tapcrib/domain'
import { toFailure } from '../../api/ApiError'
import { deleteCache } from '../../db/cacheInfo'
import { deleteAppliedEntries } from '../../db/outbox'
import type { Unsubscribe } from '../../services/system'
import { pullChanges } from '../../sync/pullChanges'
import { pushActions } from '../../sync/pushActions'
import type { SyncContext } from '../../sync/SyncContext'
import { selectLoopKey } from '../selectLoopKey'
import { membershipUpdated, selectMembership } from '../slices/session'
import {
    actionsPushed,
    appStateChanged,
    syncFinished,
    syncRequested,
    syncStarted,
} from '../slices/sync'
import type { AppDispatch, AppThunk, RootState } from '../types'
import {
    invalidateActivityQueries,
    invalidateAllQueries,
    invalidateItemQueries,
} from './invalidation'
import { loadLocalStatus } from './localStatus'
import { refreshMembership } from './membership'

const addAppListener = addListener.withTypes<RootState, AppDispatch>()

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

/** Wakes the sync loop. Resolves when a sync that started after this call has ended, or the loop has stopped. */
export function requestSyncAndWait(): AppThunk<Promise<void>> {
    return (dispatch) =>
        new Promise((resolve) => {
            dispatch(
                addAppListener({
                    actionCreator: syncRequested,
                    effect: async (_action, listener) => {
                        listener.unsubscribe()
                        let hasStarted = false
                        if (selectLoopKey(listener.getState()) !== null) {
                            await listener.condition((action, state) => {
                                hasStarted ||= syncStarted.match(action)
                                return (
                                    (hasStarted &&
                                        syncFinished.match(action)) ||
                                    selectLoopKey(state) === null
                                )
                            })
                        }
                        resolve()
                    },
                }),
            )
            dispatch(syncRequested())
        })
}

/** Runs one sync and resolves to true on success. Only the sync loop calls it, so that two never overlap. */
export function syncItems(signal?: AbortSignal): AppThunk<Promise<boolean>> {
    return async (dispatch, _getState, { syncContext, isOfflineStorageOn }) => {
        const runSync = isOfflineStorageOn() ? syncCache : syncWithoutCache
        dispatch(syncStarted())
        const failure = await dispatch(
            runSync({ ...syncContext, signal }),
        ).then(() => null, toFailure)
        // After a cancellation, the status belongs to the next loop.
        if (!signal?.aborted) {
            dispatch(syncFinished(failure))
        }
        return failure === null
    }
}

function pushOutbox(context: SyncContext): AppThunk<Promise<void>> {
    return (dispatch) =>
        pushActions(context, () => {
            dispatch(actionsPushed())
            dispatch(loadLocalStatus())
            dispatch(invalidateItemQueries())
            dispatch(invalidateActivityQueries())
        })
}

function pullIntoCache(
    context: SyncContext,
): AppThunk<ReturnType<typeof pullChanges>> {
    return (dispatch) => {
        let changedPageCount = 0
        let publishedPageCount = 0

        function publishItemChanges(): void {
            if (changedPageCount > publishedPageCount) {
                publishedPageCount = changedPageCount
                dispatch(invalidateItemQueries())
                dispatch(invalidateActivityQueries())
            }
        }

        return pullChanges(context, (page, hasItemChanges) => {
            changedPageCount += Number(hasItemChanges)
            // Counts read the whole cache, so reloading them after every page would take quadratic time.
            if (!page.hasMore || changedPageCount >= 2 * publishedPageCount) {
                publishItemChanges()
            }
            dispatch(publishPulledPage(page))
        }).finally(publishItemChanges)
    }
}

function syncCache(context: SyncContext): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const { isOnline, failure } = getState().sync
        await dispatch(pushOutbox(context))
        while ((await dispatch(pullIntoCache(context))) === 'reset') {
            dispatch(loadLocalStatus())
            await dispatch(pushOutbox(context))
        }
        // Reloads the queries that failed, or fell back to stored data, during the outage.
        if (!isOnline || failure) {
            dispatch(invalidateAllQueries())
        }
    }
}

function syncWithoutCache(context: SyncContext): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        // Another user can turn storage off while the queue of an expired session waits.
        if (getState().sync.waitingItemIds.length > 0) {
            await dispatch(pushOutbox(context))
            deleteAppliedEntries(context.database, context.getOwner().member.id)
            deleteCache(context.database)
        }
        await dispatch(refreshMembership())
        dispatch(invalidateAllQueries())
    }
}

function publishPulledPage(page: PullResponse): AppThunk {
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
        }
        dispatch(loadLocalStatus())
    }
}
