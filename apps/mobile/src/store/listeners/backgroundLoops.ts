import { getRetryDelayMs } from '../../sync/getRetryDelayMs'
import { selectLoopKey } from '../selectLoopKey'
import { syncPhotos } from '../thunks/photos'
import { syncItems } from '../thunks/sync'
import type { AppThunk, RootState, StartListening } from '../types'
import { hasChanged } from './hasChanged'

export const POLL_INTERVAL_MS = 15_000

/** Resolves to true on success. */
type Task = (signal: AbortSignal) => AppThunk<Promise<boolean>>

/** Photos have their own loop, so that a slow upload never delays an action. */
export function addBackgroundLoops(startListening: StartListening): void {
    addLoop(startListening, syncItems, ({ sync }) => sync.requestCount)
    addLoop(
        startListening,
        syncPhotos,
        ({ sync }) => sync.requestCount + sync.uploadRequestCount,
    )
}

/** Runs one task at a time: when the wake count increases, and on a timer while in the foreground. */
function addLoop(
    startListening: StartListening,
    runTask: Task,
    selectWakeCount: (state: RootState) => number,
): void {
    startListening({
        predicate: hasChanged(selectLoopKey),
        effect: async (_action, listener) => {
            listener.cancelActiveListeners()
            let failureCount = 0
            while (selectLoopKey(listener.getState()) !== null) {
                // The screen shows the result of a write before the request starts.
                await listener.delay(0)
                const wakeCount = selectWakeCount(listener.getState())
                const isSuccess = await listener.pause(
                    listener.dispatch(runTask(listener.signal)),
                )
                failureCount = isSuccess ? 0 : failureCount + 1

                const isRequested = (): boolean =>
                    selectWakeCount(listener.getState()) > wakeCount
                if (!isRequested()) {
                    await listener.condition(
                        isRequested,
                        getDelayMs(listener.getState(), failureCount),
                    )
                }
            }
        },
    })
}

function getDelayMs(
    state: RootState,
    failureCount: number,
): number | undefined {
    if (state.sync.appState === 'background') {
        return undefined
    }
    return failureCount === 0 ? POLL_INTERVAL_MS : getRetryDelayMs(failureCount)
}
