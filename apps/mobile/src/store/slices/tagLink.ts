import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

interface TagLinkState {
    /** The tag of a link that has not been opened yet, for example because nobody is signed in. */
    tagUid: string | null
}

const initialState: TagLinkState = { tagUid: null }

export const tagLinkSlice = createSlice({
    name: 'tagLink',
    initialState,
    reducers: {
        tagLinkReceived: (
            _state,
            { payload: tagUid }: PayloadAction<string>,
        ) => ({ tagUid }),
        tagLinkOpened: () => initialState,
    },
})

export const { tagLinkReceived, tagLinkOpened } = tagLinkSlice.actions
