import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Dialog, Modal } from 'react-native-paper'
import { RADIUS, useAppTheme } from '../../theme/theme'
import { DialogPortal } from './DialogHost'

const MAX_HEIGHT_RATIO = 0.85

interface DialogFrameProps {
    readonly title: string
    /** `TextButton` elements. */
    readonly buttons: ReactNode
    /** If false, only Android back calls `onDismiss`. */
    readonly isBackdropPressable?: boolean
    readonly onDismiss: () => void
    readonly children: ReactNode
}

/** Uses Paper's `Modal`, because its `Dialog` always labels the backdrop in English. */
export function DialogFrame({
    title,
    buttons,
    isBackdropPressable = true,
    onDismiss,
    children,
}: DialogFrameProps): ReactNode {
    const { t } = useTranslation()
    const backgroundColor = useAppTheme().colors.elevation.level3
    // On iOS, Paper resolves a percentage against the dialog's own height.
    const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO

    return (
        <DialogPortal>
            <Modal
                visible
                dismissable={isBackdropPressable}
                dismissableBackButton
                overlayAccessibilityLabel={t('common.close')}
                onDismiss={onDismiss}
                contentContainerStyle={[
                    styles.dialog,
                    { backgroundColor, maxHeight },
                ]}
            >
                <Dialog.Title maxFontSizeMultiplier={1.3} style={styles.title}>
                    {title}
                </Dialog.Title>
                <ScrollView contentContainerStyle={styles.content}>
                    {children}
                </ScrollView>
                <View style={styles.buttons}>{buttons}</View>
            </Modal>
        </DialogPortal>
    )
}

const styles = StyleSheet.create({
    dialog: { marginHorizontal: 24, borderRadius: RADIUS.sheet },
    title: { marginTop: 24 },
    content: { paddingHorizontal: 24, paddingBottom: 16, gap: 12 },
    buttons: {
        paddingHorizontal: 16,
        paddingBottom: 16,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        columnGap: 8,
    },
})
