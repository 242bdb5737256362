import type { FastifyInstance } from 'fastify'

export function registerImportRoutes(app: FastifyInstance): void {
    app.log.debug('The imports module has no routes')
}
