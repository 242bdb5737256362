import {
    SIGN_IN_CODE_LENGTH,
    SIGN_IN_CODE_VALID_MINUTES,
} from '@tapcrib/domain'
import { Redirect, useLocalSearchParams } from 'expo-router'
import { useRef, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '../../components/AppText'
import { ActionButton } from '../../components/controls/ActionButton'
import { TextButton } from '../../components/controls/TextButton'
import { FailureNotice } from '../../components/feedback/FailureNotice'
import { InlineHint } from '../../components/feedback/InlineHint'
import { FormScrollView } from '../../components/forms/FormScrollView'
import { ActionBar } from '../../components/layout/ActionBar'
import { PageIntro } from '../../components/layout/PageIntro'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import { useLanguage } from '../../i18n/useLanguage'
import { useAppDispatch } from '../../store/hooks'
import { snackbarShown } from '../../store/slices/snackbar'
import {
    requestSignInCode,
    startSession,
    verifySignInCode,
} from '../../store/thunks/session'
import { CodeField } from './CodeField'
import { useCountdown } from './useCountdown'

const RESEND_DELAY_SECONDS = 30

export function EnterCodeScreen(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const language = useLanguage()
    const { email = '' } = useLocalSearchParams<{ email?: string }>()
    const [code, setCode] = useState('')
    const verifyTask = useAsyncTask()
    const resendTask = useAsyncTask()
    const { remainingSeconds, restartCountdown } =
        useCountdown(RESEND_DELAY_SECONDS)
    // A code works once, so a retry after it was accepted continues with its token.
    const tokenRef = useRef<string>(null)
    const isCodeInvalid = verifyTask.failure?.code === 'unauthorized'
    const verifyFailure = isCodeInvalid ? null : verifyTask.failure

    useAnnouncement(isCodeInvalid ? t('auth.codeInvalid') : null)

    function submitCode(enteredCode: string): Promise<boolean> {
        return verifyTask.runTask(async () => {
            const token =
                tokenRef.current ??
                (await dispatch(verifySignInCode({ email, code: enteredCode })))
            tokenRef.current = token
            await dispatch(startSession(email, token))
        })
    }

    function handleCodeChange(enteredCode: string): void {
        setCode(enteredCode)
        verifyTask.clearResult()
        if (enteredCode.length === SIGN_IN_CODE_LENGTH) {
            void submitCode(enteredCode)
        }
    }

    function resendCode(): Promise<boolean> {
        return resendTask.runTask(async () => {
            await dispatch(requestSignInCode({ email, language }))
            handleCodeChange('')
            restartCountdown()
            dispatch(snackbarShown(t('auth.codeResent')))
        })
    }

    if (email === '') {
        return <Redirect href="/sign-in" />
    }
    return (
        <Screen
            header={<ScreenHeader />}
            isFooterTinted={false}
            footer={
                <ActionBar
                    notice={
                        <FailureNotice
                            failure={verifyFailure ?? resendTask.failure}
                        />
                    }
                >
                    <ActionButton
                        label={t(
                            verifyFailure ? 'common.retry' : 'auth.signIn',
                        )}
                        isDisabled={
                            code.length < SIGN_IN_CODE_LENGTH || isCodeInvalid
                        }
                        isBusy={verifyTask.isRunning}
                        onPress={() => submitCode(code)}
                    />
                </ActionBar>
            }
        >
            <FormScrollView>
                <PageIntro
                    title={t('auth.codeTitle')}
                    text={t('auth.codeText', {
                        email,
                        minutes: SIGN_IN_CODE_VALID_MINUTES,
                    })}
                />
                <CodeField
                    code={code}
                    hasError={isCodeInvalid}
                    onChange={handleCodeChange}
                />
                {isCodeInvalid && (
                    <View role="alert" aria-live="polite">
                        <AppText variant="titleSmall" tone="danger">
                            {t('auth.codeInvalid')}
                        </AppText>
                        <AppText variant="bodyMedium" tone="muted">
                            {t('auth.codeInvalidHint')}
                        </AppText>
                    </View>
                )}
                {remainingSeconds > 0 ? (
                    <InlineHint
                        text={t('auth.resendIn', { seconds: remainingSeconds })}
                    />
                ) : (
                    <TextButton
                        label={t('auth.resend')}
                        isBusy={resendTask.isRunning}
                        onPress={resendCode}
                    />
                )}
            </FormScrollView>
        </Screen>
    )
}
