import { yupResolver } from '@hookform/resolvers/yup'
import {
    createOrganisationSchema,
    MAX_NAME_LENGTH,
    MIN_ORGANISATION_NAME_LENGTH,
} from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FormScreen } from '../../components/forms/FormScreen'
import { FormTextField } from '../../components/forms/FormTextField'
import { getNextKeyProps } from '../../components/forms/getNextKeyProps'
import { useRequestForm } from '../../components/forms/useRequestForm'
import { useServices } from '../../context/ServicesContext'
import { useAppDispatch } from '../../store/hooks'
import { createOrganisation } from '../../store/thunks/membership'
import { DisplayNameField } from './DisplayNameField'

export function CreateOrganisationScreen(): ReactNode {
    const { t } = useTranslation()
    const { locale } = useServices()
    const dispatch = useAppDispatch()
    const form = useRequestForm({
        resolver: yupResolver(createOrganisationSchema),
        defaultValues: {
            name: '',
            siteName: '',
            displayName: '',
            timeZone: locale.getTimeZone(),
        },
        sendRequest: (input) => dispatch(createOrganisation(input)),
    })

    return (
        <FormScreen
            title={t('onboarding.create.title')}
            intro={t('onboarding.create.intro')}
            submitLabel={t('onboarding.create.title')}
            form={form}
        >
            <FormTextField
                control={form.control}
                name="name"
                label={t('onboarding.create.name')}
                maxLength={MAX_NAME_LENGTH}
                invalidMessage={t('errors.tooShort', {
                    count: MIN_ORGANISATION_NAME_LENGTH,
                })}
                autoFocus
                autoCapitalize="words"
                {...getNextKeyProps(form.setFocus, 'siteName')}
            />
            <FormTextField
                control={form.control}
                name="siteName"
                label={t('onboarding.create.siteName')}
                hint={t('onboarding.create.siteHint')}
                maxLength={MAX_NAME_LENGTH}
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
