import { yupResolver } from '@hookform/resolvers/yup'
import { createObjectSchema, MAX_NAME_LENGTH, nameField } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { ObjectSchema } from 'yup'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { useAppDispatch } from '../../store/hooks'
import { snackbarShown } from '../../store/slices/snackbar'
import { RequestNotice } from '../feedback/RequestNotice'
import { FormScreen } from './FormScreen'
import { FormTextField } from './FormTextField'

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
    const task = useAsyncTask()
    const { control, handleSubmit } = useForm({
        resolver: yupResolver(schema),
        defaultValues: { name: initialName },
    })

    const submitForm = handleSubmit(({ name }) =>
        task.runTask(async () => {
            await onSave(name)
            dispatch(snackbarShown(t('settings.nameSaved', { name })))
            closeScreen()
        }),
    )

    return (
        <FormScreen
            title={title}
            intro={intro}
            submitLabel={t('common.save')}
            control={control}
            task={task}
            onSubmit={submitForm}
        >
            <FormTextField
                {...fieldProps}
                control={control}
                name="name"
                maxLength={MAX_NAME_LENGTH}
                autoFocus
                autoCapitalize="words"
                enterKeyHint="done"
                onSubmitEditing={() => void submitForm()}
            />
            {!task.failure && <RequestNotice />}
        </FormScreen>
    )
}
