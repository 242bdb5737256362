import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../AppText'
import { TextButton } from '../controls/TextButton'
import { DialogFrame } from './DialogFrame'

interface ConfirmDialogProps {
    readonly title: string
    /** Names the consequence. */
    readonly message: string
    readonly confirmLabel: string
    readonly cancelLabel?: string
    readonly isDestructive?: boolean
    readonly isBusy?: boolean
    readonly onConfirm: () => unknown
    readonly onCancel: () => void
    readonly children?: ReactNode
}

/** The dialog is open while it is mounted. */
export function ConfirmDialog({
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive,
    isBusy,
    onConfirm,
    onCancel,
    children,
}: ConfirmDialogProps): ReactNode {
    const { t } = useTranslation()

    return (
        <DialogFrame
            title={title}
            onDismiss={onCancel}
            buttons={
                <>
                    <TextButton
                        label={cancelLabel ?? t('common.cancel')}
                        onPress={onCancel}
                    />
                    <TextButton
                        label={confirmLabel}
                        tone={isDestructive ? 'danger' : 'primary'}
                        isBusy={isBusy}
                        onPress={onConfirm}
                    />
                </>
            }
        >
            <AppText variant="bodyMedium" tone="muted">
                {message}
            </AppText>
            {children}
        </DialogFrame>
    )
}
