import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from 'react-native-paper'
import { TOUCH_TARGET, useAppTheme } from '../../theme/theme'
import type { IconName } from '../AppIcon'
import { getTextColor, type TextTone } from '../AppText'

interface TextButtonProps {
    readonly label: string
    /** Names the subject when several buttons have the same `label`. */
    readonly accessibilityLabel?: string
    readonly icon?: IconName
    readonly tone?: TextTone
    readonly isDisabled?: boolean
    readonly isBusy?: boolean
    readonly onPress: () => unknown
}

export function TextButton({
    label,
    accessibilityLabel,
    icon,
    tone = 'primary',
    isDisabled = false,
    isBusy = false,
    onPress,
}: TextButtonProps): ReactNode {
    const theme = useAppTheme()

    return (
        <Button
            icon={icon}
            accessibilityLabel={accessibilityLabel}
            textColor={getTextColor(theme, tone)}
            disabled={isDisabled || isBusy}
            loading={isBusy}
            onPress={() => onPress()}
            style={styles.button}
            contentStyle={styles.content}
        >
            {label}
        </Button>
    )
}

const styles = StyleSheet.create({
    button: { maxWidth: '100%', borderRadius: TOUCH_TARGET / 2 },
    content: { minHeight: TOUCH_TARGET },
})
