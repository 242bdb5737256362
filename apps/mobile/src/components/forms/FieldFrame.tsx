import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { HelperText } from 'react-native-paper'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { AppText } from '../AppText'

/** Paper clips a floating label 6 points above the outline, whatever the text size. */
const MAX_FLOATING_LABEL_FONT_SCALE = 1.15

/** Returns false if `FieldFrame` shows the label, and the field must not. */
export function useHasFloatingLabel(): boolean {
    return useWindowDimensions().fontScale <= MAX_FLOATING_LABEL_FONT_SCALE
}

interface FieldFrameProps {
    readonly label: string
    readonly hint?: string
    /** Replaces `hint`. */
    readonly errorMessage?: string
    /** The field, which has `label` as its accessible name. */
    readonly children: ReactNode
}

/** Shows a field's hint or error below it and, with large system text, its label above it. */
export function FieldFrame({
    label,
    hint,
    errorMessage,
    children,
}: FieldFrameProps): ReactNode {
    const hasFloatingLabel = useHasFloatingLabel()
    const helperText = errorMessage ?? hint

    useAnnouncement(errorMessage)

    return (
        <View>
            {!hasFloatingLabel && (
                <AppText
                    variant="bodySmall"
                    tone="muted"
                    aria-hidden
                    style={styles.label}
                >
                    {label}
                </AppText>
            )}
            {children}
            {helperText !== undefined && (
                <HelperText
                    type={errorMessage ? 'error' : 'info'}
                    aria-live="polite"
                >
                    {helperText}
                </HelperText>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    label: { marginBottom: 4 },
})
