import { combineSlices } from '@reduxjs/toolkit'
import { itemApi } from './endpoints/itemApi'
import { serverApi } from './endpoints/serverApi'
import { preferencesSlice } from './slices/preferences'
import { recentsSlice } from './slices/recents'
import { sessionSlice } from './slices/session'
import { snackbarSlice } from './slices/snackbar'
import { syncSlice } from './slices/sync'

export const rootReducer = combineSlices(
    sessionSlice,
    preferencesSlice,
    recentsSlice,
    snackbarSlice,
    syncSlice,
    itemApi,
    serverApi,
)
