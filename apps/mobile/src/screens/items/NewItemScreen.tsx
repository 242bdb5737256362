import { isTagUid } from '@tapcrib/domain'
import { router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/controls/ActionButton'
import { SubmitBar } from '../../components/controls/SubmitBar'
import { DiscardGuard } from '../../components/forms/DiscardGuard'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { DirectoryPlaceholder } from '../../components/sync/DirectoryPlaceholder'
import { useActionSubmit } from '../../hooks/useActionSubmit'
import { useNewItemSiteId } from '../../hooks/useNewItemSiteId'
import { useAppDispatch } from '../../store/hooks'
import { defaultsChanged, itemScanned } from '../../store/slices/recents'
import { ItemFields } from './ItemFields'
import { LinkExistingItemNotice } from './LinkExistingItemNotice'
import { useItemForm, type ItemFormValues } from './useItemForm'

export function NewItemScreen(): ReactNode {
    const { t } = useTranslation()
    const { tagUid = '', siteId: preferredSiteId } = useLocalSearchParams<{
        tagUid?: string
        siteId?: string
    }>()
    const [previous, setPrevious] = useState<{
        itemId: string
        category: string
    } | null>(null)
    const siteId = useNewItemSiteId(previous ? undefined : preferredSiteId)

    if (!siteId) {
        return (
            <Screen
                header={
                    <ScreenHeader
                        title={t('items.new.title')}
                        navigation="close"
                    />
                }
            >
                <DirectoryPlaceholder />
            </Screen>
        )
    }
    return (
        <NewItemForm
            key={previous?.itemId}
            defaultValues={{
                name: '',
                category: previous?.category ?? '',
                serial: '',
                photoKeys: [],
                siteId,
                tagUid: !previous && isTagUid(tagUid) ? tagUid : null,
            }}
            isReaderAutoStart={previous !== null}
            onScanNext={(itemId, category) => {
                setPrevious({ itemId, category })
            }}
        />
    )
}

interface NewItemFormProps {
    readonly defaultValues: ItemFormValues
    readonly isReaderAutoStart: boolean
    readonly onScanNext: (itemId: string, category: string) => void
}

function NewItemForm({
    defaultValues,
    isReaderAutoStart,
    onScanNext,
}: NewItemFormProps): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const submit = useActionSubmit()
    const form = useItemForm(defaultValues)
    const { isDirty } = useFormState({ control: form.control })
    const tagUid = useWatch({ control: form.control, name: 'tagUid' })

    function saveItem(onSaved: NewItemFormProps['onScanNext']): Promise<void> {
        return form.handleSubmit(async (payload) => {
            const confirmation = t('items.new.confirmation', {
                item: payload.name,
            })
            const [itemId] =
                (await submit.submitRequests(
                    [{ type: 'create_item', payload }],
                    confirmation,
                )) ?? []
            if (itemId) {
                dispatch(defaultsChanged({ newItemSiteId: payload.siteId }))
                if (payload.tagUid) {
                    dispatch(itemScanned(itemId))
                }
                onSaved(itemId, payload.category)
            }
        })()
    }

    return (
        <Screen
            header={
                <ScreenHeader title={t('items.new.title')} navigation="close" />
            }
            footer={
                <SubmitBar
                    submit={submit}
                    label={t('common.save')}
                    onPress={() =>
                        saveItem((itemId) => {
                            router.replace(`/items/${itemId}`)
                        })
                    }
                >
                    <ActionButton
                        variant="tonal"
                        label={t('items.new.saveAndNext')}
                        isDisabled={submit.isBlocked || submit.isSubmitting}
                        onPress={() => saveItem(onScanNext)}
                    />
                </SubmitBar>
            }
        >
            <ItemFields
                form={form}
                isReaderAutoStart={isReaderAutoStart}
                tagNotice={
                    tagUid ? (
                        <LinkExistingItemNotice
                            tagUid={tagUid}
                            submit={submit}
                        />
                    ) : null
                }
            />
            <DiscardGuard hasUnsavedChanges={isDirty && !submit.isSubmitting} />
        </Screen>
    )
}
