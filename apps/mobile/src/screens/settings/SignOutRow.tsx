import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { RequestDialog } from '../../components/feedback/RequestDialog'
import { IconRow } from '../../components/layout/IconRow'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useUnsentCount } from '../../hooks/useUnsentCount'
import { describeFailure } from '../../i18n/describeFailure'
import { useAppDispatch } from '../../store/hooks'
import { signOut } from '../../store/thunks/session'

/** Asks first if signing out would delete work that the server does not have. */
export function SignOutRow(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const unsentCount = useUnsentCount()
    const { isRunning, failure, runTask } = useAsyncTask()
    const dialog = useDisclosure()

    function startSignOut(): void {
        if (unsentCount > 0) {
            dialog.onOpen()
        } else {
            void runTask(() => dispatch(signOut()))
        }
    }

    return (
        <>
            <IconRow
                icon="logout"
                title={t('auth.signOut')}
                subtitle={failure && describeFailure(t, failure)}
                isBusy={isRunning}
                onPress={startSignOut}
            />
            {dialog.isOpen && (
                <RequestDialog
                    title={t('settings.signOut.title')}
                    message={t('settings.signOut.message', {
                        count: unsentCount,
                    })}
                    confirmLabel={t(
                        unsentCount > 0
                            ? 'settings.signOut.confirm'
                            : 'auth.signOut',
                    )}
                    onConfirm={() => dispatch(signOut())}
                    onClose={dialog.onClose}
                />
            )}
        </>
    )
}
