import {
    createOrganisationSchema,
    updateOrganisationSchema,
} from '@tapcrib/domain'
import type { FastifyInstance } from 'fastify'
import { getDeviceId, getIdParam, validateInput } from '../../http/input'
import { runAsUser, runLongWrite, writeAsMember } from '../../http/transactions'
import { deleteOrganisationDirectory } from '../media/directories'
import {
    createOrganisation,
    deleteOrganisation,
    updateOrganisation,
} from './service'

export function registerOrganisationRoutes(app: FastifyInstance): void {
    app.post('/orgs', { config: { access: 'user' } }, (request) =>
        runAsUser(request, (context) =>
            createOrganisation(
                context,
                validateInput(createOrganisationSchema, request.body),
                getDeviceId(request),
            ),
        ),
    )

    app.patch(
        '/orgs/:id',
        { config: { access: 'manageOrganisation' } },
        (request) =>
            writeAsMember(request, (context) =>
                updateOrganisation(
                    context,
                    getIdParam(request),
                    validateInput(updateOrganisationSchema, request.body),
                ),
            ),
    )

    app.delete(
        '/orgs/:id',
        { config: { access: 'manageOrganisation' } },
        async (request, reply) => {
            await runLongWrite(request, (context) =>
                deleteOrganisation(context, getIdParam(request)),
            )
            await deleteOrganisationDirectory(request, getIdParam(request))
            return reply.code(204).send()
        },
    )
}
