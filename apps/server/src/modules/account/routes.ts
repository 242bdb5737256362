import { updateProfileSchema } from '@tapcrib/domain'
import type { FastifyInstance } from 'fastify'
import { getDeviceId, validateInput } from '../../http/input'
import { beginWrite, runAsUser } from '../../http/transactions'
import { deleteAccount } from './deleteAccount'
import { getProfile, updateProfile } from './profile'

export function registerAccountRoutes(app: FastifyInstance): void {
    app.get('/me', { config: { access: 'user' } }, (request) =>
        runAsUser(request, getProfile),
    )

    app.patch('/me', { config: { access: 'user' } }, (request) =>
        runAsUser(request, async (context) => {
            const input = validateInput(updateProfileSchema, request.body)
            const { db, member } = context
            return member
                ? updateProfile(
                      await beginWrite(request, { db, member }),
                      input,
                  )
                : getProfile(context)
        }),
    )

    app.delete(
        '/me',
        { config: { access: 'user' } },
        async (request, reply) => {
            await runAsUser(request, (context) =>
                deleteAccount(context, getDeviceId(request)),
            )
            return reply.code(204).send()
        },
    )
}
