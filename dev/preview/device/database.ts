import { CONNECTION_PRAGMAS } from '@tapcrib/dev/stand-ins'
import type { Database } from '@tapcrib/mobile/services/services'
import { drizzle } from 'drizzle-orm/sql-js'
import initSqlJs, { type Database as Connection } from 'sql.js'
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm'
import { previewConfig } from '../previewConfig'
import type { PhoneStorage } from './storage'

const READ_STATEMENT_PATTERN = /^\s*select\b/i

interface StoredDatabase {
    database: Database
    /** Resolves when `storage` has every write made so far. */
    flushDatabase: () => Promise<void>
}

/** Opens an in-memory database that is copied to `storage` after each write. */
export async function openStoredDatabase(
    storage: PhoneStorage,
): Promise<StoredDatabase> {
    const [sqlJs, bytes] = await Promise.all([
        initSqlJs({ locateFile: () => wasmUrl }),
        storage.loadDatabase(),
    ])
    const connection = new sqlJs.Database(bytes).run(CONNECTION_PRAGMAS)
    let hasUnsavedWrites = false
    let pendingSave: Promise<void> | null = null

    async function saveWrites(): Promise<void> {
        try {
            while (hasUnsavedWrites) {
                hasUnsavedWrites = false
                await storage.saveDatabase(exportDatabase(connection))
            }
        } finally {
            pendingSave = null
        }
    }

    function scheduleSave(statement: string): void {
        if (
            !previewConfig.isDatabaseTransient &&
            !READ_STATEMENT_PATTERN.test(statement)
        ) {
            hasUnsavedWrites = true
            // Transactions are synchronous, so none is open when a microtask runs.
            pendingSave ??= Promise.resolve().then(saveWrites)
        }
    }

    window.addEventListener('beforeunload', (event) => {
        // Browsers ask for confirmation only after a user has interacted with the page.
        if (pendingSave && navigator.userActivation.hasBeenActive) {
            event.preventDefault()
        }
    })

    return {
        database: drizzle(connection, { logger: { logQuery: scheduleSave } }),
        flushDatabase: () => pendingSave ?? Promise.resolve(),
    }
}

/** `export` reopens the connection, which resets its pragmas. */
function exportDatabase(connection: Connection): Uint8Array {
    const bytes = connection.export()
    connection.run(CONNECTION_PRAGMAS)
    return bytes
}
