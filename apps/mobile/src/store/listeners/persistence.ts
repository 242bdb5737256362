import { loadSetting, saveSetting } from '../../db/settings'
import type { Services } from '../../services/services'
import { preferencesSlice } from '../slices/preferences'
import { recentsSlice } from '../slices/recents'
import { EMPTY_ACCOUNT, selectAccount } from '../slices/session'
import { stocktakeSlice } from '../slices/stocktake'
import type { RootState, StartListening } from '../types'
import { hasChanged } from './hasChanged'

/** The keys and the shape of the values are stored data, which later releases must read. */
const SELECTOR_BY_SETTING_KEY: Record<string, (state: RootState) => object> = {
    account: selectAccount,
    preferences: (state) => state.preferences,
    recents: (state) => state.recents,
    stocktake: (state) => state.stocktake,
}

export async function loadPersistedState({
    database,
    tokenStorage,
    createId,
}: Services): Promise<Partial<RootState>> {
    const account = loadSetting(database, 'account', EMPTY_ACCOUNT)
    const preferences = loadSetting(database, 'preferences', {
        ...preferencesSlice.getInitialState(),
        deviceId: createId(),
    })
    saveSetting(database, 'preferences', preferences)
    const token = await tokenStorage.loadToken()
    // A database that was restored to another phone has a membership but no token.
    const membership = token === null ? null : account.membership
    return {
        session: { token, account: { ...account, membership } },
        preferences,
        stocktake: loadSetting(
            database,
            'stocktake',
            stocktakeSlice.getInitialState(),
        ),
        recents: loadSetting(
            database,
            'recents',
            recentsSlice.getInitialState(),
        ),
    }
}

export function addPersistenceListeners(startListening: StartListening): void {
    for (const [key, selectValue] of Object.entries(SELECTOR_BY_SETTING_KEY)) {
        startListening({
            predicate: hasChanged(selectValue),
            effect: (_action, listener) => {
                saveSetting(
                    listener.extra.services.database,
                    key,
                    selectValue(listener.getState()),
                )
            },
        })
    }
}
