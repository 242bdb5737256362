import { STATUS_BY_ERROR_CODE, type ErrorBody } from '@tapcrib/domain'
import { RequestError } from './errors'
import {
    matchRequest,
    type ApiRequest,
    type RoutePattern,
    type RouteRequest,
} from './route'
import { parseRequest, routeRequest } from './router'
import type { Store } from './store'

/** With `lost_response`, the server handles the request before the connection fails. */
type ConnectionFailure = 'offline' | 'lost_response'

type ErrorResponse = Omit<ErrorBody, 'message'> & { retryAfterSeconds?: number }

type RemoveInterceptor = () => void

interface Interceptor {
    pattern: RoutePattern
    remainingCount: number
    respond: (request: RouteRequest) => Response | Promise<Response>
}

export interface Network {
    fetch: (url: string, init?: RequestInit) => Promise<Response>
    setDelay: (delayMs: number) => void
    setOffline: (isOffline: boolean) => void
    /** Returns the calls of `fetch`, oldest first, including those that failed. */
    listRequests: (pattern?: RoutePattern) => ApiRequest[]
    /** Answers matching requests with status 200 and the result of `getBody`. */
    answerRequests: (
        pattern: RoutePattern,
        getBody: (request: RouteRequest) => unknown,
    ) => RemoveInterceptor
    /** Fails every matching request, or only the next `count`. */
    failRequests: (
        pattern: RoutePattern,
        failure: ConnectionFailure | ErrorResponse,
        options?: { count?: number },
    ) => RemoveInterceptor
    /** Leaves matching requests unanswered until the returned function is called. */
    pauseRequests: (pattern: RoutePattern) => RemoveInterceptor
}

/** Returns the `fetch` function of `store` with its switches. The newest matching interceptor wins. */
export function createNetwork(store: Store): Network {
    const requests: ApiRequest[] = []
    const interceptors: Interceptor[] = []
    const switches = { delayMs: 0, isOffline: false }

    function addInterceptor(
        pattern: RoutePattern,
        respond: Interceptor['respond'],
        remainingCount = Infinity,
    ): RemoveInterceptor {
        const interceptor = { pattern, respond, remainingCount }
        interceptors.unshift(interceptor)
        return () => {
            interceptor.remainingCount = 0
        }
    }

    async function deliverRequest(request: ApiRequest): Promise<Response> {
        if (switches.delayMs > 0) {
            await new Promise((resolve) =>
                setTimeout(resolve, switches.delayMs),
            )
        }
        if (switches.isOffline) {
            return failRequest(store, request, 'offline')
        }
        for (const interceptor of interceptors) {
            const matchedRequest = matchRequest(interceptor.pattern, request)
            if (matchedRequest && interceptor.remainingCount > 0) {
                interceptor.remainingCount -= 1
                return interceptor.respond(matchedRequest)
            }
        }
        return serveRequest(store, request)
    }

    function pauseRequests(pattern: RoutePattern): RemoveInterceptor {
        let resumeRequests: () => void
        const resumed = new Promise<void>((resolve) => {
            resumeRequests = resolve
        })
        const removeInterceptor = addInterceptor(pattern, async (request) => {
            await resumed
            return deliverRequest(request)
        })
        return () => {
            removeInterceptor()
            resumeRequests()
        }
    }

    return {
        fetch: async (url, init = {}) => {
            init.signal?.throwIfAborted()
            const request = parseRequest(url, init)
            requests.push(request)
            return Promise.race([
                deliverRequest(request),
                rejectOnAbort(init.signal),
            ])
        },
        setDelay: (delayMs) => {
            switches.delayMs = delayMs
        },
        setOffline: (isOffline) => {
            switches.isOffline = isOffline
        },
        listRequests: (pattern) =>
            requests.filter(
                (request) => !pattern || matchRequest(pattern, request),
            ),
        answerRequests: (pattern, getBody) =>
            addInterceptor(pattern, (request) =>
                buildResponse(getBody(request)),
            ),
        failRequests: (pattern, failure, { count } = {}) =>
            addInterceptor(
                pattern,
                (request) => failRequest(store, request, failure),
                count,
            ),
        pauseRequests,
    }
}

function serveRequest(store: Store, request: ApiRequest): Response {
    try {
        return buildResponse(routeRequest(store, request))
    } catch (error) {
        if (error instanceof RequestError) {
            return buildErrorResponse(error.body)
        }
        throw error
    }
}

function failRequest(
    store: Store,
    request: ApiRequest,
    failure: ConnectionFailure | ErrorResponse,
): Response {
    if (typeof failure === 'object') {
        return buildErrorResponse(failure)
    }
    if (failure === 'lost_response') {
        serveRequest(store, request)
    }
    throw new TypeError('Network request failed')
}

function buildResponse(body: unknown): Response {
    if (body === undefined) {
        return new Response(null, { status: 204 })
    }
    return body instanceof Blob
        ? new Response(body, { headers: { 'Content-Type': 'image/jpeg' } })
        : Response.json(body)
}

function buildErrorResponse({
    retryAfterSeconds,
    ...body
}: ErrorResponse): Response {
    const response = Response.json(
        { message: `The request failed with ${body.code}`, ...body },
        { status: STATUS_BY_ERROR_CODE[body.code] },
    )
    if (retryAfterSeconds !== undefined) {
        response.headers.set('Retry-After', String(retryAfterSeconds))
    }
    return response
}

function rejectOnAbort(signal?: AbortSignal | null): Promise<never> {
    return new Promise((_resolve, reject) => {
        signal?.addEventListener('abort', () => {
            reject(new DOMException('The request was aborted', 'AbortError'))
        })
    })
}
