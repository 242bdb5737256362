import concurrently from 'concurrently'
import pRetry from 'p-retry'
import { SetupError } from '../environment/SetupError'
import type { Service } from './services'

const POLL_INTERVAL_MS = 250

/** Runs `services` until a signal arrives or one of them exits, and calls `onReady` once all answer. */
export async function runServices(
    services: Service[],
    onReady: () => Promise<void>,
): Promise<void> {
    const { result } = concurrently(services, {
        prefixColors: 'auto',
        killOthersOn: ['success', 'failure'],
    })
    const polling = new AbortController()
    Promise.all(
        services.map(({ statusUrl }) =>
            waitUntilReady(statusUrl, polling.signal),
        ),
    )
        .then(onReady)
        .catch(() => {
            // Polling and `onReady` reject only after the services have exited.
        })
    try {
        await result
    } catch (cause) {
        throw new SetupError(
            'The services have stopped. Their output is above.',
            { cause },
        )
    } finally {
        polling.abort()
    }
}

function waitUntilReady(url: string, signal: AbortSignal): Promise<void> {
    return pRetry(
        async () => {
            const response = await fetch(url)
            if (!response.ok) {
                throw new Error(`${url} returned status ${response.status}`)
            }
        },
        { forever: true, factor: 1, minTimeout: POLL_INTERVAL_MS, signal },
    )
}
