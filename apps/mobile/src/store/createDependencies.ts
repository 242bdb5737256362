import { ApiError } from '../api/ApiError'
import { createApiClient } from '../api/createApiClient'
import { createCachedRepository } from '../repositories/createCachedRepository'
import { createRemoteRepository } from '../repositories/createRemoteRepository'
import type { Services } from '../services/services'
import type { CacheOwner } from '../sync/replay'
import type { Dependencies } from './Dependencies'
import { selectAccount, selectMembership, selectToken } from './slices/session'
import { syncRequested } from './slices/sync'
import { handleRequestResult } from './thunks/handleRequestResult'
import type { StoreAccess } from './types'

/** Takes a getter, because the store is constructed with these dependencies. */
export function createDependencies(
    services: Services,
    getStore: () => StoreAccess,
): Dependencies {
    function getOwner(): CacheOwner {
        const { email, membership } = selectAccount(getStore().getState())
        if (!membership) {
            throw new ApiError({
                code: 'no_membership',
                message: 'The session has no membership',
            })
        }
        return { ...membership, email }
    }

    const isOnline = (): boolean => getStore().getState().sync.isOnline
    const isOfflineStorageOn = (): boolean =>
        getStore().getState().preferences.isOfflineStorageOn

    const apiClient = createApiClient({
        apiUrl: services.apiUrl,
        fetch: services.fetch,
        getToken: () => selectToken(getStore().getState()),
        onResult: (failure, source) => {
            getStore().dispatch(handleRequestResult(failure, source))
        },
    })
    const syncContext = {
        database: services.database,
        clock: services.clock,
        apiClient,
        getOwner,
    }
    const cachedRepository = createCachedRepository({
        ...syncContext,
        isOnline,
        isOfflineStorageOn,
        requestSync: () => {
            getStore().dispatch(syncRequested())
        },
    })
    const remoteRepository = createRemoteRepository(apiClient)

    return {
        services,
        apiClient,
        syncContext,
        getMemberId: () => selectMembership(getStore().getState())?.member.id,
        isOnline,
        isOfflineStorageOn,
        getRepository: () =>
            isOfflineStorageOn() ? cachedRepository : remoteRepository,
    }
}
