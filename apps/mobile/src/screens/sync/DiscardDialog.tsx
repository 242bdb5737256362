import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog'
import { useAppDispatch } from '../../store/hooks'
import {
    discardUnsentWork,
    type DiscardedWork,
} from '../../store/thunks/discardUnsentWork'

interface DiscardDialogProps {
    readonly work: DiscardedWork
    readonly onClose: () => void
}

export function DiscardDialog({
    work,
    onClose,
}: DiscardDialogProps): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()

    return (
        <ConfirmDialog
            isDestructive
            title={t('sync.discard.title')}
            message={t('sync.discard.message')}
            confirmLabel={t('sync.discard.confirm')}
            onConfirm={() => {
                onClose()
                return dispatch(discardUnsentWork(work))
            }}
            onCancel={onClose}
        />
    )
}
