import { yupResolver } from '@hookform/resolvers/yup'
import {
    INVITE_CODE_LENGTH,
    nameField,
    redeemInviteSchema,
} from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormScreen } from '../../components/forms/FormScreen'
import { FormTextField } from '../../components/forms/FormTextField'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import { useAppDispatch } from '../../store/hooks'
import { redeemInvite } from '../../store/thunks/membership'
import { DisplayNameField } from './DisplayNameField'

const formSchema = redeemInviteSchema.shape({
    displayName: nameField.required(),
})

export function JoinScreen(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const task = useAsyncTask()
    const { control, handleSubmit, setFocus } = useForm({
        resolver: yupResolver(formSchema),
        defaultValues: { code: '', displayName: '' },
    })

    const submitForm = handleSubmit((input) =>
        task.runTask(() => dispatch(redeemInvite(input))),
    )

    return (
        <FormScreen
            title={t('onboarding.join.title')}
            intro={t('onboarding.join.intro')}
            submitLabel={t('onboarding.join.submit')}
            control={control}
            task={task}
            onSubmit={submitForm}
        >
            <FormTextField
                control={control}
                name="code"
                label={t('onboarding.join.code')}
                invalidMessage={t('onboarding.join.codeInvalid', {
                    length: INVITE_CODE_LENGTH,
                })}
                autoFocus
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => {
                    setFocus('displayName')
                }}
            />
            <DisplayNameField
                control={control}
                name="displayName"
                onSubmitEditing={() => void submitForm()}
            />
        </FormScreen>
    )
}
