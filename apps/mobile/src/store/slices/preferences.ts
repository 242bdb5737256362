import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Language } from '@tapcrib/domain'

/** Settings of this phone. They survive sign-out. */
export interface Preferences {
    deviceId: string
    /** Null follows the phone's language. */
    language: Language | null
    isOfflineStorageOn: boolean
    areRemindersOn: boolean
}

const initialState: Preferences = {
    deviceId: '',
    language: null,
    isOfflineStorageOn: true,
    areRemindersOn: true,
}

export const preferencesSlice = createSlice({
    name: 'preferences',
    initialState,
    reducers: {
        preferencesChanged: (
            state,
            { payload }: PayloadAction<Partial<Preferences>>,
        ) => ({
            ...state,
            ...payload,
        }),
    },
})

export const { preferencesChanged } = preferencesSlice.actions
