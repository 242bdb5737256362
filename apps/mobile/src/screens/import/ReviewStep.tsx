import { FlashList } from '@shopify/flash-list'
import {
    IMPORT_ROW_STATUSES,
    type ImportRow,
    type ImportRowStatus,
} from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { RequestBar } from '../../components/controls/RequestBar'
import { InlineHint } from '../../components/feedback/InlineHint'
import { FigureRow } from '../../components/layout/FigureRow'
import { PageBlock } from '../../components/layout/PageBlock'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { TonalCard } from '../../components/layout/TonalCard'
import { NothingNewBar } from './NothingNewBar'
import { PreviewRow } from './PreviewRow'
import { ReviewNotes } from './ReviewNotes'
import type { DraftStepProps } from './useImportFlow'

const FIGURE_TONES = {
    new: 'success',
    existing: undefined,
    invalid: 'danger',
} as const

export function ReviewStep({ flow, draft }: DraftStepProps): ReactNode {
    const { t } = useTranslation()
    const rowsByStatus = groupByStatus(draft.preview.rows)
    const newCount = rowsByStatus.new.length
    const [selectedStatus, setSelectedStatus] = useState(
        IMPORT_ROW_STATUSES.find((status) => rowsByStatus[status].length > 0) ??
            'new',
    )
    const rows = rowsByStatus[selectedStatus]
    const figures = IMPORT_ROW_STATUSES.map((status) => ({
        label: t(`itemImport.review.${status}.label`),
        value: rowsByStatus[status].length,
        tone:
            rowsByStatus[status].length > 0 ? FIGURE_TONES[status] : undefined,
        isSelected: status === selectedStatus,
        onPress: () => {
            setSelectedStatus(status)
        },
    }))

    return (
        <Screen
            header={
                <ScreenHeader
                    title={t('itemImport.review.title')}
                    subtitle={t('itemImport.stepNumber', { number: 2 })}
                />
            }
            isFooterTinted={newCount > 0}
            footer={
                newCount > 0 ? (
                    <RequestBar
                        task={flow.task}
                        label={t('itemImport.review.import', {
                            count: newCount,
                        })}
                        onPress={() => {
                            flow.startImport(draft)
                        }}
                    />
                ) : (
                    <NothingNewBar
                        flow={flow}
                        hasExistingRows={rowsByStatus.existing.length > 0}
                    />
                )
            }
        >
            <PageBlock style={styles.summary}>
                <TonalCard>
                    <FigureRow figures={figures} />
                </TonalCard>
            </PageBlock>
            <FlashList
                key={selectedStatus}
                data={rows}
                keyExtractor={({ rowNumber }) => String(rowNumber)}
                renderItem={({ item: row }) => (
                    <PreviewRow
                        row={row}
                        defaultSiteId={draft.options.siteId}
                    />
                )}
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
                ListHeaderComponent={
                    <ReviewNotes
                        flow={flow}
                        draft={draft}
                        status={selectedStatus}
                        hasRows={rows.length > 0}
                    />
                }
                ListEmptyComponent={
                    <InlineHint
                        text={t(`itemImport.review.${selectedStatus}.empty`)}
                    />
                }
            />
        </Screen>
    )
}

function groupByStatus(
    rows: ImportRow[],
): Record<ImportRowStatus, ImportRow[]> {
    return {
        new: rows.filter(({ status }) => status === 'new'),
        existing: rows.filter(({ status }) => status === 'existing'),
        invalid: rows.filter(({ status }) => status === 'invalid'),
    }
}

const styles = StyleSheet.create({
    summary: { paddingTop: 8, paddingBottom: 4 },
})
