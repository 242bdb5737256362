import { drizzle } from 'drizzle-orm/expo-sqlite'
import {
    openDatabaseSync,
    type SQLiteDatabase,
    type SQLiteStatement,
} from 'expo-sqlite'
import type { Database } from '../services'

export function openDatabase(): Database {
    const connection = openDatabaseSync('tapcrib.db')
    // With synchronous = FULL, a confirmed action survives a power loss.
    // The page cache of 16 MB holds the list indexes of 10,000 items.
    connection.execSync(`
        PRAGMA busy_timeout = 5000;
        PRAGMA journal_mode = WAL;
        PRAGMA synchronous = FULL;
        PRAGMA foreign_keys = ON;
        PRAGMA cache_size = -16000;
    `)
    return drizzle(cacheStatements(connection))
}

/**
 * Drizzle's driver calls only `prepareSync`, for every query, and nothing finalises the statement.
 * Reusing it bounds the native memory by the number of distinct SQL texts.
 */
function cacheStatements(connection: SQLiteDatabase): SQLiteDatabase {
    const statementBySql = new Map<string, SQLiteStatement>()
    const client: Pick<SQLiteDatabase, 'prepareSync'> = {
        prepareSync(sql) {
            const statement =
                statementBySql.get(sql) ?? connection.prepareSync(sql)
            statementBySql.set(sql, statement)
            return statement
        },
    }
    return client as SQLiteDatabase
}
