import { createSiteSchema, updateSiteSchema } from '@tapcrib/domain'
import type { FastifyInstance } from 'fastify'
import { getIdParam, validateInput } from '../../http/input'
import { buildSinglePage } from '../../http/pagination'
import { runAsMember, writeAsMember } from '../../http/transactions'
import { listSiteSummaries } from './queries'
import { createSite, updateSite } from './service'

export function registerSiteRoutes(app: FastifyInstance): void {
    app.get('/sites', { config: { access: 'member' } }, (request) =>
        runAsMember(request, async (context) =>
            buildSinglePage(await listSiteSummaries(context)),
        ),
    )

    app.post('/sites', { config: { access: 'manageSites' } }, (request) =>
        writeAsMember(request, (context) =>
            createSite(context, validateInput(createSiteSchema, request.body)),
        ),
    )

    app.patch('/sites/:id', { config: { access: 'manageSites' } }, (request) =>
        writeAsMember(request, (context) =>
            updateSite(
                context,
                getIdParam(request),
                validateInput(updateSiteSchema, request.body),
            ),
        ),
    )
}
