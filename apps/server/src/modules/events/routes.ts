import { eventQuerySchema } from '@tapcrib/domain'
import type { FastifyInstance } from 'fastify'
import { validateInput } from '../../http/input'
import { runAsMember } from '../../http/transactions'
import { listEvents } from './queries'

export function registerEventRoutes(app: FastifyInstance): void {
    app.get('/events', { config: { access: 'member' } }, (request) =>
        runAsMember(request, (context) =>
            listEvents(context, validateInput(eventQuerySchema, request.query)),
        ),
    )
}
