import { drizzle } from 'drizzle-orm/expo-sqlite'
import { openDatabaseSync } from 'expo-sqlite'
import type { Database } from '../services'

export function openDatabase(): Database {
    const connection = openDatabaseSync('tapcrib.db')
    // With synchronous = FULL, a confirmed action survives a power loss.
    connection.execSync(`
        PRAGMA busy_timeout = 5000;
        PRAGMA journal_mode = WAL;
        PRAGMA synchronous = FULL;
        PRAGMA foreign_keys = ON;
    `)
    return drizzle(connection)
}
