import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { RADIUS, useAppTheme, type Tone } from '../../theme/theme'
import { AppIcon, type IconName } from '../AppIcon'
import { AppText } from '../AppText'
import { OptionalPressable } from '../controls/OptionalPressable'
import { TextButton } from '../controls/TextButton'

interface NoticeProps {
    readonly tone: Tone
    readonly icon: IconName
    readonly title: string
    readonly text?: string
    /** Makes the whole notice a link. */
    readonly onPress?: () => void
    readonly action?: { label: string; onPress: () => unknown }
}

/** A coloured banner in the flow of a page. */
export function Notice({
    tone,
    icon,
    title,
    text,
    onPress,
    action,
}: NoticeProps): ReactNode {
    const { foreground, container } = useAppTheme().tones[tone]
    const isProblem = tone === 'danger' || tone === 'warning'

    useAnnouncement(isProblem && !onPress ? title : null)

    return (
        <View
            role={onPress ? undefined : 'alert'}
            aria-live={onPress ? undefined : 'polite'}
            style={[styles.notice, { backgroundColor: container }]}
        >
            <OptionalPressable
                onPress={onPress}
                style={[styles.message, action && styles.beforeAction]}
            >
                <AppIcon name={icon} color={foreground} />
                <View style={styles.texts}>
                    <AppText variant="titleSmall" tone={tone}>
                        {title}
                    </AppText>
                    {text !== undefined && (
                        <AppText variant="bodyMedium" tone={tone}>
                            {text}
                        </AppText>
                    )}
                </View>
                {onPress && <AppIcon name="chevron-right" color={foreground} />}
            </OptionalPressable>
            {action && (
                <View style={styles.action}>
                    <TextButton {...action} tone={tone} />
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    notice: {
        borderRadius: RADIUS.card,
        overflow: 'hidden',
        flexDirection: 'row',
        alignItems: 'center',
    },
    message: {
        flex: 1,
        minHeight: 52,
        paddingHorizontal: 16,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
    },
    beforeAction: { paddingRight: 0 },
    texts: { flex: 1, paddingVertical: 12 },
    action: { paddingRight: 4 },
})
