import { pullQuerySchema, pushRequestSchema } from '@tapcrib/domain'
import type { FastifyInstance } from 'fastify'
import { validateInput } from '../../http/input'
import { runAsMember, writeAsMember } from '../../http/transactions'
import { pullChanges } from './pull'
import { pushActions } from './push'

export function registerSyncRoutes(app: FastifyInstance): void {
    app.post('/sync', { config: { access: 'member' } }, (request) =>
        writeAsMember(request, (context) =>
            pushActions(
                context,
                validateInput(pushRequestSchema, request.body).actions,
            ),
        ),
    )

    app.get('/sync', { config: { access: 'member' } }, (request) =>
        runAsMember(request, (context) =>
            pullChanges(context, validateInput(pullQuerySchema, request.query)),
        ),
    )
}
