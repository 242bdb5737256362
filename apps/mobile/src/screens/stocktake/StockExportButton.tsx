import { formatTagUid, type Item } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/controls/ActionButton'
import { buildItemColumns } from '../../components/export/columns'
import { ExportDialog } from '../../components/export/ExportDialog'
import type { CsvColumn } from '../../components/export/shareCsvFile'
import {
    useCsvExport,
    type ColumnContext,
} from '../../components/export/useCsvExport'
import type { UnresolvedTag } from '../../store/slices/stocktake'
import { createArrayLoader } from '../../store/thunks/csvExport'
import { STOCK_GROUPS, type StockResult } from './classifyStock'

interface StockRow {
    groupLabel: string
    entry: Item | UnresolvedTag
}

interface StockExportButtonProps {
    readonly result: StockResult
}

export function StockExportButton({
    result,
}: StockExportButtonProps): ReactNode {
    const { t } = useTranslation()
    const csvExport = useCsvExport()

    function exportResult(): Promise<void> {
        const rows = STOCK_GROUPS.flatMap((group) => {
            const groupLabel = t(
                group === 'notFound'
                    ? 'stocktake.notFound'
                    : `stocktake.groups.${group}`,
            )
            return result[group].map((entry) => ({ groupLabel, entry }))
        })
        return csvExport.startExport<StockRow>({
            title: t('stocktake.title'),
            buildColumns,
            loadPage: createArrayLoader(rows),
        })
    }

    return (
        <>
            <ActionButton
                variant="tonal"
                icon="share-variant-outline"
                label={t('csvExport.action')}
                onPress={exportResult}
            />
            <ExportDialog csvExport={csvExport} />
        </>
    )
}

/** Returns the result column and the item columns. An unregistered tag fills only the UID column. */
function buildColumns(context: ColumnContext): CsvColumn<StockRow>[] {
    const tagHeader = context.t('csvExport.columns.tagUid')
    const itemColumns = buildItemColumns(context).map(
        ([header, getCell]): CsvColumn<StockRow> => [
            header,
            ({ entry }) => {
                if ('id' in entry) {
                    return getCell(entry)
                }
                return header === tagHeader ? formatTagUid(entry.tagUid) : null
            },
        ],
    )
    return [
        [context.t('stocktake.result'), (row) => row.groupLabel],
        ...itemColumns,
    ]
}
