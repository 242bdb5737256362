import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { IsoTimestamp } from '@tapcrib/domain'
import type { Failure } from '../../api/ApiError'
import type { Upload } from '../../db/uploads'

/** A summary of the queue and the cache in SQLite. */
export interface LocalStatus {
    /** One element for each waiting action. */
    waitingItemIds: string[]
    refusedCount: number
    unsentUploads: Upload[]
    /** Null until the first sync completes. */
    syncedAt: IsoTimestamp | null
    /** Set while the first sync is in progress. */
    progress: { loadedCount: number; totalCount: number } | null
}

interface SyncState extends LocalStatus {
    appState: 'stopped' | 'foreground' | 'background'
    /** False if the latest request got no response. */
    isOnline: boolean
    isSyncing: boolean
    /** Incremented to wake the sync loop and the upload loop. */
    requestCount: number
    failure: Failure | null
}

const initialState: SyncState = {
    waitingItemIds: [],
    refusedCount: 0,
    unsentUploads: [],
    syncedAt: null,
    progress: null,
    appState: 'stopped',
    isOnline: true,
    isSyncing: false,
    requestCount: 0,
    failure: null,
}

export const syncSlice = createSlice({
    name: 'sync',
    initialState,
    reducers: {
        appStateChanged(
            state,
            { payload }: PayloadAction<SyncState['appState']>,
        ) {
            state.appState = payload
        },
        connectionChanged(
            state,
            { payload: isOnline }: PayloadAction<boolean>,
        ) {
            state.isOnline = isOnline
        },
        syncRequested(state) {
            state.requestCount += 1
        },
        syncStarted(state) {
            state.isSyncing = true
        },
        syncFinished(
            state,
            { payload: failure }: PayloadAction<Failure | null>,
        ) {
            state.isSyncing = false
            state.failure = failure
        },
        localStatusLoaded: (
            state,
            { payload }: PayloadAction<LocalStatus>,
        ) => ({ ...state, ...payload }),
    },
    selectors: {
        /** Counts the actions and photos that the server has not received. */
        selectWaitingCount: (state) =>
            state.waitingItemIds.length + state.unsentUploads.length,
        selectIsItemWaiting: (state, itemId: string) =>
            state.waitingItemIds.includes(itemId),
    },
})

export const {
    appStateChanged,
    connectionChanged,
    syncRequested,
    syncStarted,
    syncFinished,
    localStatusLoaded,
} = syncSlice.actions
export const { selectWaitingCount, selectIsItemWaiting } = syncSlice.selectors
