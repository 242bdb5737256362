import { conflictQuerySchema } from '@tapcrib/domain'
import type { FastifyInstance } from 'fastify'
import { getIdParam, validateInput } from '../../http/input'
import { runAsMember, writeAsMember } from '../../http/transactions'
import { listConflicts, reviewConflict } from './service'

export function registerConflictRoutes(app: FastifyInstance): void {
    app.get(
        '/conflicts',
        { config: { access: 'reviewConflicts' } },
        (request) =>
            runAsMember(request, ({ db }) =>
                listConflicts(
                    db,
                    validateInput(conflictQuerySchema, request.query),
                ),
            ),
    )

    app.post(
        '/conflicts/:id/review',
        { config: { access: 'reviewConflicts' } },
        (request) =>
            writeAsMember(request, (context) =>
                reviewConflict(context, getIdParam(request)),
            ),
    )
}
