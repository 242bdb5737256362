import { maintenanceQuerySchema } from '@tapcrib/domain'
import type { FastifyInstance } from 'fastify'
import { validateInput } from '../../http/input'
import { runAsMember } from '../../http/transactions'
import { listMaintenanceReports } from './queries'

export function registerMaintenanceRoutes(app: FastifyInstance): void {
    app.get(
        '/maintenance-reports',
        { config: { access: 'member' } },
        (request) =>
            runAsMember(request, (context) =>
                listMaintenanceReports(
                    context,
                    validateInput(maintenanceQuerySchema, request.query),
                ),
            ),
    )
}
