const FIRST_RETRY_DELAY_MS = 2000
const MAX_RETRY_DELAY_MS = 60_000

/** Returns a capped exponential delay. Jitter spreads the retries of phones that reconnect simultaneously. */
export function getRetryDelayMs(failureCount: number): number {
    const delayMs = Math.min(
        FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
        MAX_RETRY_DELAY_MS,
    )
    return delayMs * (0.5 + Math.random() / 2)
}
