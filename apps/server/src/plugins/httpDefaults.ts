import compress from '@fastify/compress'
import cors from '@fastify/cors'
import helmet from '@fastify/helmet'
import type { FastifyInstance } from 'fastify'

export async function registerHttpDefaults(
    app: FastifyInstance,
): Promise<void> {
    app.addHook('onRequest', (_request, reply, done) => {
        reply.header('Cache-Control', 'no-store')
        done()
    })
    await app.register(helmet, {
        // The web pages have no scripts and load nothing from another origin.
        contentSecurityPolicy: {
            useDefaults: false,
            directives: {
                defaultSrc: "'none'",
                styleSrc: "'self'",
                imgSrc: "'self'",
                formAction: "'self'",
                baseUri: "'none'",
                frameAncestors: "'none'",
            },
        },
        xFrameOptions: { action: 'deny' },
    })
    await app.register(cors, {
        origin: app.dependencies.config.corsOrigins,
        methods: ['GET', 'POST', 'PATCH', 'DELETE'],
        exposedHeaders: ['Retry-After'],
        maxAge: 3600,
        strictPreflight: false,
    })
    await app.register(compress, {
        encodings: ['br', 'gzip'],
        globalDecompression: false,
        // For an item's details, a stream costs more than the compression itself.
        syncThreshold: 16_384,
    })
    acceptEmptyJsonBody(app)
}

/** Many HTTP clients send `Content-Type: application/json` on requests without a body. */
function acceptEmptyJsonBody(app: FastifyInstance): void {
    const parseJson = app.getDefaultJsonParser('error', 'error')
    app.addContentTypeParser<string>(
        'application/json',
        { parseAs: 'string' },
        (request, body, done) => {
            void parseJson(request, body || '{}', done)
        },
    )
}
