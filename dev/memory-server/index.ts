import type { RefusalReason } from '@tapcrib/domain'
import { createFixtures, type Fixtures } from './fixtures'
import { createNetwork, type Network } from './network'
import { MEMORY_SERVER_URL } from './router'
import { createStore } from './store'

export interface MemoryServer extends Network, Fixtures {
    apiUrl: string
    /** Refuses every item action with `reason` until it is called with null. */
    setConflict: (reason: RefusalReason | null) => void
}

/**
 * Returns an in-memory implementation of the API for the app's tests.
 * It has no reports, imports or rate limits; use `answerRequests` and `failRequests` for those.
 */
export function createMemoryServer({
    getNow = (): Date => new Date(),
} = {}): MemoryServer {
    const store = createStore(getNow)
    return {
        ...createNetwork(store),
        ...createFixtures(store),
        apiUrl: MEMORY_SERVER_URL,
        setConflict: (reason) => {
            store.forcedRefusalReason = reason
        },
    }
}
