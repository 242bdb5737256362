import { desc, eq, notInArray } from 'drizzle-orm'
import type { Database } from '../services/services'
import { responses } from './schema'

const MAX_RESPONSE_COUNT = 30

type StoredResponse = typeof responses.$inferSelect

export function findResponse(
    database: Database,
    key: string,
): StoredResponse | undefined {
    return database.select().from(responses).where(eq(responses.key, key)).get()
}

export function saveResponse(
    database: Database,
    response: StoredResponse,
): void {
    database
        .insert(responses)
        .values(response)
        .onConflictDoUpdate({ target: responses.key, set: response })
        .run()
    const latestKeys = database
        .select({ key: responses.key })
        .from(responses)
        .orderBy(desc(responses.loadedAt))
        .limit(MAX_RESPONSE_COUNT)
    database
        .delete(responses)
        .where(notInArray(responses.key, latestKeys))
        .run()
}
