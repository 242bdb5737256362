import type { FastifyInstance } from 'fastify'
import { runTransaction } from '../../db/transaction'

export function registerHealthRoutes(app: FastifyInstance): void {
    app.get('/health', { config: { access: 'public' } }, async () => {
        await runTransaction(app.dependencies.pool, (db) =>
            db.execute('select 1'),
        )
        return { status: 'ok' }
    })
}
