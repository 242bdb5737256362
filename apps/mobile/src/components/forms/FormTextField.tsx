import type { ReactNode } from 'react'
import {
    useController,
    type Control,
    type FieldPath,
    type FieldValues,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { TextInput, type TextInputProps } from 'react-native-paper'
import { RADIUS, useAppTheme } from '../../theme/theme'
import { FieldFrame, useHasFloatingLabel } from './FieldFrame'

interface FormTextFieldProps<
    Values extends FieldValues,
    Output,
> extends Readonly<
    Omit<TextInputProps, 'label' | 'value' | 'error' | 'maxLength' | 'ref'>
> {
    readonly control: Control<Values, unknown, Output>
    readonly name: FieldPath<Values>
    readonly label: string
    readonly hint?: string
    /** The schema's limit, which the error message names. Longer input is not cut off. */
    readonly maxLength?: number
    /** The error message for an empty or malformed value. */
    readonly invalidMessage?: string
    readonly isOnSheet?: boolean
}

export function FormTextField<Values extends FieldValues, Output>({
    control,
    name,
    label,
    hint,
    maxLength,
    invalidMessage,
    isOnSheet,
    style,
    ...inputProps
}: FormTextFieldProps<Values, Output>): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const hasFloatingLabel = useHasFloatingLabel()
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name })

    function getErrorMessage(errorType: string): string {
        if (errorType === 'max' && maxLength !== undefined) {
            return t('errors.tooLong', { count: maxLength })
        }
        if (
            errorType === 'invite_not_valid' ||
            errorType === 'site_name_used'
        ) {
            return t(`errors.reasons.${errorType}`)
        }
        return errorType === 'characters'
            ? t('errors.badCharacters')
            : (invalidMessage ?? t('errors.required'))
    }

    return (
        <FieldFrame
            label={label}
            hint={hint}
            errorMessage={error && getErrorMessage(error.type)}
        >
            <TextInput
                {...inputProps}
                ref={ref}
                mode="outlined"
                label={hasFloatingLabel ? label : undefined}
                aria-label={label}
                value={typeof value === 'string' ? value : ''}
                onChangeText={onChange}
                onBlur={onBlur}
                error={error !== undefined}
                outlineStyle={styles.outline}
                contentStyle={inputProps.multiline && styles.multiline}
                style={[
                    isOnSheet && { backgroundColor: colors.elevation.level1 },
                    style,
                ]}
            />
        </FieldFrame>
    )
}

const styles = StyleSheet.create({
    outline: { borderRadius: RADIUS.field },
    // Long text scrolls through its padding, so a margin keeps it off the label and the outline.
    multiline: { marginVertical: 8, paddingTop: 6, paddingBottom: 6 },
})
