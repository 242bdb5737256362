import { RequestError } from './errors'
import { definePublicRoute, matchRequest, type ApiRequest } from './route'
import { accountRoutes } from './routes/account'
import { actionRoutes } from './routes/actions'
import { authRoutes } from './routes/auth'
import { conflictRoutes } from './routes/conflicts'
import { historyRoutes } from './routes/history'
import { inviteRoutes } from './routes/invites'
import { itemRoutes } from './routes/items'
import { mediaRoutes } from './routes/media'
import { memberRoutes } from './routes/members'
import { organisationRoutes } from './routes/organisations'
import { siteRoutes } from './routes/sites'
import { syncRoutes } from './routes/sync'
import type { Store } from './store'

export const MEMORY_SERVER_URL = 'https://api.example.com'

const ROUTES = [
    definePublicRoute('GET /health', () => ({ status: 'ok' })),
    ...authRoutes,
    ...accountRoutes,
    ...organisationRoutes,
    ...inviteRoutes,
    ...memberRoutes,
    ...siteRoutes,
    ...itemRoutes,
    ...historyRoutes,
    ...actionRoutes,
    ...syncRoutes,
    ...conflictRoutes,
    ...mediaRoutes,
]

/** The origin of `url` is ignored. */
export function parseRequest(
    url: string,
    { method = 'GET', headers, body }: RequestInit,
): ApiRequest {
    const { pathname, searchParams } = new URL(url, MEMORY_SERVER_URL)
    return {
        method,
        path: pathname,
        query: Object.fromEntries(searchParams),
        headers: Object.fromEntries(new Headers(headers)),
        body: typeof body === 'string' ? JSON.parse(body) : body,
    }
}

/** Returns the result of the first matching route, or throws a `RequestError`. */
export function routeRequest(store: Store, request: ApiRequest): unknown {
    for (const { pattern, handleRequest } of ROUTES) {
        const matchedRequest = matchRequest(pattern, request)
        if (matchedRequest) {
            return handleRequest(store, matchedRequest)
        }
    }
    throw new RequestError('not_found', {
        message: `No route matches ${request.method} ${request.path}`,
    })
}
