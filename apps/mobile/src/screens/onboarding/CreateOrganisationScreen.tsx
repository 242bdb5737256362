import { yupResolver } from '@hookform/resolvers/yup'
import {
    createOrganisationSchema,
    MAX_NAME_LENGTH,
    MIN_ORGANISATION_NAME_LENGTH,
} from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormScreen } from '../../components/forms/FormScreen'
import { FormTextField } from '../../components/forms/FormTextField'
import { useServices } from '../../context/ServicesContext'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import { useAppDispatch } from '../../store/hooks'
import { createOrganisation } from '../../store/thunks/membership'
import { DisplayNameField } from './DisplayNameField'

export function CreateOrganisationScreen(): ReactNode {
    const { t } = useTranslation()
    const { locale } = useServices()
    const dispatch = useAppDispatch()
    const task = useAsyncTask()
    const { control, handleSubmit, setFocus } = useForm({
        resolver: yupResolver(createOrganisationSchema),
        defaultValues: {
            name: '',
            siteName: '',
            displayName: '',
            timeZone: locale.getTimeZone(),
        },
    })

    const submitForm = handleSubmit((input) =>
        task.runTask(() => dispatch(createOrganisation(input))),
    )

    return (
        <FormScreen
            title={t('onboarding.create.title')}
            intro={t('onboarding.create.intro')}
            submitLabel={t('onboarding.create.title')}
            control={control}
            task={task}
            onSubmit={submitForm}
        >
            <FormTextField
                control={control}
                name="name"
                label={t('onboarding.create.name')}
                maxLength={MAX_NAME_LENGTH}
                invalidMessage={t('errors.tooShort', {
                    count: MIN_ORGANISATION_NAME_LENGTH,
                })}
                autoFocus
                autoCapitalize="words"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => {
                    setFocus('siteName')
                }}
            />
            <FormTextField
                control={control}
                name="siteName"
                label={t('onboarding.create.siteName')}
                hint={t('onboarding.create.siteHint')}
                maxLength={MAX_NAME_LENGTH}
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
