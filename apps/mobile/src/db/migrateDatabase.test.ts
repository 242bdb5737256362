import { sql } from 'drizzle-orm'
import { migrate } from 'drizzle-orm/expo-sqlite/migrator'
import { drizzle } from 'drizzle-orm/sql-js'
import { getTableConfig } from 'drizzle-orm/sqlite-core'
import initSqlJs from 'sql.js'
import { migrateDatabase } from './migrateDatabase'
import migrations from './migrations/packed.generated.json'
import { insertEntry, listUnsentEntries } from './outbox'
import * as schema from './schema'
import { insertUpload, listUnsentUploads } from './uploads'

const QUEUE_OWNER = { memberId: 'member-1', email: 'dana@example.com' }

async function openDatabase(fileContent?: Uint8Array) {
    const sqlJs = await initSqlJs()
    const database = drizzle(new sqlJs.Database(fileContent))
    await migrateDatabase(database)
    return database
}

async function createDatabaseAtVersion(migrationCount: number) {
    const sqlJs = await initSqlJs()
    const connection = new sqlJs.Database()
    const database = drizzle(connection)
    const entries = migrations.journal.entries.slice(0, migrationCount)
    await migrate(database, { ...migrations, journal: { entries } })
    return { connection, database }
}

it.each(Object.values(schema).map(getTableConfig))(
    'creates the columns that the schema declares for $name',
    async ({ name, columns }) => {
        const database = await openDatabase()

        const rows = database.all(
            sql`select name, "notnull" from pragma_table_info(${name})`,
        )

        expect(rows).toEqual(
            columns.map((column) => ({
                name: column.name,
                notnull: Number(column.notNull),
            })),
        )
    },
)

it.each(migrations.journal.entries)(
    'keeps the queued work of a file at version $tag',
    async ({ idx }) => {
        const { connection, database } = await createDatabaseAtVersion(idx + 1)
        const action = {
            id: 'action-1',
            type: 'retire_item',
            itemId: 'item-1',
            payload: { note: 'Gehäuse "gerissen"' },
        }
        const entry = {
            ...QUEUE_OWNER,
            action,
            itemName: 'Drill A',
            targetName: '',
            queuedAt: '2027-01-08T12:00:00.000Z',
        }
        const upload = { ...QUEUE_OWNER, photoKey: 'photo-1', itemId: 'item-1' }
        insertEntry(database, entry)
        insertUpload(database, upload)

        const reopenedDatabase = await openDatabase(connection.export())

        expect(
            listUnsentEntries(reopenedDatabase, QUEUE_OWNER.email),
        ).toMatchObject([{ ...entry, status: 'waiting' }])
        expect(
            listUnsentUploads(reopenedDatabase, QUEUE_OWNER.email),
        ).toMatchObject([upload])
    },
)
