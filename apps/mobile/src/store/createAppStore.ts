import {
    configureStore,
    createListenerMiddleware,
    type Store,
} from '@reduxjs/toolkit'
import { migrateDatabase } from '../db/migrateDatabase'
import type { Services } from '../services/services'
import { deleteUnusedPhotoFiles } from '../sync/deleteUnusedPhotoFiles'
import { createDependencies } from './createDependencies'
import type { Dependencies } from './Dependencies'
import { itemApi } from './endpoints/itemApi'
import { itemDetailApi } from './endpoints/itemDetailApi'
import { serverApi } from './endpoints/serverApi'
import { addBackgroundLoops } from './listeners/backgroundLoops'
import { addMembershipListeners } from './listeners/membership'
import {
    addPersistenceListeners,
    loadPersistedState,
} from './listeners/persistence'
import { addThumbnailPrefetch } from './listeners/thumbnailPrefetch'
import { rootReducer } from './rootReducer'
import { loadLocalStatus } from './thunks/localStatus'
import type { AppDispatch, RootState, StoreAccess } from './types'

export type AppStore = Store<RootState> & StoreAccess

/** Migrates the database and restores the state. Syncing starts with `startBackgroundWork`. */
export async function createAppStore(services: Services): Promise<AppStore> {
    await migrateDatabase(services.database)
    await deleteUnusedPhotoFiles(services)

    const dependencies = createDependencies(services, () => store)
    const listeners = createListenerMiddleware<
        RootState,
        AppDispatch,
        Dependencies
    >({ extra: dependencies })
    const store: AppStore = configureStore({
        reducer: rootReducer,
        preloadedState: await loadPersistedState(services),
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: dependencies },
                // Both checks traverse every loaded list on each action.
                immutableCheck: false,
                serializableCheck: false,
            })
                .prepend(listeners.middleware)
                .concat(
                    itemApi.middleware,
                    itemDetailApi.middleware,
                    serverApi.middleware,
                ),
        // The default waits for an animation frame, which delays the result of a local read.
        enhancers: (getDefaultEnhancers) =>
            getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
    })

    addPersistenceListeners(listeners.startListening)
    addMembershipListeners(listeners.startListening)
    addBackgroundLoops(listeners.startListening)
    addThumbnailPrefetch(listeners.startListening)
    store.dispatch(loadLocalStatus())
    return store
}
