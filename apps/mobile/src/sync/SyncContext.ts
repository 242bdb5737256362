import type { ApiClient } from '../api/createApiClient'
import type { Database } from '../services/services'
import type { Clock } from '../services/system'
import type { CacheOwner } from './replay'

export interface SyncContext {
    database: Database
    apiClient: ApiClient
    clock: Clock
    /** A function, because a pull can change the member's role and home site. */
    getOwner: () => CacheOwner
    signal?: AbortSignal
}
