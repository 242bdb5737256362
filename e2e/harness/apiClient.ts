import { randomBytes } from 'node:crypto'
import { createClient, type ApiClient } from '@tapcrib/dev/api-client'
import { getRunState } from './runState'

/** Each client has its own address, so that fixtures do not use up the sign-in limit per address. */
export function createApiClient(token?: string): ApiClient {
    const clientAddress = [10, ...randomBytes(3)].join('.')

    function fetchPath(path: string, init: RequestInit): Promise<Response> {
        const headers = new Headers(init.headers)
        headers.set('X-Forwarded-For', clientAddress)
        return fetch(getRunState().apiUrl + path, { ...init, headers })
    }

    return createClient({ fetch: fetchPath }, token)
}
