import type { FastifyInstance } from 'fastify'

export function registerMediaRoutes(app: FastifyInstance): void {
    app.log.debug('The media module has no routes')
}
