import { MAX_NAME_LENGTH } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import type { Control, FieldPath, FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormTextField } from '../../components/forms/FormTextField'

interface DisplayNameFieldProps<Values extends FieldValues, Output> {
    readonly control: Control<Values, unknown, Output>
    readonly name: FieldPath<Values>
    readonly onSubmitEditing: () => void
}

export function DisplayNameField<Values extends FieldValues, Output>(
    props: DisplayNameFieldProps<Values, Output>,
): ReactNode {
    const { t } = useTranslation()

    return (
        <FormTextField
            {...props}
            label={t('onboarding.displayName')}
            hint={t('onboarding.displayNameHint')}
            maxLength={MAX_NAME_LENGTH}
            autoComplete="name"
            autoCapitalize="words"
        />
    )
}
