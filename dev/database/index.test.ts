import { once } from 'node:events'
import { createServer } from 'node:net'
import { afterEach, beforeEach, describe, expect, it } from 'vitest'
import {
    createDatabaseIfMissing,
    createTemporaryDatabase,
    queryDatabase,
} from './index'

let database

beforeEach(async () => {
    database = await createTemporaryDatabase()
})

afterEach(() => database.drop())

describe('createTemporaryDatabase', () => {
    it('returns a database that drop removes', async () => {
        await database.drop()

        await expect(queryDatabase(database.url, 'select')).rejects.toThrow(
            'does not exist',
        )
    })
})

describe('createDatabaseIfMissing', () => {
    it('creates a missing database', async () => {
        await database.drop()

        await createDatabaseIfMissing(database.url)

        expect((await queryDatabase(database.url, 'select')).rowCount).toBe(1)
    })

    it('names DATABASE_URL when the connection fails', async () => {
        const server = createServer((socket) => socket.destroy())
        await once(server.listen(0, '127.0.0.1').unref(), 'listening')
        const url = `postgres://127.0.0.1:${server.address().port}/tapcrib`

        await expect(createDatabaseIfMissing(url)).rejects.toThrow(
            'set DATABASE_URL',
        )
    })

    it('keeps the data of an existing database', async () => {
        await queryDatabase(database.url, 'create table kept as select 7 as id')

        await createDatabaseIfMissing(database.url)

        const { rows } = await queryDatabase(database.url, 'table kept')
        expect(rows).toEqual([{ id: 7 }])
    })
})
