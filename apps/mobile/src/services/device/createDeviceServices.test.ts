import { openDatabaseSync } from 'expo-sqlite'
import initSqlJs from 'sql.js'
import { createDeviceServices } from './createDeviceServices'

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }))
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }))
jest.mock('@react-native-community/datetimepicker', () => ({}))
jest.mock('@expo/ui/jetpack-compose', () => ({}))
jest.mock('react-native-nfc-manager/dist/src/NativeNfcManager', () =>
    jest.requireActual('./nfc/test/nativeBridge'),
)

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

it('removes the trailing slash of the API address', () => {
    expect(createDeviceServices('https://tools.example.com:8443/').apiUrl).toBe(
        'https://tools.example.com:8443',
    )
})

it.each([
    ['journal_mode', 'wal'],
    ['foreign_keys', 1],
    ['busy_timeout', 5000],
])('opens the database with %s = %s', (pragma, expected) => {
    createDeviceServices('https://tools.example.com')

    expect(sqlite.exec(`PRAGMA ${pragma}`)[0].values).toEqual([[expected]])
})

it('prepares a repeated statement once', () => {
    const { database } = createDeviceServices('https://tools.example.com')

    database.run('delete from outbox')
    database.run('delete from uploads')
    database.run('delete from outbox')

    expect(prepareSync.mock.calls).toEqual([
        ['delete from outbox'],
        ['delete from uploads'],
    ])
})
