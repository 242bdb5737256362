import { updateMemberSchema } from '@tapcrib/domain'
import type { FastifyInstance } from 'fastify'
import { getIdParam, validateInput } from '../../http/input'
import { buildSinglePage } from '../../http/pagination'
import { runAsMember, writeAsMember } from '../../http/transactions'
import { listMembers } from './queries'
import { removeMember, updateMember } from './service'

export function registerMemberRoutes(app: FastifyInstance): void {
    app.get('/members', { config: { access: 'member' } }, (request) =>
        runAsMember(request, async (context) =>
            buildSinglePage(await listMembers(context)),
        ),
    )

    app.patch(
        '/members/:id',
        { config: { access: 'manageMembers' } },
        (request) =>
            writeAsMember(request, (context) =>
                updateMember(
                    context,
                    getIdParam(request),
                    validateInput(updateMemberSchema, request.body),
                ),
            ),
    )

    app.delete(
        '/members/:id',
        { config: { access: 'removeMembers' } },
        async (request, reply) => {
            await writeAsMember(request, (context) =>
                removeMember(context, getIdParam(request)),
            )
            return reply.code(204).send()
        },
    )
}
