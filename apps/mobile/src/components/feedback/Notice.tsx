import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { RADIUS, useAppTheme, type Tone } from '../../theme/theme'
import { AppIcon, type IconName } from '../AppIcon'
import { AppText } from '../AppText'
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
    const style = [styles.notice, { backgroundColor: container }]
    const isProblem = tone === 'danger' || tone === 'warning'

    useAnnouncement(isProblem && !onPress ? title : null)

    const content = (
        <>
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
            {action && (
                <View style={styles.action}>
                    <TextButton {...action} tone={tone} />
                </View>
            )}
        </>
    )

    return onPress ? (
        <TouchableRipple
            borderless
            role="button"
            onPress={onPress}
            style={style}
        >
            {content}
        </TouchableRipple>
    ) : (
        <View role="alert" aria-live="polite" style={style}>
            {content}
        </View>
    )
}

const styles = StyleSheet.create({
    notice: {
        minHeight: 52,
        paddingHorizontal: 16,
        borderRadius: RADIUS.card,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
    },
    texts: { flex: 1, paddingVertical: 12 },
    action: { marginHorizontal: -12 },
})
