import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppIcon } from '../../components/AppIcon'
import { SwitchRow } from '../../components/controls/SwitchRow'
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { selectWaitingCount } from '../../store/slices/sync'
import {
    disableOfflineStorage,
    enableOfflineStorage,
} from '../../store/thunks/offlineStorage'
import { useAppTheme } from '../../theme/theme'

export function OfflineStorageRow(): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const dispatch = useAppDispatch()
    const isOn = useAppSelector((state) => state.preferences.isOfflineStorageOn)
    const dialog = useDisclosure()

    return (
        <>
            <SwitchRow
                title={t('sync.storage.title')}
                subtitle={t(
                    isOn ? 'sync.storage.onHint' : 'sync.storage.offHint',
                )}
                leading={
                    <AppIcon
                        name="cloud-download-outline"
                        color={colors.onSurfaceVariant}
                    />
                }
                isOn={isOn}
                onChange={() => {
                    if (isOn) {
                        dialog.onOpen()
                    } else {
                        dispatch(enableOfflineStorage())
                    }
                }}
            />
            {dialog.isOpen && <DisableStorageDialog onClose={dialog.onClose} />}
        </>
    )
}

interface DisableStorageDialogProps {
    readonly onClose: () => void
}

function DisableStorageDialog({
    onClose,
}: DisableStorageDialogProps): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const waitingCount = useAppSelector(selectWaitingCount)

    return waitingCount > 0 ? (
        <ConfirmDialog
            title={t('sync.storage.blockedTitle')}
            message={t('sync.storage.blockedMessage', { count: waitingCount })}
            confirmLabel={t('sync.storage.openSync')}
            cancelLabel={t('common.close')}
            onConfirm={() => {
                onClose()
                router.navigate('/sync')
            }}
            onCancel={onClose}
        />
    ) : (
        <ConfirmDialog
            isDestructive
            title={t('sync.storage.disableTitle')}
            message={t('sync.storage.disableMessage')}
            confirmLabel={t('sync.storage.disable')}
            onConfirm={() => {
                onClose()
                return dispatch(disableOfflineStorage())
            }}
            onCancel={onClose}
        />
    )
}
