import {
    createObjectSchema,
    hasPermission,
    idField,
    type Permission,
} from '@tapcrib/domain'
import { match } from 'path-to-regexp'
import {
    parseOrThrow,
    RequestError,
    requireAllowed,
    requireFound,
} from './errors'
import {
    findMemberScope,
    type MemberScope,
    type Store,
    type User,
} from './store'

/** A method and a path, such as `POST /items/:id/assign`. */
export type RoutePattern = `${'GET' | 'POST' | 'PATCH' | 'DELETE'} ${string}`

export interface ApiRequest {
    method: string
    path: string
    query: Partial<Record<string, string>>
    /** The names are in lower case. */
    headers: Partial<Record<string, string>>
    /** Parsed JSON, a `FormData`, or undefined. */
    body: unknown
}

type PathParameters = Partial<Record<string, string>>

export interface RouteRequest extends ApiRequest {
    params: PathParameters
}

/** Returns the JSON body, a `Blob`, or undefined for status 204. */
type Handler<Scope> = (scope: Scope, request: RouteRequest) => unknown

export interface Route {
    pattern: RoutePattern
    handleRequest: Handler<Store>
}

export interface UserScope {
    store: Store
    user: User
    token: string
}

const idParametersSchema = createObjectSchema({ id: idField.required() })

/** Returns undefined if `request` does not match `pattern`. */
export function matchRequest(
    pattern: RoutePattern,
    request: ApiRequest,
): RouteRequest | undefined {
    const result = match<PathParameters>(pattern)(
        `${request.method} ${request.path}`,
    )
    return result ? { ...request, params: { ...result.params } } : undefined
}

export function parseIdParameter({ params }: RouteRequest): string {
    return parseOrThrow(idParametersSchema, params).id
}

/** Returns the row that the `id` path parameter names. */
export function getRequestedRow<Row extends { id: string }>(
    rows: Row[],
    request: RouteRequest,
): Row {
    const id = parseIdParameter(request)
    return requireFound(rows.find((row) => row.id === id))
}

export function definePublicRoute(
    pattern: RoutePattern,
    handleRequest: Handler<Store>,
): Route {
    return { pattern, handleRequest }
}

export function defineUserRoute(
    pattern: RoutePattern,
    handleRequest: Handler<UserScope>,
): Route {
    return definePublicRoute(pattern, (store, request) => {
        const token =
            request.headers.authorization?.replace('Bearer ', '') ?? ''
        const user = store.usersByToken.get(token)
        if (!user) {
            throw new RequestError('unauthorized')
        }
        return handleRequest({ store, user, token }, request)
    })
}

/** `permission` is null if every role may call the route. */
export function defineMemberRoute(
    pattern: RoutePattern,
    permission: Permission | null,
    handleRequest: Handler<MemberScope>,
): Route {
    return defineUserRoute(pattern, ({ store, user }, request) => {
        const scope = getMemberScope(store, user.id)
        requireAllowed(!permission || hasPermission(scope.actor, permission))
        return handleRequest(scope, request)
    })
}

export function getMemberScope(
    store: Store,
    userId: string | null,
): MemberScope {
    const scope = findMemberScope(store, userId)
    if (!scope) {
        throw new RequestError('no_membership')
    }
    return scope
}
