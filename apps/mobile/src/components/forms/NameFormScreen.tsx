import { yupResolver } from '@hookform/resolvers/yup'
import { createObjectSchema, MAX_NAME_LENGTH, nameField } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { ObjectSchema } from 'yup'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { useAppDispatch } from '../../store/hooks'
import { snackbarShown } from '../../store/slices/snackbar'
import { RequestNotice } from '../feedback/RequestNotice'
import { FormScreen } from './FormScreen'
import { FormTextField } from './FormTextField'
import { useRequestForm } from './useRequestForm'

const defaultSchema = createObjectSchema({ name: nameField.required() })

interface NameFormScreenProps {
    readonly title: string
    readonly intro?: string
    readonly label: string
    readonly hint?: string
    readonly initialName: string
    readonly schema?: ObjectSchema<{ name: string }>
    readonly invalidMessage?: string
    readonly onSave: (name: string) => Promise<void>
}

/** A form that saves one name on the server and then closes. */
export function NameFormScreen({
    title,
    intro,
    initialName,
    schema = defaultSchema,
    onSave,
    ...fieldProps
}: NameFormScreenProps): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const closeScreen = useCloseScreen()
    const form = useRequestForm({
        resolver: yupResolver(schema),
        defaultValues: { name: initialName },
        fieldByReason: { site_name_used: 'name' },
        sendRequest: async ({ name }) => {
            await onSave(name)
            dispatch(snackbarShown(t('settings.nameSaved', { name })))
            closeScreen()
        },
    })

    return (
        <FormScreen
            title={title}
            intro={intro}
            submitLabel={t('common.save')}
            form={form}
        >
            <FormTextField
                {...fieldProps}
                control={form.control}
                name="name"
                maxLength={MAX_NAME_LENGTH}
                autoFocus
                autoCapitalize="words"
                enterKeyHint="done"
                onSubmitEditing={form.submitForm}
            />
            {!form.failure && <RequestNotice />}
        </FormScreen>
    )
}
