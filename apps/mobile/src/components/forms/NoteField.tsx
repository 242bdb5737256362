import { MAX_NOTE_LENGTH } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import type { Control, FieldPath, FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { FormTextField } from './FormTextField'

interface NoteFieldProps<Values extends FieldValues, Output> {
    readonly control: Control<Values, unknown, Output>
    readonly name: FieldPath<Values>
}

/** The optional note of an item action, for use on a sheet. */
export function NoteField<Values extends FieldValues, Output>(
    props: NoteFieldProps<Values, Output>,
): ReactNode {
    const { t } = useTranslation()
    return (
        <FormTextField
            {...props}
            label={t('common.optionalNote')}
            maxLength={MAX_NOTE_LENGTH}
            multiline
            isOnSheet
            style={styles.field}
        />
    )
}

const styles = StyleSheet.create({
    field: { maxHeight: 140 },
})
