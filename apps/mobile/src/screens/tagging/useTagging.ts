import type { Item } from '@tapcrib/domain'
import { useTranslation } from 'react-i18next'
import type { Failure } from '../../api/ApiError'
import { useActionSubmit } from '../../hooks/useActionSubmit'
import { useTagReader, type TagReader } from '../../hooks/useTagReader'
import { describeFailure } from '../../i18n/describeFailure'
import { useAppDispatch } from '../../store/hooks'
import { snackbarDismissed } from '../../store/slices/snackbar'
import { joinParts } from '../../utils/joinParts'
import type { TaggingQueue } from './useTaggingQueue'

export interface Tagging {
    reader: TagReader
    isSaving: boolean
    failure: Failure | null
    selectItem: (item: Item) => void
    skipItem: (item: Item) => void
    undoStep: () => Promise<void>
}

/**
 * Links each tag that is read to the queue's current item. There is no lookup first, which would
 * ask the server about every new sticker: `edit_item` itself refuses a tag that is in use.
 */
export function useTagging(queue: TaggingQueue, isPaused: boolean): Tagging {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const { isSubmitting, isBlocked, failure, submitRequests, clearResult } =
        useActionSubmit()
    const { currentItem, lastStep } = queue

    async function saveTag(
        item: Item,
        tagUid: string | null,
    ): Promise<boolean> {
        const actionIds = await submitRequests(
            [{ type: 'edit_item', itemId: item.id, payload: { tagUid } }],
            t(tagUid ? 'tags.linked' : 'tags.unlinked', {
                item: item.name,
            }),
        )
        return actionIds !== null
    }

    async function linkTag(tagUid: string): Promise<void> {
        // The previous item's confirmation would contradict a refusal of this tag.
        dispatch(snackbarDismissed())
        if (currentItem && (await saveTag(currentItem, tagUid))) {
            queue.addStep({ item: currentItem, outcome: 'tagged' })
            clearResult()
        }
    }

    function selectItem(item: Item): void {
        queue.selectItem(item)
        clearResult()
    }

    function skipItem(item: Item): void {
        queue.addStep({ item, outcome: 'skipped' })
        clearResult()
    }

    async function undoStep(): Promise<void> {
        if (!lastStep) {
            return
        }
        const { item, outcome } = lastStep
        if (outcome === 'skipped' || (await saveTag(item, null))) {
            selectItem(item)
        }
    }

    /** The iOS sheet covers the screen's notice, so the prompt repeats the failure. */
    function buildPrompt({ name, serial }: Item): string {
        const prompt = t('tagging.systemPrompt', {
            item: joinParts([
                name,
                serial && t('items.serialShort', { serial }),
            ]),
        })
        return failure ? `${describeFailure(t, failure)}\n${prompt}` : prompt
    }

    const reader = useTagReader({
        isContinuous: true,
        isAutoStart: true,
        isEnabled: currentItem !== undefined && !isPaused && !isBlocked,
        prompt: currentItem && buildPrompt(currentItem),
        onTag: (tagUid) => void linkTag(tagUid),
    })
    return {
        reader,
        isSaving: isSubmitting,
        failure,
        selectItem,
        skipItem,
        undoStep,
    }
}
