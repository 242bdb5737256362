import type { ItemCounts, ItemFilter } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ChipRow } from '../../components/controls/ChipRow'
import { FilterChip } from '../../components/controls/FilterChip'
import { SelectChip } from '../../components/controls/SelectChip'
import { STATUS_STYLES } from '../../components/items/StatusBadge'
import { useListCategoriesQuery } from '../../store/endpoints/itemApi'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import {
    batchEnded,
    batchStarted,
    selectIsSelecting,
} from '../../store/slices/batch'

const FLAG_CHIPS = [
    {
        flag: 'overdue',
        labelKey: 'items.status.overdue',
        style: STATUS_STYLES.overdue,
    },
    {
        flag: 'missing',
        labelKey: 'items.status.missing',
        style: STATUS_STYLES.missing,
    },
    { flag: 'untagged', labelKey: 'inventory.untagged', style: undefined },
] as const

interface InventoryChipsProps {
    readonly counts: ItemCounts | undefined
    readonly filter: ItemFilter
    readonly onChange: (filter: ItemFilter) => void
}

/** A flag's chip is shown while it has matches or is selected. Selecting one clears the others. */
export function InventoryChips({
    counts,
    filter,
    onChange,
}: InventoryChipsProps): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const isSelecting = useAppSelector(selectIsSelecting)
    const { data: categoryCounts = [] } = useListCategoriesQuery(undefined)

    return (
        <ChipRow>
            {FLAG_CHIPS.filter(
                ({ flag }) => filter[flag] ?? counts?.[flag],
            ).map(({ flag, labelKey, style }) => (
                <FilterChip
                    key={flag}
                    label={`${t(labelKey)} ${counts?.[flag] ?? ''}`}
                    icon={style?.icon}
                    iconTone={style?.tone}
                    isSelected={filter[flag] === true}
                    onPress={() => {
                        onChange({
                            category: filter.category,
                            [flag]: filter[flag] ? undefined : true,
                        })
                    }}
                />
            ))}
            <SelectChip
                label={t('items.fields.category')}
                allLabel={t('inventory.allCategories')}
                options={categoryCounts.map(({ category }) => ({
                    value: category,
                    label: category,
                }))}
                value={filter.category}
                onChange={(category) => {
                    onChange({ ...filter, category })
                }}
            />
            <FilterChip
                icon="checkbox-multiple-marked-outline"
                label={t('batch.select')}
                isSelected={isSelecting}
                onPress={() =>
                    dispatch(
                        isSelecting ? batchEnded() : batchStarted('inventory'),
                    )
                }
            />
        </ChipRow>
    )
}
