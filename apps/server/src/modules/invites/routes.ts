import { createInviteSchema, redeemInviteSchema } from '@tapcrib/domain'
import type { FastifyInstance } from 'fastify'
import { NotFoundError } from '../../http/errors'
import { getDeviceId, getIdParam, validateInput } from '../../http/input'
import { buildSinglePage } from '../../http/pagination'
import { runAsMember, runAsUser, writeAsMember } from '../../http/transactions'
import { redeemInvite } from './redeemInvite'
import { createInvite, listInvites, revokeInvite } from './service'

export function registerInviteRoutes(app: FastifyInstance): void {
    app.get('/invites', { config: { access: 'manageMembers' } }, (request) =>
        runAsMember(request, async (context) =>
            buildSinglePage(await listInvites(context)),
        ),
    )

    app.post('/invites', { config: { access: 'manageMembers' } }, (request) =>
        writeAsMember(request, (context) =>
            createInvite(
                context,
                validateInput(createInviteSchema, request.body),
            ),
        ),
    )

    app.delete(
        '/invites/:id',
        { config: { access: 'manageMembers' } },
        async (request, reply) => {
            await writeAsMember(request, (context) =>
                revokeInvite(context, getIdParam(request)),
            )
            return reply.code(204).send()
        },
    )

    app.post(
        '/invites/redeem',
        { config: { access: 'user' } },
        async (request) => {
            const membership = await runAsUser(request, (context) =>
                redeemInvite(
                    context,
                    validateInput(redeemInviteSchema, request.body),
                    getDeviceId(request),
                ),
            )
            if (!membership) {
                throw new NotFoundError('invite', 'invite_not_valid')
            }
            return membership
        },
    )
}
