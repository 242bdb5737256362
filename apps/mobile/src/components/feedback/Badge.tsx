import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, useAppTheme, type Tone } from '../../theme/theme'
import { AppIcon, type IconName } from '../AppIcon'
import { AppText } from '../AppText'

interface BadgeProps {
    readonly tone: Tone
    readonly icon: IconName
    readonly label: string
}

export function Badge({ tone, icon, label }: BadgeProps): ReactNode {
    const { foreground, container } = useAppTheme().tones[tone]

    return (
        <View style={[styles.badge, { backgroundColor: container }]}>
            <AppIcon name={icon} size={15} color={foreground} />
            <AppText
                variant="labelMedium"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}
            >
                {label}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    badge: {
        minHeight: 26,
        paddingHorizontal: 8,
        borderRadius: RADIUS.field,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
    },
})
