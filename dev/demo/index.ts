import { queryDatabase } from '../database'
import { startInProcessServer, type StorageOptions } from '../in-process-server'
import { createDemoOrganisation } from './createDemoOrganisation'

/** An empty schema that exists once the seed is complete. */
const MARKER_SCHEMA = 'demo_seeded'

interface SeedOptions extends StorageOptions {
    now?: Date
    /** Defaults to the time zone of this machine. */
    timeZone?: string
}

/** Migrates the database, and creates the demo organisation unless an earlier call completed. */
export async function seedDemo({
    now = new Date(),
    timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...storage
}: SeedOptions): Promise<void> {
    const { databaseUrl } = storage
    let serverTime = now
    const server = await startInProcessServer(storage, () => serverTime)
    try {
        if (await isSeeded(databaseUrl)) {
            return
        }
        // On the backdated clock, the sign-ins of interrupted seeds would still count.
        await queryDatabase(
            databaseUrl,
            'delete from rate_limit_hits where expires_at <= $1',
            [now],
        )
        await createDemoOrganisation(server, {
            now,
            timeZone,
            setServerTime: (time) => {
                serverTime = time
            },
        })
        await queryDatabase(databaseUrl, `create schema ${MARKER_SCHEMA}`)
    } finally {
        await server.close()
    }
}

async function isSeeded(databaseUrl: string): Promise<boolean> {
    const { rowCount } = await queryDatabase(
        databaseUrl,
        'select from pg_namespace where nspname = $1',
        [MARKER_SCHEMA],
    )
    return rowCount === 1
}
