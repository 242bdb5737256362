import {
    pullQuerySchema,
    pushRequestSchema,
    type Member,
} from '@tapcrib/domain'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import { NoMembershipError } from '../../http/errors'
import { validateInput } from '../../http/input'
import { runAsMember, writeAsMember } from '../../http/transactions'
import { pullChanges } from './pull'
import { pushActions } from './push'

export function registerSyncRoutes(app: FastifyInstance): void {
    app.post('/sync', { config: { access: 'member' } }, (request) =>
        writeAsMember(request, (context) => {
            assertExpectedMember(request, context.member)
            return pushActions(
                context,
                validateInput(pushRequestSchema, request.body).actions,
            )
        }),
    )

    app.get('/sync', { config: { access: 'member' } }, (request) =>
        runAsMember(request, (context) => {
            assertExpectedMember(request, context.member)
            return pullChanges(
                context,
                validateInput(pullQuerySchema, request.query),
            )
        }),
    )
}

/** A phone's queue and cache belong to one membership, while its token outlives a change of organisation. */
function assertExpectedMember(request: FastifyRequest, member: Member): void {
    const expectedMemberId = request.headers['x-member-id'] ?? member.id
    if (expectedMemberId !== member.id) {
        throw new NoMembershipError()
    }
}
