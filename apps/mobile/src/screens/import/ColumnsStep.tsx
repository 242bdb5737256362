import type { ColumnMapping } from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { RequestBar } from '../../components/controls/RequestBar'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { ColumnFields } from './ColumnFields'
import { SourceFields } from './SourceFields'
import type { DraftStepProps, ImportDraft } from './useImportFlow'

export function ColumnsStep({ flow, draft }: DraftStepProps): ReactNode {
    const { t } = useTranslation()
    const [edit, setEdit] = useState<{
        draft: ImportDraft
        mapping: ColumnMapping
    }>()
    // Another file, sheet or header row has other columns, so it discards the edit.
    const mapping =
        edit?.draft === draft ? edit.mapping : draft.preview.columnMapping

    return (
        <Screen
            header={
                <ScreenHeader
                    title={t('itemImport.columns.title')}
                    subtitle={t('itemImport.stepNumber', { number: 1 })}
                />
            }
            footer={
                <RequestBar
                    task={flow.task}
                    label={t('itemImport.columns.continue')}
                    isDisabled={mapping.name === null}
                    onPress={() => {
                        flow.confirmColumns(draft, mapping)
                    }}
                />
            }
        >
            <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            >
                <SourceFields flow={flow} draft={draft} />
                <ColumnFields
                    preview={draft.preview}
                    mapping={mapping}
                    isReadOnly={flow.task.isRunning}
                    onChange={(newMapping) => {
                        setEdit({ draft, mapping: newMapping })
                    }}
                />
            </ScrollView>
        </Screen>
    )
}

const styles = StyleSheet.create({
    content: { paddingTop: 8, paddingBottom: 24 },
})
