import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { useDisclosure } from '../../hooks/useDisclosure'
import { RADIUS, useAppTheme } from '../../theme/theme'
import { AppIcon } from '../AppIcon'
import { AppText } from '../AppText'
import { OptionSheet, type SelectProps } from '../controls/OptionSheet'
import { FieldFrame, useHasFloatingLabel } from './FieldFrame'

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
    const hasFloatingLabel = useHasFloatingLabel()
    const backgroundColor = isOnSheet
        ? colors.elevation.level1
        : colors.background

    return (
        <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
            <TouchableRipple
                borderless
                role="button"
                aria-label={valueLabel ? `${label}: ${valueLabel}` : label}
                disabled={isReadOnly}
                onPress={sheet.onOpen}
                style={[
                    styles.field,
                    hasFloatingLabel && styles.belowLabel,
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
                        {valueLabel ?? (hasFloatingLabel && label)}
                    </AppText>
                    {!isReadOnly && (
                        <AppIcon name="menu-down" color={colors.onSurface} />
                    )}
                </>
            </TouchableRipple>
            {hasFloatingLabel && valueLabel !== undefined && (
                <AppText
                    variant="bodySmall"
                    tone="muted"
                    aria-hidden
                    style={[styles.label, { backgroundColor }]}
                >
                    {label}
                </AppText>
            )}
            {sheet.isOpen && (
                <OptionSheet {...selectProps} onDismiss={sheet.onClose} />
            )}
        </FieldFrame>
    )
}

const styles = StyleSheet.create({
    field: {
        minHeight: 56,
        paddingHorizontal: 15,
        paddingVertical: 8,
        borderWidth: 1,
        borderRadius: RADIUS.field,
        flexDirection: 'row',
        alignItems: 'center',
    },
    // As in Paper's text field, the floating label takes its space from the outline.
    belowLabel: { marginTop: 6, minHeight: 50 },
    value: { flex: 1 },
    label: { position: 'absolute', top: -2, left: 12, paddingHorizontal: 4 },
})
