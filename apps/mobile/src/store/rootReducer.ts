import { combineSlices } from '@reduxjs/toolkit'
import { itemApi } from './endpoints/itemApi'
import { itemDetailApi } from './endpoints/itemDetailApi'
import { serverApi } from './endpoints/serverApi'
import { batchSlice } from './slices/batch'
import { preferencesSlice } from './slices/preferences'
import { recentsSlice } from './slices/recents'
import { sessionSlice } from './slices/session'
import { snackbarSlice } from './slices/snackbar'
import { stocktakeSlice } from './slices/stocktake'
import { syncSlice } from './slices/sync'
import { tagLinkSlice } from './slices/tagLink'

export const rootReducer = combineSlices(
    sessionSlice,
    preferencesSlice,
    recentsSlice,
    snackbarSlice,
    syncSlice,
    batchSlice,
    stocktakeSlice,
    tagLinkSlice,
    itemApi,
    itemDetailApi,
    serverApi,
)
