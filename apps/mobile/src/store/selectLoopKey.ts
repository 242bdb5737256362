import { selectMembership, selectToken } from './slices/session'
import type { RootState } from './types'

/** The sync and upload loops restart when this key changes, and stop while it is null. */
export function selectLoopKey(state: RootState): string | null {
    const membership = selectMembership(state)
    return membership && state.sync.appState !== 'stopped'
        ? [
              selectToken(state),
              membership.member.id,
              state.preferences.isOfflineStorageOn,
          ].join()
        : null
}
