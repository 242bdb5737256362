import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { memberChanged } from '../memberChanged'

const MAX_SCANNED_ITEM_COUNT = 5

/** The member's latest choices, which become the defaults. */
interface Recents {
    scannedItemIds: string[]
    newItemSiteId: string | null
    /** Null selects all sites. */
    inventorySiteId: string | null
    dueDayCount: number
}

const initialState: Recents = {
    scannedItemIds: [],
    newItemSiteId: null,
    inventorySiteId: null,
    dueDayCount: 1,
}

export const recentsSlice = createSlice({
    name: 'recents',
    initialState,
    reducers: {
        itemScanned(state, { payload: itemId }: PayloadAction<string>) {
            const itemIds = new Set([itemId, ...state.scannedItemIds])
            state.scannedItemIds = [...itemIds].slice(0, MAX_SCANNED_ITEM_COUNT)
        },
        defaultsChanged: (
            state,
            { payload }: PayloadAction<Partial<Recents>>,
        ) => ({
            ...state,
            ...payload,
        }),
    },
    extraReducers: (builder) =>
        builder.addCase(memberChanged, () => initialState),
})

export const { itemScanned, defaultsChanged } = recentsSlice.actions
