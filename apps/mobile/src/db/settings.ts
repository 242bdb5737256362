import { eq } from 'drizzle-orm'
import type { Database } from '../services/services'
import { settings } from './schema'

/** Returns the stored value. Properties that it lacks come from `defaults`. */
export function loadSetting<Value extends object>(
    database: Database,
    key: string,
    defaults: Value,
): Value {
    const row = database
        .select()
        .from(settings)
        .where(eq(settings.key, key))
        .get()
    return Object.assign({}, defaults, row?.value)
}

export function saveSetting(
    database: Database,
    key: string,
    value: object,
): void {
    database
        .insert(settings)
        .values({ key, value })
        .onConflictDoUpdate({ target: settings.key, set: { value } })
        .run()
}
