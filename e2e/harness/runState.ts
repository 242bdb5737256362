import type { Session } from '@tapcrib/preview/device/storage'

/** What the global setup started. Workers inherit it through the environment. */
export interface RunState {
    previewUrl: string
    apiUrl: string
    sinkUrl: string
    demoSessions: Session[]
}

export function getRunState(): RunState {
    return JSON.parse(process.env.E2E_RUN_STATE ?? '{}')
}

export function updateRunState(changes: Partial<RunState>): void {
    process.env.E2E_RUN_STATE = JSON.stringify({ ...getRunState(), ...changes })
}
