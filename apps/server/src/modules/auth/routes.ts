import { requestCodeSchema, verifyCodeSchema } from '@tapcrib/domain'
import type { FastifyInstance } from 'fastify'
import { validateInput } from '../../http/input'
import { runAsUser } from '../../http/transactions'
import { getBearerToken } from '../../plugins/accessControl'
import {
    enforceIpAddressLimit,
    sendSignInCode,
    verifySignInCode,
} from './service'
import { deleteSession } from './sessions'

export function registerAuthRoutes(app: FastifyInstance): void {
    app.post(
        '/auth/request',
        { config: { access: 'public' } },
        async (request, reply) => {
            const input = validateInput(requestCodeSchema, request.body)
            await enforceIpAddressLimit(app.dependencies, request.ip)
            await sendSignInCode(app.dependencies, input)
            return reply.code(204).send()
        },
    )

    app.post(
        '/auth/verify',
        { config: { access: 'public' } },
        async (request) => {
            const input = validateInput(verifyCodeSchema, request.body)
            await enforceIpAddressLimit(app.dependencies, request.ip)
            return verifySignInCode(app.dependencies, input)
        },
    )

    app.post(
        '/auth/sign-out',
        { config: { access: 'user' } },
        async (request, reply) => {
            await runAsUser(request, ({ db }) =>
                deleteSession(db, getBearerToken(request)),
            )
            return reply.code(204).send()
        },
    )
}
