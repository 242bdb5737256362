import {
    EVENT_TYPES,
    hasPermission,
    ITEM_EVENT_TYPES,
    type EventFilter,
} from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ChipRow } from '../../components/controls/ChipRow'
import { DateRangeChip } from '../../components/controls/DateRangeChip'
import { SelectChip } from '../../components/controls/SelectChip'
import { useMembership } from '../../context/MemberContext'
import { ItemFilterChip } from './ItemFilterChip'

interface AuditFilterChipsProps {
    readonly filter: EventFilter
    /** Keeps a filter that a link has set within the visible part of the row. */
    readonly isItemFirst: boolean
    readonly onChange: (filter: EventFilter) => void
}

export function AuditFilterChips({
    filter,
    isItemFirst,
    onChange,
}: AuditFilterChipsProps): ReactNode {
    const { t } = useTranslation()
    const { member, members, sites } = useMembership()
    const { fromDate, toDate } = filter
    const types = hasPermission(member, 'readOrganisationEvents')
        ? EVENT_TYPES
        : ITEM_EVENT_TYPES

    function updateFilter(changes: EventFilter): void {
        onChange({ ...filter, ...changes })
    }

    const itemChip = (
        <ItemFilterChip
            itemId={filter.itemId}
            onChange={(itemId) => {
                updateFilter({ itemId })
            }}
        />
    )

    return (
        <ChipRow>
            {isItemFirst && itemChip}
            <SelectChip
                label={t('audit.type')}
                allLabel={t('audit.allTypes')}
                options={types.map((type) => ({
                    value: type,
                    label: t(`audit.types.${type}`),
                }))}
                value={filter.type}
                onChange={(type) => {
                    updateFilter({ type })
                }}
            />
            {hasPermission(member, 'readAllItems') && (
                <SelectChip
                    label={t('items.fields.site')}
                    allLabel={t('common.allSites')}
                    options={sites.map(({ id, name }) => ({
                        value: id,
                        label: name,
                    }))}
                    value={filter.siteId}
                    onChange={(siteId) => {
                        updateFilter({ siteId })
                    }}
                />
            )}
            <SelectChip
                label={t('audit.person')}
                allLabel={t('audit.everyone')}
                options={members.map(({ id, displayName }) => ({
                    value: id,
                    label: displayName,
                }))}
                value={filter.memberId}
                onChange={(memberId) => {
                    updateFilter({ memberId })
                }}
            />
            <DateRangeChip
                label={t('common.dateRange.label')}
                allLabel={t('common.dateRange.any')}
                range={fromDate && toDate ? { fromDate, toDate } : undefined}
                onChange={(range) => {
                    updateFilter({
                        fromDate: range?.fromDate,
                        toDate: range?.toDate,
                    })
                }}
            />
            {!isItemFirst && itemChip}
        </ChipRow>
    )
}
