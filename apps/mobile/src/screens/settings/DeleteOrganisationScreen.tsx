import { normaliseSearchText } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { RequestBar } from '../../components/controls/RequestBar'
import { Notice } from '../../components/feedback/Notice'
import { FormScrollView } from '../../components/forms/FormScrollView'
import { FormTextField } from '../../components/forms/FormTextField'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { useMembership } from '../../context/MemberContext'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import { useAppDispatch } from '../../store/hooks'
import { snackbarShown } from '../../store/slices/snackbar'
import { deleteOrganisation } from '../../store/thunks/membership'

export function DeleteOrganisationScreen(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const { id, name } = useMembership().organisation
    const task = useAsyncTask()
    const { control, handleSubmit, setError } = useForm({
        defaultValues: { typedName: '' },
    })

    const submitForm = handleSubmit(async ({ typedName }) => {
        if (normaliseSearchText(typedName) !== normaliseSearchText(name)) {
            setError('typedName', { type: 'mismatch' }, { shouldFocus: true })
            return
        }
        await task.runTask(async () => {
            await dispatch(deleteOrganisation(id))
            dispatch(
                snackbarShown(t('settings.deleteOrganisation.done', { name })),
            )
        })
    })

    return (
        <Screen
            header={
                <ScreenHeader title={t('settings.deleteOrganisation.title')} />
            }
            footer={
                <RequestBar
                    task={task}
                    variant="danger"
                    icon="delete-outline"
                    label={t('settings.deleteOrganisation.confirm')}
                    onPress={submitForm}
                />
            }
        >
            <FormScrollView>
                <Notice
                    tone="danger"
                    icon="alert-outline"
                    title={t('settings.deleteOrganisation.warning')}
                    text={t('settings.deleteOrganisation.consequences')}
                />
                <Notice
                    tone="info"
                    icon="export"
                    title={t('settings.deleteOrganisation.exportFirst')}
                    onPress={() => {
                        router.navigate('/export')
                    }}
                />
                <AppText variant="bodyLarge">
                    {t('settings.deleteOrganisation.prompt', { name })}
                </AppText>
                <FormTextField
                    control={control}
                    name="typedName"
                    label={t('onboarding.create.name')}
                    invalidMessage={t('settings.deleteOrganisation.mismatch')}
                    autoComplete="off"
                    autoCorrect={false}
                />
            </FormScrollView>
        </Screen>
    )
}
