import { yupResolver } from '@hookform/resolvers/yup'
import { requestCodeSchema } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { isNetworkFailure } from '../../api/ApiError'
import { ActionButton } from '../../components/controls/ActionButton'
import { TextButton } from '../../components/controls/TextButton'
import { FailureNotice } from '../../components/feedback/FailureNotice'
import { Notice } from '../../components/feedback/Notice'
import { FormScrollView } from '../../components/forms/FormScrollView'
import { FormTextField } from '../../components/forms/FormTextField'
import { ActionBar } from '../../components/layout/ActionBar'
import { PageIntro } from '../../components/layout/PageIntro'
import { Screen } from '../../components/layout/Screen'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import { useLanguage } from '../../i18n/useLanguage'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { selectAccount } from '../../store/slices/session'
import { requestSignInCode } from '../../store/thunks/session'

const formSchema = requestCodeSchema.pick(['email'])

export function SignInScreen(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const language = useLanguage()
    const account = useAppSelector(selectAccount)
    const { isRunning, failure, runTask } = useAsyncTask()
    const { control, handleSubmit } = useForm({
        resolver: yupResolver(formSchema),
        defaultValues: { email: account.email },
    })

    const sendCode = handleSubmit(({ email }) =>
        runTask(async () => {
            await dispatch(requestSignInCode({ email, language }))
            router.navigate({ pathname: '/enter-code', params: { email } })
        }),
    )

    return (
        <Screen
            isFooterTinted={false}
            footer={
                <>
                    <ActionBar notice={<FailureNotice failure={failure} />}>
                        <ActionButton
                            label={t(
                                failure && isNetworkFailure(failure)
                                    ? 'common.retry'
                                    : 'auth.sendCode',
                            )}
                            isBusy={isRunning}
                            onPress={sendCode}
                        />
                    </ActionBar>
                    <TextButton
                        tone="muted"
                        label={t('navigation.privacyPolicy')}
                        onPress={() => {
                            router.navigate('/privacy')
                        }}
                    />
                </>
            }
        >
            <FormScrollView>
                <PageIntro hasLogo title="Tapcrib" text={t('auth.tagline')} />
                {account.notice === 'session_expired' && (
                    <Notice
                        tone="info"
                        icon="lock-clock"
                        title={t('auth.expired.title')}
                        text={t('auth.expired.text')}
                    />
                )}
                <FormTextField
                    control={control}
                    name="email"
                    label={t('auth.email')}
                    hint={t('auth.emailHint')}
                    invalidMessage={t('auth.emailInvalid')}
                    inputMode="email"
                    autoComplete="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                    enterKeyHint="send"
                    onSubmitEditing={() => void sendCode()}
                />
            </FormScrollView>
        </Screen>
    )
}
