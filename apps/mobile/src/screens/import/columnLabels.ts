import type { ColumnMapping, ImportPreview } from '@tapcrib/domain'
import type { TFunction } from 'i18next'

/** Returns each column's header, or its letter if it has none. */
export function listColumnLabels(
    t: TFunction,
    { columns, columnDetails }: ImportPreview,
): string[] {
    return columnDetails.map(
        ({ letter }, index) =>
            columns[index] || t('itemImport.columns.unnamed', { letter }),
    )
}

export function listUnusedLabels(
    labels: string[],
    mapping: ColumnMapping,
): string[] {
    const usedIndexes = Object.values(mapping)
    return labels.filter((_label, index) => !usedIndexes.includes(index))
}
