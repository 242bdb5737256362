import { itemApi } from '../endpoints/itemApi'
import { serverApi } from '../endpoints/serverApi'
import type { AppThunk } from '../types'

export function invalidateItemQueries(): AppThunk {
    return (dispatch) => {
        dispatch(itemApi.util.invalidateTags(['Item', 'ItemList']))
    }
}

export function invalidateActivityQueries(): AppThunk {
    return (dispatch) => {
        dispatch(serverApi.util.invalidateTags(['Activity']))
    }
}

export function invalidateAllQueries(): AppThunk {
    return (dispatch) => {
        dispatch(itemApi.util.invalidateTags(['Directory', 'Item', 'ItemList']))
        dispatch(serverApi.util.invalidateTags(['Activity', 'Team']))
    }
}
