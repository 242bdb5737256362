import { useRef, useState } from 'react'
import { toFailure, type Failure } from '../api/ApiError'

interface TaskState {
    isRunning: boolean
    hasSucceeded: boolean
    failure: Failure | null
}

export interface AsyncTask extends TaskState {
    /** Resolves to true if `task` resolves. Does nothing while another task is running. */
    runTask: (task: () => Promise<unknown>) => Promise<boolean>
    clearResult: () => void
}

const NO_RESULT = { hasSucceeded: false, failure: null }

/** Tracks an operation that the user starts with a press. */
export function useAsyncTask(): AsyncTask {
    const [state, setState] = useState<TaskState>({
        ...NO_RESULT,
        isRunning: false,
    })
    // A second press can arrive before the state update is rendered.
    const isRunningRef = useRef(false)

    async function runTask(task: () => Promise<unknown>): Promise<boolean> {
        if (isRunningRef.current) {
            return false
        }
        isRunningRef.current = true
        setState({ ...NO_RESULT, isRunning: true })
        const failure = await task().then(() => null, toFailure)
        isRunningRef.current = false
        setState({ isRunning: false, hasSucceeded: failure === null, failure })
        return failure === null
    }

    function clearResult(): void {
        setState((current) => ({ ...current, ...NO_RESULT }))
    }

    return { ...state, runTask, clearResult }
}
