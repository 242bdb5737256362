import type { FastifyInstance } from 'fastify'
import { buildApp } from './app'
import { systemClock } from './clock'
import type { Config } from './config'
import { migrateDatabase } from './db/migrate'
import { assertRowSecurityActive, createPool } from './db/pool'
import { createSmtpMailer } from './mailer'
import { scheduleCleanup } from './plugins/cleanup'

/** Migrates the database and listens. Closing the returned app also closes its pool. */
export async function startServer(config: Config): Promise<FastifyInstance> {
    await migrateDatabase(config.databaseUrl)
    const pool = createPool(config.databaseUrl)
    const app = await buildApp({
        config,
        pool,
        clock: systemClock,
        mailer: createSmtpMailer(config),
    })
    app.addHook('onClose', () => pool.end())
    app.addHook('onSend', (_request, reply, _payload, done) => {
        // A connection that is kept alive after its last response would delay the shutdown.
        if (!app.server.listening) {
            reply.header('Connection', 'close')
        }
        done()
    })
    scheduleCleanup(app)
    try {
        await assertRowSecurityActive(pool)
        await app.listen({ host: config.host, port: config.port })
    } catch (error) {
        await app.close()
        throw error
    }
    return app
}
