import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Item } from '@tapcrib/domain'
import { itemApi } from '../endpoints/itemApi'
import { memberChanged } from '../memberChanged'

/** The items that were scanned or selected for one action. */
interface BatchState {
    source: 'scan' | 'inventory' | null
    /** Newest first. */
    items: Item[]
}

const initialState: BatchState = { source: null, items: [] }

export const batchSlice = createSlice({
    name: 'batch',
    initialState,
    reducers: {
        batchStarted: (
            _state,
            { payload: source }: PayloadAction<BatchState['source']>,
        ) => ({ source, items: [] }),
        batchEnded: () => initialState,
        batchItemAdded(state, { payload: item }: PayloadAction<Item>) {
            state.items = [
                item,
                ...state.items.filter(({ id }) => id !== item.id),
            ]
        },
        batchItemsRemoved(
            state,
            { payload: itemIds }: PayloadAction<string[]>,
        ) {
            state.items = state.items.filter(({ id }) => !itemIds.includes(id))
        },
    },
    selectors: { selectIsSelecting: (state) => state.source === 'inventory' },
    extraReducers: (builder) =>
        builder
            .addCase(memberChanged, () => initialState)
            // An action's sheet reloads the items.
            .addMatcher(
                itemApi.endpoints.findItems.matchFulfilled,
                (state, { payload: details }) => {
                    const itemById = new Map(
                        details.map(({ item }) => [item.id, item]),
                    )
                    state.items = state.items.map(
                        (item) => itemById.get(item.id) ?? item,
                    )
                },
            ),
})

export const { batchStarted, batchEnded, batchItemAdded, batchItemsRemoved } =
    batchSlice.actions
export const { selectIsSelecting } = batchSlice.selectors
