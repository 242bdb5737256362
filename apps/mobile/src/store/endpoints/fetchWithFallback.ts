import type { IsoTimestamp, PageRequest } from '@tapcrib/domain'
import { isRetryableFailure, toFailure } from '../../api/ApiError'
import { findResponse, saveResponse } from '../../db/responses'
import type { Dependencies } from '../Dependencies'

/** `storedAt` is set if the server was unreachable and the body is the one loaded at that time. */
export type MaybeStored<Body> = Body & { storedAt?: IsoTimestamp }

/** Sends a GET request. With offline storage on, a first page is stored and returned while offline. */
export async function fetchWithFallback<Body extends object>(
    {
        services,
        apiClient,
        isOnline,
        isOfflineStorageOn,
        getMemberId,
    }: Dependencies,
    path: string,
    query: PageRequest,
    key = JSON.stringify([path, query]),
): Promise<MaybeStored<Body>> {
    const memberId = getMemberId()
    const stored = findResponse(services.database, key)
    const fallback = stored && {
        ...(stored.body as Body),
        storedAt: stored.loadedAt,
    }
    if (fallback && !isOnline()) {
        return fallback
    }
    try {
        const body = await apiClient.sendRequest<Body>('GET', path, { query })
        // A removal during the request has deleted the cache, which must stay empty.
        const isCacheInUse = isOfflineStorageOn() && getMemberId() === memberId
        if (isCacheInUse && query.cursor === undefined) {
            saveResponse(services.database, {
                key,
                body,
                loadedAt: services.clock.getNow().toISOString(),
            })
        }
        return body
    } catch (error) {
        if (fallback && isRetryableFailure(toFailure(error))) {
            return fallback
        }
        throw error
    }
}
