import { MAX_NOTE_LENGTH } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import type { Control, FieldPath, FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { PageBlock } from '../layout/PageBlock'
import { FormTextField } from './FormTextField'

interface NoteFieldProps<Values extends FieldValues, Output> {
    readonly control: Control<Values, unknown, Output>
    readonly name: FieldPath<Values>
}

/** The optional note of an item action. Render it after a sheet's scroll view, so that it stays above the keyboard. */
export function NoteField<Values extends FieldValues, Output>(
    props: NoteFieldProps<Values, Output>,
): ReactNode {
    const { t } = useTranslation()
    return (
        <PageBlock style={styles.block}>
            <FormTextField
                {...props}
                label={t('common.optionalNote')}
                maxLength={MAX_NOTE_LENGTH}
                multiline
                isOnSheet
                style={styles.field}
            />
        </PageBlock>
    )
}

const styles = StyleSheet.create({
    block: { paddingBottom: 8 },
    field: { maxHeight: 120 },
})
