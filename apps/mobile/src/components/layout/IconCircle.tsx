import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppTheme, type Tone } from '../../theme/theme'
import { AppIcon, type IconName } from '../AppIcon'

interface IconCircleProps {
    readonly icon: IconName
    readonly tone?: Tone
    readonly size?: number
}

export function IconCircle({
    icon,
    tone,
    size = 40,
}: IconCircleProps): ReactNode {
    const { colors, tones } = useAppTheme()
    const { foreground, container } = tone
        ? tones[tone]
        : { foreground: colors.primary, container: colors.elevation.level3 }

    return (
        <View
            style={[
                styles.circle,
                {
                    width: size,
                    height: size,
                    borderRadius: size / 2,
                    backgroundColor: container,
                },
            ]}
        >
            <AppIcon name={icon} size={size / 2} color={foreground} />
        </View>
    )
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center' },
})
