import { NfcError } from 'react-native-nfc-manager'

/** Longer than the 60 s after which iOS ends a session itself. */
export const TAG_TIMEOUT_MS = 65_000

interface WaitOptions {
    signal?: AbortSignal
    timeoutMs?: number
}

/**
 * Settles like `operation`, but rejects with `UserCancel` when `signal` aborts
 * and with `Timeout` after `timeoutMs`, because a native request may never settle.
 */
export async function waitForReader<Value>(
    operation: Promise<Value>,
    { signal, timeoutMs }: WaitOptions,
): Promise<Value> {
    let removeHandlers: (() => void) | undefined
    const interruption = new Promise<never>((_resolve, reject) => {
        function handleAbort(): void {
            reject(new NfcError.UserCancel())
        }
        function handleTimeout(): void {
            reject(new NfcError.Timeout())
        }
        if (signal?.aborted) {
            handleAbort()
        }
        signal?.addEventListener('abort', handleAbort)
        const timer =
            timeoutMs === undefined
                ? undefined
                : setTimeout(handleTimeout, timeoutMs)
        removeHandlers = () => {
            signal?.removeEventListener('abort', handleAbort)
            clearTimeout(timer)
        }
    })
    return Promise.race([interruption, operation]).finally(removeHandlers)
}
