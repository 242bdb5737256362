import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator, TouchableRipple } from 'react-native-paper'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import {
    PRIMARY_BUTTON_HEIGHT,
    useAppTheme,
    type AppTheme,
} from '../../theme/theme'
import { AppIcon, type IconName } from '../AppIcon'
import { AppText } from '../AppText'

const ICON_SIZE = 20
const ICON_GAP = 8

type ButtonVariant = 'primary' | 'tonal' | 'danger'

interface ActionButtonProps {
    readonly label: string
    readonly variant?: ButtonVariant
    readonly icon?: IconName
    readonly isDisabled?: boolean
    /** Shows progress and ignores presses. */
    readonly isBusy?: boolean
    readonly onPress: () => unknown
}

/** A large button for an `ActionBar`. Unlike Paper's `Button`, it wraps a long label. */
export function ActionButton({
    label,
    variant = 'primary',
    icon,
    isDisabled = false,
    isBusy = false,
    onPress,
}: ActionButtonProps): ReactNode {
    const theme = useAppTheme()
    const shownIcon = useIsNarrow() ? undefined : icon
    const [backgroundColor, color] = getButtonColors(
        theme,
        isDisabled ? 'disabled' : variant,
    )

    return (
        <TouchableRipple
            borderless
            role="button"
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            onPress={() => onPress()}
            style={[
                styles.button,
                { backgroundColor, flexGrow: variant === 'tonal' ? 1 : 8 },
            ]}
        >
            <View
                style={[
                    styles.content,
                    isBusy && !shownIcon && styles.withAddedSpinner,
                ]}
            >
                {isBusy && <ActivityIndicator size={ICON_SIZE} color={color} />}
                {!isBusy && shownIcon && (
                    <AppIcon name={shownIcon} size={ICON_SIZE} color={color} />
                )}
                <AppText
                    variant="titleMedium"
                    numberOfLines={2}
                    style={[styles.label, { color }]}
                >
                    {label}
                </AppText>
            </View>
        </TouchableRipple>
    )
}

/** Returns the background and text colours. */
function getButtonColors(
    { colors }: AppTheme,
    variant: ButtonVariant | 'disabled',
): [string, string] {
    switch (variant) {
        case 'primary':
            return [colors.primary, colors.onPrimary]
        case 'tonal':
            return [colors.secondaryContainer, colors.onSecondaryContainer]
        case 'danger':
            return [colors.error, colors.onError]
        case 'disabled':
            return [colors.surfaceDisabled, colors.onSurfaceDisabled]
    }
}

const styles = StyleSheet.create({
    button: { maxWidth: '100%', borderRadius: PRIMARY_BUTTON_HEIGHT / 2 },
    content: {
        minHeight: PRIMARY_BUTTON_HEIGHT,
        paddingHorizontal: 16,
        paddingVertical: 4,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: ICON_GAP,
    },
    // A wider button could wrap to a second row under the finger.
    withAddedSpinner: { marginHorizontal: -(ICON_SIZE + ICON_GAP) / 2 },
    label: { flexShrink: 1, textAlign: 'center' },
})
