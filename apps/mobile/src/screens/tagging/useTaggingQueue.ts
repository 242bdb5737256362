import type { Item } from '@tapcrib/domain'
import { useEffect, useState } from 'react'
import type { QueryResult } from '../../components/feedback/QueryContent'
import { useListItemsInfiniteQuery } from '../../store/endpoints/itemApi'
import {
    useCountItemsToTagQuery,
    type TaggingFilter,
} from '../../store/endpoints/taggingApi'

/** The next page loads when fewer items than this remain. */
const MIN_QUEUE_LENGTH = 10

interface TaggingStep {
    item: Item
    outcome: 'tagged' | 'skipped'
}

export interface TaggingQueue {
    query: QueryResult<unknown>
    /** Undefined while loading and at the end. */
    currentItem: Item | undefined
    /** Only the loaded ones. */
    nextItems: Item[]
    lastStep: TaggingStep | undefined
    taggedCount: number
    skippedCount: number
    totalCount: number
    isFinished: boolean
    addStep: (step: TaggingStep) => void
    /** Makes `item` the current item, and forgets its step. */
    selectItem: (item: Item) => void
    restoreSkippedItems: () => void
}

/** Steps through the untagged items by name, and loads them one page at a time. */
export function useTaggingQueue(filter: TaggingFilter): TaggingQueue {
    const query = useListItemsInfiniteQuery({ ...filter, untagged: true })
    const { data: initialCount = 0 } = useCountItemsToTagQuery(filter)
    const [steps, setSteps] = useState<TaggingStep[]>([])
    // Held here, because the list has an unlinked item again only after it reloads.
    const [selectedItem, setSelectedItem] = useState<Item>()

    const { data, hasNextPage, isFetching, isError, fetchNextPage } = query
    const handledIds = new Set(steps.map(({ item }) => item.id))
    const listedItems = (data?.pages ?? [])
        .flatMap((page) => page.rows)
        .filter(({ id }) => !handledIds.has(id) && id !== selectedItem?.id)
    const items = selectedItem ? [selectedItem, ...listedItems] : listedItems
    const isPageNeeded =
        hasNextPage &&
        items.length < MIN_QUEUE_LENGTH &&
        !isFetching &&
        !isError

    useEffect(() => {
        if (isPageNeeded) {
            void fetchNextPage()
        }
    }, [isPageNeeded, fetchNextPage])

    const taggedSteps = steps.filter(({ outcome }) => outcome === 'tagged')
    const knownCount = steps.length + items.length
    return {
        query,
        currentItem: items[0],
        nextItems: items.slice(1),
        lastStep: steps.at(-1),
        taggedCount: taggedSteps.length,
        skippedCount: steps.length - taggedSteps.length,
        totalCount: hasNextPage
            ? Math.max(initialCount, knownCount)
            : knownCount,
        isFinished: data !== undefined && !hasNextPage && items.length === 0,
        addStep: (step) => {
            setSteps((current) => [...removeStep(current, step.item), step])
            setSelectedItem(undefined)
        },
        selectItem: (item) => {
            setSteps((current) => removeStep(current, item))
            setSelectedItem(item)
        },
        restoreSkippedItems: () => {
            setSteps(taggedSteps)
        },
    }
}

function removeStep(steps: TaggingStep[], { id }: Item): TaggingStep[] {
    return steps.filter(({ item }) => item.id !== id)
}
