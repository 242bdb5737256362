import { startInProcessServer } from '../in-process-server'
import { createTemporaryStorage } from '../temporary-storage'

/** Starts the real API on a temporary database, which `close` drops. */
export async function startRealServer(getNow) {
    const storage = await createTemporaryStorage()
    const server = await startInProcessServer(storage, getNow)
    return { ...server, close: () => server.close().then(storage.remove) }
}
