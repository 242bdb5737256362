import type { FastifyInstance } from 'fastify'

export function registerReportRoutes(app: FastifyInstance): void {
    app.log.debug('The reports module has no routes')
}
