import { toErrorBody } from '@tapcrib/domain'
import { ApiError, type Failure } from '../api/ApiError'
import { useAppDispatch } from '../store/hooks'
import { lookUpTag } from '../store/thunks/items'
import { useAsyncTask } from './useAsyncTask'
import {
    useTagReader,
    type TagReader,
    type TagReaderOptions,
} from './useTagReader'

interface UnusedTagReaderOptions extends TagReaderOptions {
    /** This item's own tag counts as unused. */
    itemId?: string
}

interface UnusedTagReader extends TagReader {
    /** Has the reason `tag_used` if the latest tag belongs to another item. */
    failure: Failure | null
}

/** Like `useTagReader`, but calls `onTag` only for a tag that no other item has. */
export function useUnusedTagReader({
    itemId,
    onTag,
    ...readerOptions
}: UnusedTagReaderOptions): UnusedTagReader {
    const dispatch = useAppDispatch()
    const { failure, runTask } = useAsyncTask()

    async function checkTag(tagUid: string): Promise<void> {
        const lookup = await dispatch(lookUpTag(tagUid))
        if (lookup.status === 'found' && lookup.detail.item.id !== itemId) {
            throw new ApiError(
                toErrorBody({
                    reason: 'tag_used',
                    itemName: lookup.detail.item.name,
                }),
            )
        }
        onTag(tagUid)
    }

    const reader = useTagReader({
        ...readerOptions,
        onTag: (tagUid) => void runTask(() => checkTag(tagUid)),
    })
    return { ...reader, failure }
}
