import { NO_HEADER_ROW } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { TextButton } from '../../components/controls/TextButton'
import { SelectField } from '../../components/forms/SelectField'
import { IconCircle } from '../../components/layout/IconCircle'
import { ListRow } from '../../components/layout/ListRow'
import { PageBlock } from '../../components/layout/PageBlock'
import { TonalCard } from '../../components/layout/TonalCard'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import type { DraftStepProps } from './useImportFlow'

/** Selects the file, its sheet and the header row. */
export function SourceFields({ flow, draft }: DraftStepProps): ReactNode {
    const { t } = useTranslation()
    const isNarrow = useIsNarrow()
    const { rows, sheetNames, headerRowNumber, leadingRows } = draft.preview
    const sheetName = draft.preview.sheetName ?? undefined
    const headerOptions = [
        {
            value: String(NO_HEADER_ROW),
            label: t('itemImport.columns.noHeader'),
            description: t('itemImport.columns.noHeaderHint'),
        },
        ...leadingRows.map(({ rowNumber, text }) => ({
            value: String(rowNumber),
            label: t('itemImport.rowNumber', { rowNumber }),
            description: text,
        })),
    ]

    return (
        <PageBlock>
            <TonalCard>
                <ListRow
                    isSpacious
                    leading={
                        !isNarrow && (
                            <IconCircle
                                icon="file-table-outline"
                                tone="success"
                            />
                        )
                    }
                    title={draft.document.name}
                    titleVariant="titleMedium"
                    subtitle={t('itemImport.rowCount', { count: rows.length })}
                    action={
                        <TextButton
                            label={t('common.change')}
                            isDisabled={flow.task.isRunning}
                            onPress={flow.chooseFile}
                        />
                    }
                />
            </TonalCard>
            {sheetNames.length > 1 && (
                <SelectField
                    label={t('itemImport.columns.sheet')}
                    hint={t('itemImport.columns.sheetHint', {
                        count: sheetNames.length,
                    })}
                    options={sheetNames.map((name) => ({
                        value: name,
                        label: name,
                    }))}
                    value={sheetName}
                    isReadOnly={flow.task.isRunning}
                    onChange={(newSheetName) => {
                        flow.changeTable(draft, { sheetName: newSheetName })
                    }}
                />
            )}
            <SelectField
                label={t('itemImport.columns.header')}
                options={headerOptions}
                value={String(headerRowNumber)}
                isReadOnly={flow.task.isRunning}
                onChange={(value) => {
                    flow.changeTable(draft, {
                        sheetName,
                        headerRowNumber: Number(value),
                    })
                }}
            />
        </PageBlock>
    )
}
