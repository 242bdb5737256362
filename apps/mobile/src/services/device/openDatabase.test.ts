import { openDatabaseSync } from 'expo-sqlite'
import initSqlJs from 'sql.js'
import { openDatabase } from './openDatabase'

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }))

let sqlite
let prepareSync

beforeEach(async () => {
    const { Database } = await initSqlJs()
    sqlite = new Database()
    prepareSync = jest.fn(() => ({ executeSync: () => ({}) }))
    jest.mocked(openDatabaseSync).mockReturnValue({
        execSync: (sql) => sqlite.exec(sql),
        prepareSync,
    })
})

it.each([
    ['journal_mode', 'wal'],
    ['foreign_keys', 1],
    ['busy_timeout', 5000],
])('opens the database with %s = %s', (pragma, expected) => {
    openDatabase()

    expect(sqlite.exec(`PRAGMA ${pragma}`)[0].values).toEqual([[expected]])
})

it('prepares a repeated statement once', () => {
    const database = openDatabase()

    database.run('delete from outbox')
    database.run('delete from uploads')
    database.run('delete from outbox')

    expect(prepareSync.mock.calls).toEqual([
        ['delete from outbox'],
        ['delete from uploads'],
    ])
})
