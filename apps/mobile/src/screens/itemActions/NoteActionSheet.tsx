import { yupResolver } from '@hookform/resolvers/yup'
import { payloadSchemas, type ActionPayload, type Item } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useForm, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { ActionButton } from '../../components/controls/ActionButton'
import { SubmitBar } from '../../components/controls/SubmitBar'
import { DiscardGuard } from '../../components/forms/DiscardGuard'
import { FormScrollView } from '../../components/forms/FormScrollView'
import { NoteField } from '../../components/forms/NoteField'
import { ItemActionGate } from '../../components/items/ItemActionGate'
import { RouteSheet } from '../../components/layout/RouteSheet'
import { useActionSubmit } from '../../hooks/useActionSubmit'
import { useCloseScreen } from '../../hooks/useCloseScreen'

type NoteActionType = 'retire_item' | 'mark_item_missing' | 'write_off_item'

interface NoteActionSheetProps {
    readonly type: NoteActionType
}

/** Confirms an action whose only input is a note, and names its consequence. */
export function NoteActionSheet({ type }: NoteActionSheetProps): ReactNode {
    const { t } = useTranslation()

    return (
        <ItemActionGate
            actionType={type}
            title={t(`itemActions.${type}.title`)}
        >
            {({ item }) => <NoteActionForm type={type} item={item} />}
        </ItemActionGate>
    )
}

interface NoteActionFormProps extends NoteActionSheetProps {
    readonly item: Item
}

function NoteActionForm({ type, item }: NoteActionFormProps): ReactNode {
    const { t } = useTranslation()
    const closeScreen = useCloseScreen()
    const submit = useActionSubmit()
    const { control, handleSubmit } = useForm<ActionPayload<NoteActionType>>({
        resolver: yupResolver(payloadSchemas[type]),
        defaultValues: { note: '' },
    })
    const { isDirty } = useFormState({ control })

    const submitAction = handleSubmit(async (payload) => {
        const confirmation = t(`itemActions.${type}.confirmation`, {
            item: item.name,
        })
        if (
            await submit.submitRequests(
                [{ type, itemId: item.id, payload }],
                confirmation,
            )
        ) {
            closeScreen()
        }
    })

    return (
        <RouteSheet
            title={t(`itemActions.${type}.title`)}
            subtitle={item.name}
            footer={
                <SubmitBar
                    submit={submit}
                    variant={
                        type === 'mark_item_missing' ? 'primary' : 'danger'
                    }
                    label={t(`itemActions.${type}.submit`)}
                    onPress={submitAction}
                >
                    <ActionButton
                        variant="tonal"
                        label={t('common.cancel')}
                        onPress={closeScreen}
                    />
                </SubmitBar>
            }
        >
            <FormScrollView isOnSheet>
                <AppText variant="bodyLarge">
                    {t(`itemActions.${type}.consequence`)}
                </AppText>
            </FormScrollView>
            <NoteField control={control} name="note" />
            <DiscardGuard hasUnsavedChanges={isDirty && !submit.isSubmitting} />
        </RouteSheet>
    )
}
