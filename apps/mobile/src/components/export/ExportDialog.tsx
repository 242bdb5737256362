import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Dialog, ProgressBar } from 'react-native-paper'
import { describeFailure } from '../../i18n/describeFailure'
import { AppText } from '../AppText'
import { TextButton } from '../controls/TextButton'
import { ConfirmDialog } from '../feedback/ConfirmDialog'
import { DialogPortal } from '../feedback/DialogHost'
import type { CsvExport } from './useCsvExport'

interface ExportDialogProps {
    readonly csvExport: CsvExport
}

/** Shows the progress or the failure of an export. */
export function ExportDialog({ csvExport }: ExportDialogProps): ReactNode {
    const { t } = useTranslation()
    const { state, cancelExport } = csvExport

    if (state.status === 'idle') {
        return null
    }
    if (state.status === 'failed') {
        return (
            <ConfirmDialog
                title={t('csvExport.failed')}
                message={describeFailure(t, state.failure)}
                confirmLabel={t('common.retry')}
                onConfirm={state.retryExport}
                onCancel={cancelExport}
            />
        )
    }
    const { rowCount = 0, totalCount = 0 } = state.progress ?? {}
    return (
        <DialogPortal>
            <Dialog
                visible
                dismissable={false}
                dismissableBackButton
                onDismiss={cancelExport}
            >
                <Dialog.Title>{t('csvExport.running')}</Dialog.Title>
                <Dialog.Content style={styles.content}>
                    <View>
                        <ProgressBar
                            progress={rowCount / Math.max(totalCount, 1)}
                            aria-label={t('csvExport.running')}
                            style={styles.bar}
                        />
                    </View>
                    <AppText variant="bodyMedium" tone="muted">
                        {totalCount > 0
                            ? t('csvExport.progress', {
                                  rowCount,
                                  count: totalCount,
                              })
                            : t('csvExport.preparing')}
                    </AppText>
                </Dialog.Content>
                <Dialog.Actions style={styles.actions}>
                    <TextButton
                        label={t('common.cancel')}
                        onPress={cancelExport}
                    />
                </Dialog.Actions>
            </Dialog>
        </DialogPortal>
    )
}

const styles = StyleSheet.create({
    content: { gap: 12, paddingTop: 4, paddingBottom: 8 },
    bar: { height: 8, borderRadius: 4 },
    actions: { paddingHorizontal: 16, paddingBottom: 16 },
})
