import accepts from '@fastify/accepts'
import formBody from '@fastify/formbody'
import type { FastifyInstance } from 'fastify'
import { ICON_SVG, STYLESHEET } from './assets'
import { registerDeletionRoutes } from './deletionRoutes'
import { sendPage } from './layout'
import { buildPrivacyPage } from './privacyPage'
import { buildTagPage } from './tagPage'

/** Register this as a plugin, so that only these routes accept form bodies. */
export async function registerPageRoutes(app: FastifyInstance): Promise<void> {
    await app.register(accepts)
    await app.register(formBody)
    const options = { config: { access: 'public' } } as const

    app.get('/assets/icon.svg', options, (_request, reply) =>
        reply.type('image/svg+xml').send(ICON_SVG),
    )

    app.get('/assets/pages.css', options, (_request, reply) =>
        reply.type('text/css').send(STYLESHEET),
    )

    app.get<{ Params: { uid: string } }>('/t/:uid', options, (request, reply) =>
        sendPage(reply.header('X-Robots-Tag', 'noindex'), (context) =>
            buildTagPage(context, request.params.uid),
        ),
    )

    app.get('/privacy', options, (request, reply) =>
        sendPage(reply, (context) => buildPrivacyPage(context, request.host)),
    )

    registerDeletionRoutes(app)
}
