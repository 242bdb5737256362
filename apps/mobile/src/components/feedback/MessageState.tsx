import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible'
import { useIsShort } from '../../hooks/useIsShort'
import type { Tone } from '../../theme/theme'
import type { IconName } from '../AppIcon'
import { AppText } from '../AppText'
import { IconCircle } from '../layout/IconCircle'

interface MessageStateProps {
    readonly icon: IconName
    readonly tone?: Tone
    readonly title: string
    readonly hint?: string
    /** Buttons for the next step. */
    readonly children?: ReactNode
}

/** Fills the space of content that is empty, failed or unavailable. */
export function MessageState({
    icon,
    tone,
    title,
    hint,
    children,
}: MessageStateProps): ReactNode {
    const iconSize = useIsShort() ? 64 : 96
    // Above the keyboard, the icon would push the title out of view.
    const isIconHidden = useIsKeyboardVisible()

    return (
        <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
        >
            {!isIconHidden && (
                <IconCircle icon={icon} tone={tone} size={iconSize} />
            )}
            <AppText variant="titleMedium" role="heading" style={styles.title}>
                {title}
            </AppText>
            {hint !== undefined && (
                <AppText variant="bodyMedium" tone="muted" style={styles.hint}>
                    {hint}
                </AppText>
            )}
            {children && <View style={styles.buttons}>{children}</View>}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 24,
        paddingVertical: 16,
    },
    title: { marginTop: 20, fontSize: 18, textAlign: 'center' },
    hint: { marginTop: 8, maxWidth: 320, textAlign: 'center' },
    buttons: { marginTop: 24, width: '100%', maxWidth: 288, gap: 8 },
})
