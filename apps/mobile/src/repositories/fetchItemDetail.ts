import type { ItemDetail } from '@tapcrib/domain'
import { toFailure } from '../api/ApiError'
import type { ApiClient } from '../api/createApiClient'

/** Returns null if the server answers 404 for `path`. */
export async function fetchItemDetail(
    apiClient: ApiClient,
    path: string,
    timeoutMs?: number,
): Promise<ItemDetail | null> {
    try {
        return await apiClient.sendRequest<ItemDetail>('GET', path, {
            timeoutMs,
        })
    } catch (error) {
        if (toFailure(error).code === 'not_found') {
            return null
        }
        throw error
    }
}
