import type { Fetch } from '../services/system'
import { ApiError, isFailure, type Failure } from './ApiError'

const DEFAULT_TIMEOUT_MS = 10_000

type HttpMethod = 'GET' | 'POST' | 'PATCH' | 'DELETE'

/** Who sends a request: a screen, the sync loop or the upload loop. */
export type RequestSource = 'screen' | 'sync' | 'upload'

export interface RequestOptions {
    /** The default is `screen`. */
    source?: RequestSource
    /** Properties with the value undefined are omitted. */
    query?: object
    /** Sent as JSON, unless it is a `FormData`. */
    body?: object
    headers?: Record<string, string>
    timeoutMs?: number
    signal?: AbortSignal
}

export interface ApiClient {
    /** Resolves to the JSON body, or to null for status 204. Rejects with an `ApiError`. */
    sendRequest: <Body = null>(
        method: HttpMethod,
        path: string,
        options?: RequestOptions,
    ) => Promise<Body>
}

export interface ApiClientOptions {
    apiUrl: string
    fetch: Fetch
    getToken: () => string | null
    /** Called after each request that was not cancelled, with null for a success. */
    onResult: (failure: Failure | null, source: RequestSource) => void
}

type RequestResult = { body: unknown; failure: null } | { failure: Failure }

export function createApiClient({
    apiUrl,
    fetch,
    getToken,
    onResult,
}: ApiClientOptions): ApiClient {
    async function sendRequest<Body>(
        method: HttpMethod,
        path: string,
        options: RequestOptions = {},
    ): Promise<Body> {
        const token = getToken()
        const result = await fetchResult(
            fetch,
            apiUrl + path + buildQueryString(options.query),
            buildRequestInit(method, token, options),
            options,
        )
        if (options.signal?.aborted || token !== getToken()) {
            const message = `${method} ${path} was cancelled, or its session ended`
            throw new ApiError({ code: 'offline', message })
        }
        onResult(result.failure, options.source ?? 'screen')
        if (result.failure) {
            throw new ApiError(result.failure)
        }
        return result.body as Body
    }

    return { sendRequest }
}

function buildQueryString(query: object = {}): string {
    const entries = Object.entries(query)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => [name, String(value)])
    return entries.length > 0
        ? `?${new URLSearchParams(entries).toString()}`
        : ''
}

function buildRequestInit(
    method: HttpMethod,
    token: string | null,
    { body, headers: customHeaders }: RequestOptions,
): RequestInit {
    const headers = { ...customHeaders }
    if (token !== null) {
        headers.Authorization = `Bearer ${token}`
    }
    if (body === undefined || body instanceof FormData) {
        return { method, headers, body }
    }
    headers['Content-Type'] = 'application/json'
    return { method, headers, body: JSON.stringify(body) }
}

async function fetchResult(
    fetch: Fetch,
    url: string,
    init: RequestInit,
    { timeoutMs = DEFAULT_TIMEOUT_MS, signal }: RequestOptions,
): Promise<RequestResult> {
    const request = new AbortController()
    const abortRequest = (): void => {
        request.abort()
    }
    const timer = setTimeout(abortRequest, timeoutMs)
    // Expo's `AbortSignal.any` would leave a listener on the sync loop's signal for each request.
    signal?.addEventListener('abort', abortRequest)
    if (signal?.aborted) {
        abortRequest()
    }
    try {
        const response = await fetch(url, { ...init, signal: request.signal })
        if (!response.ok) {
            return { failure: await readFailure(response) }
        }
        // A captive portal's HTML page fails to parse here, and counts as offline.
        const body: unknown =
            response.status === 204 ? null : await response.json()
        return { body, failure: null }
    } catch (error) {
        const code = request.signal.aborted ? 'timeout' : 'offline'
        return { failure: { code, message: String(error) } }
    } finally {
        clearTimeout(timer)
        signal?.removeEventListener('abort', abortRequest)
    }
}

async function readFailure(response: Response): Promise<Failure> {
    const body: unknown = await response.json().catch(() => null)
    if (!isFailure(body)) {
        const message = `Status ${response.status} without an API error body`
        return { code: 'unavailable', message }
    }
    const retryAfter = response.headers.get('Retry-After')
    return retryAfter
        ? { ...body, retryAfterSeconds: Number(retryAfter) }
        : body
}
