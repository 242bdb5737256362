import type { ApiClient } from '../api/createApiClient'
import type { ItemRepository } from '../repositories/ItemRepository'
import type { Services } from '../services/services'
import type { SyncContext } from '../sync/SyncContext'

/** The extra argument of every thunk, listener and endpoint. */
export interface Dependencies {
    services: Services
    apiClient: ApiClient
    syncContext: SyncContext
    getMemberId: () => string | undefined
    isOnline: () => boolean
    isOfflineStorageOn: () => boolean
    getRepository: () => ItemRepository
}
