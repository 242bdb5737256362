import type { Item } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/feedback/Notice'
import type { ActionSubmit } from '../../hooks/useActionSubmit'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useCountItemsQuery } from '../../store/endpoints/itemApi'
import { UntaggedItemSheet } from '../tagging/UntaggedItemSheet'

interface LinkExistingItemNoticeProps {
    readonly tagUid: string
    readonly submit: ActionSubmit
}

/** Offers the untagged items, so that a new tag on an imported tool creates no duplicate. */
export function LinkExistingItemNotice({
    tagUid,
    submit,
}: LinkExistingItemNoticeProps): ReactNode {
    const { t } = useTranslation()
    const sheet = useDisclosure()
    const untaggedCount = useCountItemsQuery({}).data?.untagged ?? 0

    async function linkTag({ id, name }: Item): Promise<void> {
        const actionIds = await submit.submitRequests(
            [{ type: 'edit_item', itemId: id, payload: { tagUid } }],
            t('tags.linked', { item: name }),
        )
        if (actionIds) {
            router.replace(`/items/${id}`)
        }
    }

    if (untaggedCount === 0) {
        return null
    }
    return (
        <>
            <Notice
                tone="info"
                icon="link-variant"
                title={t('items.new.linkExisting')}
                text={t('itemImport.result.untagged', { count: untaggedCount })}
                onPress={sheet.onOpen}
            />
            {sheet.isOpen && (
                <UntaggedItemSheet
                    title={t('items.new.linkExisting')}
                    onSelect={(item) => void linkTag(item)}
                    onDismiss={sheet.onClose}
                />
            )}
        </>
    )
}
