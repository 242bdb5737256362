import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import {
    getSelectionColors,
    TOUCH_TARGET,
    useAppTheme,
    type Tone,
} from '../../theme/theme'
import { AppIcon, type IconName } from '../AppIcon'
import { AppText } from '../AppText'

interface Segment<Value> {
    value: Value
    label: string
    icon?: IconName
    selectedTone?: Tone
}

interface SegmentedControlProps<Value> {
    readonly label: string
    readonly segments: Segment<Value>[]
    readonly value: Value
    readonly onChange: (value: Value) => void
}

/** Paper's `SegmentedButtons` at a height for gloves, with labels that wrap. */
export function SegmentedControl<Value extends string>({
    label,
    segments,
    value,
    onChange,
}: SegmentedControlProps<Value>): ReactNode {
    const theme = useAppTheme()
    const { colors } = theme

    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={[styles.control, { borderColor: colors.outline }]}
        >
            {segments.map((segment, index) => {
                const isSelected = segment.value === value
                const { foreground, container } = getSelectionColors(
                    theme,
                    segment.selectedTone,
                )
                const color = isSelected ? foreground : colors.onSurface
                return (
                    <TouchableRipple
                        key={segment.value}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => {
                            onChange(segment.value)
                        }}
                        style={[
                            styles.segment,
                            index > 0 && {
                                borderLeftWidth: 1,
                                borderColor: colors.outline,
                            },
                            isSelected && { backgroundColor: container },
                        ]}
                    >
                        <>
                            {segment.icon && (
                                <AppIcon
                                    name={segment.icon}
                                    size={18}
                                    color={color}
                                />
                            )}
                            <AppText
                                variant="labelLarge"
                                maxFontSizeMultiplier={1.3}
                                style={[styles.label, { color }]}
                            >
                                {segment.label}
                            </AppText>
                        </>
                    </TouchableRipple>
                )
            })}
        </View>
    )
}

const styles = StyleSheet.create({
    control: {
        flexDirection: 'row',
        borderWidth: 1,
        borderRadius: TOUCH_TARGET / 2 + 1,
        overflow: 'hidden',
    },
    segment: {
        flex: 1,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: 8,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
    },
    label: { flexShrink: 1, textAlign: 'center' },
})
