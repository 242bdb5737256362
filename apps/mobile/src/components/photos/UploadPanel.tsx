import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useAppDispatch } from '../../store/hooks'
import { discardPhoto } from '../../store/thunks/discardPhoto'
import { retryUploads } from '../../store/thunks/photos'
import { ActionButton } from '../controls/ActionButton'
import { ConfirmDialog } from '../feedback/ConfirmDialog'
import { FailureNotice } from '../feedback/FailureNotice'
import { Notice } from '../feedback/Notice'
import { ActionBar } from '../layout/ActionBar'
import { useUploadStatus } from './useUploadStatus'

interface UploadPanelProps {
    readonly photoKey: string
    readonly onDiscarded: () => void
}

/** Explains why a photo is not uploaded yet, with Retry and Discard after a failure. */
export function UploadPanel({
    photoKey,
    onDiscarded,
}: UploadPanelProps): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const status = useUploadStatus(photoKey)
    const dialog = useDisclosure()
    const task = useAsyncTask()

    async function confirmDiscard(): Promise<void> {
        if (await task.runTask(() => dispatch(discardPhoto(photoKey)))) {
            onDiscarded()
        }
    }

    if (status === 'uploaded') {
        return null
    }
    const isWaiting = status === 'waiting'
    return (
        <ActionBar
            notice={
                <Notice
                    tone={isWaiting ? 'neutral' : 'danger'}
                    icon={
                        isWaiting
                            ? 'cloud-upload-outline'
                            : 'cloud-alert-outline'
                    }
                    title={t(`photos.upload.${status}`)}
                    text={t(`photos.upload.${status}Text`)}
                />
            }
        >
            {!isWaiting && (
                <>
                    <ActionButton
                        variant="tonal"
                        label={t('photos.upload.discard')}
                        onPress={dialog.onOpen}
                    />
                    <ActionButton
                        icon="refresh"
                        label={t('common.retry')}
                        onPress={() => {
                            dispatch(retryUploads([photoKey]))
                        }}
                    />
                </>
            )}
            {dialog.isOpen && (
                <ConfirmDialog
                    title={t('photos.upload.discardTitle')}
                    message={t('photos.upload.discardMessage')}
                    confirmLabel={t('photos.upload.discardConfirm')}
                    isDestructive
                    isBusy={task.isRunning}
                    onConfirm={confirmDiscard}
                    onCancel={dialog.onClose}
                >
                    <FailureNotice failure={task.failure} />
                </ConfirmDialog>
            )}
        </ActionBar>
    )
}
