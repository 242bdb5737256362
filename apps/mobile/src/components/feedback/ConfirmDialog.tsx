import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { Dialog } from 'react-native-paper'
import { AppText } from '../AppText'
import { TextButton } from '../controls/TextButton'
import { DialogPortal } from './DialogHost'

const MAX_HEIGHT_RATIO = 0.85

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
    // On iOS, Paper resolves a percentage against the dialog's own height.
    const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO

    return (
        <DialogPortal>
            <Dialog visible onDismiss={onCancel} style={{ maxHeight }}>
                <Dialog.Title maxFontSizeMultiplier={1.3}>{title}</Dialog.Title>
                <ScrollView contentContainerStyle={styles.content}>
                    <AppText variant="bodyMedium" tone="muted">
                        {message}
                    </AppText>
                    {children}
                </ScrollView>
                <Dialog.Actions style={styles.actions}>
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
                </Dialog.Actions>
            </Dialog>
        </DialogPortal>
    )
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: 24, paddingBottom: 16, gap: 12 },
    actions: {
        flexWrap: 'wrap',
        columnGap: 8,
        paddingHorizontal: 16,
        paddingBottom: 16,
    },
})
