import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import {
    getSelectionColors,
    RADIUS,
    TOUCH_TARGET,
    useAppTheme,
    type Tone,
} from '../../theme/theme'
import { AppIcon, type IconName } from '../AppIcon'
import { AppText, getTextColor, type TextTone } from '../AppText'
import { OptionalPressable } from './OptionalPressable'

const CHIP_HEIGHT = 36
export const CHIP_HIT_SLOP = (TOUCH_TARGET - CHIP_HEIGHT) / 2

interface FilterChipProps {
    readonly label: string
    readonly accessibilityLabel?: string
    readonly icon?: IconName
    readonly iconTone?: TextTone
    readonly isSelected?: boolean
    readonly selectedTone?: Tone
    readonly hasDropdown?: boolean
    /** Without it, the chip only shows a fixed value. */
    readonly onPress?: () => void
}

export function FilterChip({
    label,
    accessibilityLabel,
    icon,
    iconTone = 'primary',
    isSelected,
    selectedTone,
    hasDropdown,
    onPress,
}: FilterChipProps): ReactNode {
    const theme = useAppTheme()
    const { onSurfaceVariant, outlineVariant } = theme.colors
    const { foreground, container } = getSelectionColors(theme, selectedTone)
    const color = isSelected ? foreground : onSurfaceVariant
    const colorStyle = isSelected
        ? { backgroundColor: container, borderColor: container }
        : { borderColor: outlineVariant }

    return (
        <OptionalPressable
            aria-label={accessibilityLabel}
            aria-selected={isSelected}
            hitSlop={{ top: CHIP_HIT_SLOP, bottom: CHIP_HIT_SLOP }}
            onPress={onPress}
            style={[styles.chip, colorStyle]}
        >
            <View style={styles.content}>
                {icon && (
                    <AppIcon
                        name={icon}
                        size={18}
                        color={
                            isSelected ? color : getTextColor(theme, iconTone)
                        }
                    />
                )}
                <AppText
                    variant="labelLarge"
                    numberOfLines={1}
                    style={[styles.label, { color }]}
                >
                    {label}
                </AppText>
                {hasDropdown && (
                    <AppIcon name="menu-down" size={18} color={color} />
                )}
            </View>
        </OptionalPressable>
    )
}

const styles = StyleSheet.create({
    chip: {
        flexShrink: 1,
        maxWidth: 280,
        borderWidth: 1,
        borderRadius: RADIUS.field,
    },
    content: {
        minHeight: CHIP_HEIGHT - 2,
        paddingHorizontal: 11,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
    },
    label: { flexShrink: 1 },
})
