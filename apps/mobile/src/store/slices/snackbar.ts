import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

interface SnackbarState {
    text: string | null
    /** Distinguishes consecutive messages with the same text. */
    messageCount: number
}

const initialState: SnackbarState = { text: null, messageCount: 0 }

export const snackbarSlice = createSlice({
    name: 'snackbar',
    initialState,
    reducers: {
        snackbarShown(state, { payload }: PayloadAction<string>) {
            state.text = payload
            state.messageCount += 1
        },
        snackbarDismissed(state) {
            state.text = null
        },
    },
})

export const { snackbarShown, snackbarDismissed } = snackbarSlice.actions
