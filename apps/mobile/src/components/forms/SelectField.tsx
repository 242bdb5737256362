import type { ReactNode } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { HelperText, TouchableRipple } from 'react-native-paper'
import { useDisclosure } from '../../hooks/useDisclosure'
import { RADIUS, useAppTheme } from '../../theme/theme'
import { AppIcon } from '../AppIcon'
import { AppText } from '../AppText'
import { OptionSheet, type SelectProps } from '../controls/OptionSheet'

interface SelectFieldProps<Value> extends SelectProps<Value> {
    readonly hint?: string
    readonly errorMessage?: string
    readonly isReadOnly?: boolean
    readonly isOnSheet?: boolean
}

/** Looks like an outlined text field, and opens a list of options. */
export function SelectField<Value extends string | null | undefined>({
    hint,
    errorMessage,
    isReadOnly,
    isOnSheet,
    ...selectProps
}: SelectFieldProps<Value>): ReactNode {
    const { colors } = useAppTheme()
    const sheet = useDisclosure()
    const { label, options, value } = selectProps
    const valueLabel = options.find((option) => option.value === value)?.label
    const helperText = errorMessage ?? hint
    const backgroundColor = isOnSheet
        ? colors.elevation.level1
        : colors.background

    return (
        <View style={styles.container}>
            <TouchableRipple
                borderless
                role="button"
                aria-label={valueLabel ? `${label}: ${valueLabel}` : label}
                disabled={isReadOnly}
                onPress={() => {
                    Keyboard.dismiss()
                    sheet.onOpen()
                }}
                style={[
                    styles.field,
                    {
                        borderColor: errorMessage
                            ? colors.error
                            : colors.outline,
                    },
                ]}
            >
                <>
                    <AppText
                        variant="bodyLarge"
                        tone={valueLabel && !isReadOnly ? undefined : 'muted'}
                        style={styles.value}
                    >
                        {valueLabel ?? label}
                    </AppText>
                    {!isReadOnly && (
                        <AppIcon name="menu-down" color={colors.onSurface} />
                    )}
                </>
            </TouchableRipple>
            {valueLabel !== undefined && (
                <AppText
                    variant="bodySmall"
                    tone="muted"
                    aria-hidden
                    maxFontSizeMultiplier={1.3}
                    style={[styles.label, { backgroundColor }]}
                >
                    {label}
                </AppText>
            )}
            {helperText !== undefined && (
                <HelperText type={errorMessage ? 'error' : 'info'}>
                    {helperText}
                </HelperText>
            )}
            {sheet.isOpen && (
                <OptionSheet {...selectProps} onDismiss={sheet.onClose} />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    container: { paddingTop: 6 },
    field: {
        minHeight: 56,
        paddingHorizontal: 15,
        paddingVertical: 8,
        borderWidth: 1,
        borderRadius: RADIUS.field,
        flexDirection: 'row',
        alignItems: 'center',
    },
    value: { flex: 1 },
    label: { position: 'absolute', top: -2, left: 12, paddingHorizontal: 4 },
})
