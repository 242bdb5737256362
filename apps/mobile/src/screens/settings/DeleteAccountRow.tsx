import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { ActionButton } from '../../components/controls/ActionButton'
import { Notice } from '../../components/feedback/Notice'
import { RequestDialog } from '../../components/feedback/RequestDialog'
import { FormScrollView } from '../../components/forms/FormScrollView'
import { ActionBar } from '../../components/layout/ActionBar'
import { IconRow } from '../../components/layout/IconRow'
import { ModalSheet } from '../../components/layout/ModalSheet'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useUnsentCount } from '../../hooks/useUnsentCount'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { selectAccount } from '../../store/slices/session'
import { snackbarShown } from '../../store/slices/snackbar'
import { deleteAccount } from '../../store/thunks/session'

interface DeleteAccountRowProps {
    readonly isLastOwner?: boolean
}

/** Works without a membership too. */
export function DeleteAccountRow({
    isLastOwner,
}: DeleteAccountRowProps): ReactNode {
    const { t } = useTranslation()
    const prompt = useDisclosure()
    const Prompt = isLastOwner ? LastOwnerSheet : DeleteAccountDialog

    return (
        <>
            <IconRow
                icon="account-remove-outline"
                title={t('settings.deleteAccount.action')}
                isDestructive
                onPress={prompt.onOpen}
            />
            {prompt.isOpen && <Prompt onClose={prompt.onClose} />}
        </>
    )
}

interface PromptProps {
    readonly onClose: () => void
}

function DeleteAccountDialog({ onClose }: PromptProps): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const { email } = useAppSelector(selectAccount)
    const unsentCount = useUnsentCount()

    async function confirmDeletion(): Promise<void> {
        await dispatch(deleteAccount())
        dispatch(snackbarShown(t('settings.deleteAccount.done')))
    }

    return (
        <RequestDialog
            title={t('settings.deleteAccount.title')}
            message={t('settings.deleteAccount.message', { email })}
            confirmLabel={t('settings.deleteAccount.confirm')}
            onConfirm={confirmDeletion}
            onClose={onClose}
        >
            {unsentCount > 0 && (
                <Notice
                    tone="warning"
                    icon="cloud-alert-outline"
                    title={t('settings.deleteAccount.unsent', {
                        count: unsentCount,
                    })}
                />
            )}
        </RequestDialog>
    )
}

function LastOwnerSheet({ onClose }: PromptProps): ReactNode {
    const { t } = useTranslation()

    function openRoute(href: string): void {
        onClose()
        router.navigate(href)
    }

    return (
        <ModalSheet
            title={t('members.lastOwner.title')}
            onDismiss={onClose}
            footer={
                <ActionBar>
                    <ActionButton
                        variant="tonal"
                        label={t('settings.deleteOrganisation.title')}
                        onPress={() => {
                            openRoute('/settings/delete-organisation')
                        }}
                    />
                    <ActionButton
                        label={t('settings.deleteAccount.chooseOwner')}
                        onPress={() => {
                            openRoute('/members')
                        }}
                    />
                </ActionBar>
            }
        >
            <FormScrollView isOnSheet>
                <AppText variant="bodyLarge" tone="muted">
                    {t('settings.deleteAccount.lastOwner')}
                </AppText>
            </FormScrollView>
        </ModalSheet>
    )
}
