import { findActionBlocker, type Item } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SubmitBar } from '../../components/controls/SubmitBar'
import { DiscardGuard } from '../../components/forms/DiscardGuard'
import { ItemActionGate } from '../../components/items/ItemActionGate'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { useMembership } from '../../context/MemberContext'
import { useActionSubmit } from '../../hooks/useActionSubmit'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { buildEditRequests } from './buildEditRequests'
import { ItemFields } from './ItemFields'
import { useItemForm } from './useItemForm'

export function EditItemScreen(): ReactNode {
    const { t } = useTranslation()

    return (
        <ItemActionGate
            actionType="edit_item"
            title={t('itemActions.edit.title')}
            frame="screen"
        >
            {({ item }) => <EditItemForm item={item} />}
        </ItemActionGate>
    )
}

interface EditItemFormProps {
    readonly item: Item
}

function EditItemForm({ item }: EditItemFormProps): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()
    const closeScreen = useCloseScreen()
    const submit = useActionSubmit()
    const { name, category, serial, siteId, tagUid, photoKeys } = item
    const form = useItemForm({
        name,
        category,
        serial: serial ?? '',
        siteId,
        tagUid,
        photoKeys,
    })
    const { isDirty } = useFormState({ control: form.control })
    const moveBlocker = findActionBlocker(member, 'move_item', item)
    const siteLockKey =
        moveBlocker === 'forbidden'
            ? 'itemActions.edit.moveForbidden'
            : 'itemActions.edit.moveUnavailable'

    const saveChanges = form.handleSubmit(async (values) => {
        const confirmation = t('items.new.confirmation', { item: values.name })
        if (
            await submit.submitRequests(
                buildEditRequests(item, values),
                confirmation,
            )
        ) {
            closeScreen()
        }
    })

    return (
        <Screen
            header={
                <ScreenHeader
                    title={t('itemActions.edit.title')}
                    navigation="close"
                />
            }
            footer={
                <SubmitBar
                    submit={submit}
                    label={t('common.save')}
                    onPress={saveChanges}
                />
            }
        >
            <ItemFields
                form={form}
                itemId={item.id}
                siteLockReason={moveBlocker ? t(siteLockKey) : undefined}
            />
            <DiscardGuard hasUnsavedChanges={isDirty && !submit.isSubmitting} />
        </Screen>
    )
}
