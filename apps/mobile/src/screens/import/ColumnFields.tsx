import {
    IMPORT_FIELDS,
    type ColumnMapping,
    type ImportField,
    type ImportPreview,
} from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '../../components/AppText'
import { SelectField } from '../../components/forms/SelectField'
import { PageBlock } from '../../components/layout/PageBlock'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { joinParts } from '../../utils/joinParts'
import { listColumnLabels, listUnusedLabels } from './columnLabels'

interface ColumnFieldsProps {
    readonly preview: ImportPreview
    readonly mapping: ColumnMapping
    readonly isReadOnly: boolean
    readonly onChange: (mapping: ColumnMapping) => void
}

/** Selects the column of each field, and lists the columns that no field uses. */
export function ColumnFields({
    preview,
    mapping,
    isReadOnly,
    onChange,
}: ColumnFieldsProps): ReactNode {
    const { t } = useTranslation()
    const labels = listColumnLabels(t, preview)
    const columnOptions = labels.map((label, index) => ({
        value: String(index),
        label,
        description:
            joinParts(preview.columnDetails[index]?.sampleValues ?? []) ||
            t('itemImport.columns.noValues'),
    }))
    const noColumnOption = { value: null, label: t('itemImport.columns.none') }
    const unusedLabels = listUnusedLabels(labels, mapping)

    function renderField(field: ImportField): ReactNode {
        const index = mapping[field]
        const option = index === null ? undefined : columnOptions[index]
        const isRequired = field === 'name'
        return (
            <SelectField
                key={field}
                label={t(`itemImport.fields.${field}`)}
                options={
                    isRequired
                        ? columnOptions
                        : [noColumnOption, ...columnOptions]
                }
                value={option?.value ?? null}
                hint={option?.description}
                errorMessage={
                    isRequired && !option
                        ? t('errors.reasons.name_column_missing')
                        : undefined
                }
                isReadOnly={isReadOnly}
                onChange={(value) => {
                    const newIndex = value === null ? null : Number(value)
                    onChange({ ...mapping, [field]: newIndex })
                }}
            />
        )
    }

    return (
        <>
            <SectionHeader title={t('itemImport.columns.mapping')} />
            <PageBlock style={styles.fields}>
                {IMPORT_FIELDS.map(renderField)}
            </PageBlock>
            {unusedLabels.length > 0 && (
                <>
                    <SectionHeader title={t('itemImport.columns.unused')} />
                    <PageBlock>
                        <AppText variant="bodyMedium">
                            {joinParts(unusedLabels)}
                        </AppText>
                    </PageBlock>
                </>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    fields: { paddingTop: 8 },
})
