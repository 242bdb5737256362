import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTagReader, type TagReader } from '../../hooks/useTagReader'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { batchItemAdded } from '../../store/slices/batch'
import type { UnresolvedTag } from '../../store/slices/stocktake'
import { resolveTag } from '../../store/thunks/resolveTag'

interface BatchReader {
    reader: TagReader
    scannedCount: number
    unresolvedTags: UnresolvedTag[]
    removeTag: (tagUid: string) => void
}

/** Adds the item of each tag to the batch. Lookups run concurrently, so that no tap is dropped. */
export function useBatchReader(): BatchReader {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const items = useAppSelector((state) => state.batch.items)
    const [unresolvedTags, setUnresolvedTags] = useState<UnresolvedTag[]>([])
    const scannedCount = items.length + unresolvedTags.length

    function removeTag(tagUid: string): void {
        setUnresolvedTags((tags) => tags.filter((tag) => tag.tagUid !== tagUid))
    }

    async function addTag(tagUid: string): Promise<void> {
        const entry = await dispatch(resolveTag(tagUid))
        removeTag(tagUid)
        if ('id' in entry) {
            dispatch(batchItemAdded(entry))
        } else {
            setUnresolvedTags((tags) => [entry, ...tags])
        }
    }

    const reader = useTagReader({
        isContinuous: true,
        isAutoStart: true,
        prompt: t('batch.systemPrompt', { count: scannedCount }),
        isRepeat: (tagUid) =>
            [...items, ...unresolvedTags].some(
                (entry) => entry.tagUid === tagUid,
            ),
        onTag: (tagUid) => void addTag(tagUid),
    })
    return { reader, scannedCount, unresolvedTags, removeTag }
}
