import type { RequestOptions } from '../api/createApiClient'
import type { SyncContext } from './SyncContext'

const SYNC_TIMEOUT_MS = 30_000

export function sendSyncRequest<Body>(
    { apiClient, getOwner, signal }: SyncContext,
    method: 'GET' | 'POST',
    options: Pick<RequestOptions, 'query' | 'body'>,
): Promise<Body> {
    return apiClient.sendRequest<Body>(method, '/sync', {
        ...options,
        // A token identifies only the user, who can have joined another organisation on another phone.
        headers: { 'X-Member-Id': getOwner().member.id },
        source: 'sync',
        timeoutMs: SYNC_TIMEOUT_MS,
        signal,
    })
}
