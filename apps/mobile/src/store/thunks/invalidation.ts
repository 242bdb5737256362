import { itemApi } from '../endpoints/itemApi'
import { itemDetailApi } from '../endpoints/itemDetailApi'
import { serverApi } from '../endpoints/serverApi'
import type { AppThunk } from '../types'

export function invalidateItemQueries(): AppThunk {
    return (dispatch) => {
        dispatch(itemApi.util.invalidateTags(['ItemList']))
        dispatch(itemDetailApi.util.invalidateTags(['Item']))
    }
}

export function invalidateActivityQueries(): AppThunk {
    return (dispatch) => {
        dispatch(serverApi.util.invalidateTags(['Activity']))
    }
}

export function invalidateAllQueries(): AppThunk {
    return (dispatch) => {
        dispatch(itemApi.util.invalidateTags(['Directory', 'ItemList']))
        dispatch(itemDetailApi.util.invalidateTags(['Item']))
        dispatch(serverApi.util.invalidateTags(['Activity', 'Team']))
    }
}
