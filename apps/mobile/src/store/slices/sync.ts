import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { IsoTimestamp } from '@tapcrib/domain'
import type { Failure } from '../../api/ApiError'
import type { Upload } from '../../db/uploads'
import { memberChanged } from '../memberChanged'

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
    /** Incremented to wake only the upload loop. */
    uploadRequestCount: number
    /** The failure of the latest sync. */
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
    uploadRequestCount: 0,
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
            if (isOnline && !state.isOnline) {
                state.uploadRequestCount += 1
            }
            state.isOnline = isOnline
        },
        syncRequested(state) {
            state.requestCount += 1
        },
        syncStarted(state) {
            state.isSyncing = true
        },
        actionsPushed(state) {
            state.uploadRequestCount += 1
        },
        syncFinished(
            state,
            { payload: failure }: PayloadAction<Failure | null>,
        ) {
            if (state.failure && !failure) {
                state.uploadRequestCount += 1
            }
            state.isSyncing = false
            state.failure = failure
        },
        localStatusLoaded: (
            state,
            { payload }: PayloadAction<LocalStatus>,
        ) => ({ ...state, ...payload }),
    },
    extraReducers: (builder) =>
        builder.addCase(memberChanged, (state) => {
            state.isSyncing = false
            state.failure = null
        }),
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
    actionsPushed,
    syncFinished,
    localStatusLoaded,
} = syncSlice.actions
export const { selectWaitingCount, selectIsItemWaiting } = syncSlice.selectors
