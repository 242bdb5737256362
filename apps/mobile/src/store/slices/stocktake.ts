import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { memberChanged } from '../memberChanged'

/** A tag whose lookup gave no item. */
export interface UnresolvedTag {
    tagUid: string
    status: 'not_registered' | 'not_cached' | 'lookup_failed'
}

/** The stocktake in progress. It is persisted, and holds no item data. */
interface StocktakeState {
    /** Null if there is none. */
    siteId: string | null
    /** Newest first. */
    seenItemIds: string[]
    unresolvedTags: UnresolvedTag[]
}

const initialState: StocktakeState = {
    siteId: null,
    seenItemIds: [],
    unresolvedTags: [],
}

export const stocktakeSlice = createSlice({
    name: 'stocktake',
    initialState,
    reducers: {
        stocktakeStarted: (
            _state,
            { payload: siteId }: PayloadAction<string>,
        ) => ({ ...initialState, siteId }),
        stocktakeEnded: () => initialState,
        stocktakeItemAdded(state, { payload: itemId }: PayloadAction<string>) {
            if (!state.seenItemIds.includes(itemId)) {
                state.seenItemIds.unshift(itemId)
            }
        },
        stocktakeItemRemoved(
            state,
            { payload: itemId }: PayloadAction<string>,
        ) {
            state.seenItemIds = state.seenItemIds.filter((id) => id !== itemId)
        },
        stocktakeTagAdded(
            state,
            { payload: tag }: PayloadAction<UnresolvedTag>,
        ) {
            state.unresolvedTags.unshift(tag)
        },
        stocktakeTagRemoved(state, { payload: tagUid }: PayloadAction<string>) {
            state.unresolvedTags = state.unresolvedTags.filter(
                (tag) => tag.tagUid !== tagUid,
            )
        },
    },
    extraReducers: (builder) =>
        builder.addCase(memberChanged, () => initialState),
})

export const {
    stocktakeStarted,
    stocktakeEnded,
    stocktakeItemAdded,
    stocktakeItemRemoved,
    stocktakeTagAdded,
    stocktakeTagRemoved,
} = stocktakeSlice.actions
