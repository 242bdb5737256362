import type { Permission } from '@tapcrib/domain'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import { UnauthorizedError } from '../http/errors'

/** Who may call a route: anyone, a signed-in user, an active member, or a member with a permission. */
type Access = 'public' | 'user' | 'member' | Permission

declare module 'fastify' {
    interface FastifyContextConfig {
        access?: Access
    }
    interface FastifyInstance {
        /** The keys have the form `GET /items/:id`. */
        accessByRoute: Map<string, Access>
    }
}

export function getBearerToken(request: FastifyRequest): string {
    const token = /^Bearer (\S+)$/i.exec(
        request.headers.authorization ?? '',
    )?.[1]
    if (!token) {
        throw new UnauthorizedError()
    }
    return token
}

/** Requires every later route to declare `config.access`, which `http/transactions.ts` enforces. */
export function registerAccessControl(app: FastifyInstance): void {
    app.decorate('accessByRoute', new Map<string, Access>())

    app.addHook('onRoute', ({ method, url, config }) => {
        const route = `${String(method)} ${url}`
        if (!config?.access) {
            throw new Error(`Route ${route} must declare config.access`)
        }
        app.accessByRoute.set(route, config.access)
    })

    // Rejects a request without a token before its body is read.
    app.addHook('onRequest', (request, _reply, done) => {
        if (!request.is404 && request.routeOptions.config.access !== 'public') {
            getBearerToken(request)
        }
        done()
    })
}
