import multipart from '@fastify/multipart'
import { MAX_BODY_BYTES } from '@tapcrib/domain'
import Fastify, { type FastifyInstance } from 'fastify'
import type { Pool } from 'pg'
import type { Clock } from './clock'
import type { AppConfig } from './config'
import { sendClientError } from './http/clientErrors'
import type { Mailer } from './mailer'
import { registerAccountRoutes } from './modules/account/routes'
import { registerActionRoutes } from './modules/actions/routes'
import { registerAppLinkRoutes } from './modules/appLinks/routes'
import { registerAuthRoutes } from './modules/auth/routes'
import { registerConflictRoutes } from './modules/conflicts/routes'
import { registerEventRoutes } from './modules/events/routes'
import { registerHealthRoutes } from './modules/health/routes'
import { registerImportRoutes } from './modules/imports/routes'
import { registerInviteRoutes } from './modules/invites/routes'
import { registerItemRoutes } from './modules/items/routes'
import { registerMaintenanceRoutes } from './modules/maintenance/routes'
import { registerMediaRoutes } from './modules/media/routes'
import { registerMemberRoutes } from './modules/members/routes'
import { registerOrganisationRoutes } from './modules/organisations/routes'
import { registerPageRoutes } from './modules/pages/routes'
import { registerReportRoutes } from './modules/reports/routes'
import { registerSiteRoutes } from './modules/sites/routes'
import { registerSyncRoutes } from './modules/sync/routes'
import { registerAccessControl } from './plugins/accessControl'
import { registerErrorHandler, sendError } from './plugins/errorHandler'
import { registerHttpDefaults } from './plugins/httpDefaults'
import { RequestLogController, serialiseError } from './plugins/logging'

/** Limits only the time to receive a request. A handler, such as deleting a large organisation, has no timeout. */
const REQUEST_TIMEOUT_MS = 300_000

export interface Dependencies {
    config: AppConfig
    /** From `createPool`. The caller closes it. */
    pool: Pool
    clock: Clock
    mailer: Mailer
}

declare module 'fastify' {
    interface FastifyInstance {
        dependencies: Dependencies
    }
}

export async function buildApp(
    dependencies: Dependencies,
): Promise<FastifyInstance> {
    const { logLevel, trustProxy } = dependencies.config
    const app = Fastify({
        logger: { level: logLevel, serializers: { err: serialiseError } },
        logController: new RequestLogController(),
        trustProxy,
        bodyLimit: MAX_BODY_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        frameworkErrors: sendError,
        clientErrorHandler: sendClientError,
        // Fastify's own 503 lacks the API's error body, so requests are served until the last connection closes.
        return503OnClosing: false,
    })
    app.decorate('dependencies', dependencies)

    registerErrorHandler(app)
    await registerHttpDefaults(app)
    await app.register(multipart)
    registerAccessControl(app)

    registerAccountRoutes(app)
    registerActionRoutes(app)
    registerAppLinkRoutes(app)
    registerAuthRoutes(app)
    registerConflictRoutes(app)
    registerEventRoutes(app)
    registerHealthRoutes(app)
    registerImportRoutes(app)
    registerInviteRoutes(app)
    registerItemRoutes(app)
    registerMaintenanceRoutes(app)
    registerMediaRoutes(app)
    registerMemberRoutes(app)
    registerOrganisationRoutes(app)
    registerReportRoutes(app)
    registerSiteRoutes(app)
    registerSyncRoutes(app)
    await app.register(registerPageRoutes)

    return app
}
