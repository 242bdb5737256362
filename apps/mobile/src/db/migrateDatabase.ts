import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite'
import { migrate } from 'drizzle-orm/expo-sqlite/migrator'
import type { Database } from '../services/services'
import migrations from './migrations/packed.generated.json'

export function migrateDatabase(database: Database): Promise<void> {
    return migrate(database as ExpoSQLiteDatabase, migrations)
}
