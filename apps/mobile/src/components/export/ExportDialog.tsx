import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ProgressBar } from 'react-native-paper'
import { describeFailure } from '../../i18n/describeFailure'
import { AppText } from '../AppText'
import { TextButton } from '../controls/TextButton'
import { ConfirmDialog } from '../feedback/ConfirmDialog'
import { DialogFrame } from '../feedback/DialogFrame'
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
        <DialogFrame
            title={t('csvExport.running')}
            isBackdropPressable={false}
            onDismiss={cancelExport}
            buttons={
                <TextButton label={t('common.cancel')} onPress={cancelExport} />
            }
        >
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
        </DialogFrame>
    )
}

const styles = StyleSheet.create({
    bar: { height: 8, borderRadius: 4 },
})
