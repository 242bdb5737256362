import { NfcError } from 'react-native-nfc-manager'
import type { NfcSessionEnd } from '../../nfc'
import type { TagReader } from './TagReader'

type SessionFailure = Exclude<NfcSessionEnd, 'completed'>

interface SessionOutcome<Result> {
    result: Result
    /** Passed to `TagReader.closeSession`. */
    errorMessage?: string
}

type SessionTask<Result> = (
    signal: AbortSignal,
) => Promise<SessionOutcome<Result>>

type SessionRunner = <Result>(
    callerSignal: AbortSignal,
    task: SessionTask<Result>,
) => Promise<Result | SessionFailure>

/** Returns a function that cancels the current session, waits until it has closed and runs `task`. */
export function createSessionRunner(reader: TagReader): SessionRunner {
    let currentSession = new AbortController()
    let sessionClosure: Promise<unknown> = Promise.resolve()

    return async (callerSignal, task) => {
        currentSession.abort()
        currentSession = new AbortController()
        const signal = AbortSignal.any([callerSignal, currentSession.signal])
        const outcome = sessionClosure.then(() => runSessionTask(task, signal))
        sessionClosure = outcome
            .then(({ errorMessage }) => reader.closeSession(errorMessage))
            // Closing rejects if the system has already ended the session.
            .catch(() => null)
        return (await outcome).result
    }
}

async function runSessionTask<Result>(
    task: SessionTask<Result>,
    signal: AbortSignal,
): Promise<SessionOutcome<Result | SessionFailure>> {
    if (signal.aborted) {
        return { result: 'cancelled' }
    }
    try {
        return await task(signal)
    } catch (error) {
        return { result: classifyError(error) }
    }
}

function classifyError(error: unknown): SessionFailure {
    if (error instanceof NfcError.UserCancel) {
        return 'cancelled'
    }
    return error instanceof NfcError.Timeout ? 'timeout' : 'failed'
}
