import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { TOUCH_TARGET, useAppTheme } from '../../theme/theme'
import { AppIcon, type IconName } from '../AppIcon'
import { AppText } from '../AppText'

interface SegmentedControlProps<Value> {
    readonly label: string
    readonly segments: { value: Value; label: string; icon?: IconName }[]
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
    const { colors } = useAppTheme()

    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={[styles.control, { borderColor: colors.outline }]}
        >
            {segments.map((segment, index) => (
                <TouchableRipple
                    key={segment.value}
                    role="radio"
                    aria-checked={segment.value === value}
                    onPress={() => {
                        onChange(segment.value)
                    }}
                    style={[
                        styles.segment,
                        index > 0 && {
                            borderLeftWidth: 1,
                            borderColor: colors.outline,
                        },
                        segment.value === value && {
                            backgroundColor: colors.secondaryContainer,
                        },
                    ]}
                >
                    <>
                        {segment.icon && (
                            <AppIcon
                                name={segment.icon}
                                size={18}
                                color={colors.onSurface}
                            />
                        )}
                        <AppText variant="labelLarge" style={styles.label}>
                            {segment.label}
                        </AppText>
                    </>
                </TouchableRipple>
            ))}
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
