import { yupResolver } from '@hookform/resolvers/yup'
import {
    INVITE_CODE_LENGTH,
    nameField,
    redeemInviteSchema,
} from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FormScreen } from '../../components/forms/FormScreen'
import { FormTextField } from '../../components/forms/FormTextField'
import { getNextKeyProps } from '../../components/forms/getNextKeyProps'
import { useRequestForm } from '../../components/forms/useRequestForm'
import { useAppDispatch } from '../../store/hooks'
import { redeemInvite } from '../../store/thunks/membership'
import { DisplayNameField } from './DisplayNameField'

const formSchema = redeemInviteSchema.shape({
    displayName: nameField.required(),
})

export function JoinScreen(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const form = useRequestForm({
        resolver: yupResolver(formSchema),
        defaultValues: { code: '', displayName: '' },
        fieldByReason: { invite_not_valid: 'code' },
        sendRequest: (input) => dispatch(redeemInvite(input)),
    })

    return (
        <FormScreen
            title={t('onboarding.join.title')}
            intro={t('onboarding.join.intro')}
            submitLabel={t('onboarding.join.submit')}
            form={form}
        >
            <FormTextField
                control={form.control}
                name="code"
                label={t('onboarding.join.code')}
                invalidMessage={t('onboarding.join.codeInvalid', {
                    length: INVITE_CODE_LENGTH,
                })}
                autoFocus
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                {...getNextKeyProps(form.setFocus, 'displayName')}
            />
            <DisplayNameField
                control={form.control}
                name="displayName"
                onSubmitEditing={form.submitForm}
            />
        </FormScreen>
    )
}
