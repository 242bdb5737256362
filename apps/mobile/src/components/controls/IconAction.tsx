import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton } from 'react-native-paper'
import { TOUCH_TARGET, useAppTheme } from '../../theme/theme'
import type { IconName } from '../AppIcon'
import { getTextColor, type TextTone } from '../AppText'

interface IconActionProps {
    readonly icon: IconName
    readonly label: string
    readonly tone?: TextTone
    readonly isDisabled?: boolean
    readonly onPress: () => void
}

export function IconAction({
    icon,
    label,
    tone,
    isDisabled,
    onPress,
}: IconActionProps): ReactNode {
    const theme = useAppTheme()

    return (
        <IconButton
            icon={icon}
            iconColor={getTextColor(theme, tone)}
            accessibilityLabel={label}
            disabled={isDisabled}
            onPress={onPress}
            style={styles.button}
        />
    )
}

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: TOUCH_TARGET / 2,
        margin: 0,
    },
})
