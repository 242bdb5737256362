import { REPORT_TYPES, type DateRange, type ReportType } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ChipRow } from '../../components/controls/ChipRow'
import { DateRangeChip } from '../../components/controls/DateRangeChip'
import { FilterChip } from '../../components/controls/FilterChip'
import { SelectChip } from '../../components/controls/SelectChip'
import { useMembership } from '../../context/MemberContext'

interface ReportChipsProps {
    readonly type: ReportType
    readonly range: DateRange | undefined
    readonly siteId: string | undefined
    readonly onTypeChange: (type: ReportType) => void
    readonly onRangeChange: (range: DateRange | undefined) => void
    readonly onSiteChange: (siteId: string | undefined) => void
}

export function ReportChips({
    type,
    range,
    siteId,
    onTypeChange,
    onRangeChange,
    onSiteChange,
}: ReportChipsProps): ReactNode {
    const { t } = useTranslation()
    const { sites } = useMembership()

    return (
        <>
            <ChipRow>
                {REPORT_TYPES.map((reportType) => (
                    <FilterChip
                        key={reportType}
                        label={t(`reports.types.${reportType}`)}
                        isSelected={reportType === type}
                        onPress={() => {
                            onTypeChange(reportType)
                        }}
                    />
                ))}
            </ChipRow>
            <ChipRow>
                <DateRangeChip
                    label={t(
                        type === 'overdue'
                            ? 'reports.dueDate'
                            : 'common.dateRange.label',
                    )}
                    allLabel={t(
                        type === 'overdue'
                            ? 'reports.anyDueDate'
                            : 'common.dateRange.any',
                    )}
                    icon="calendar-outline"
                    range={range}
                    onChange={onRangeChange}
                />
                {/* Unlike SiteChip, this lists archived sites, which keep their history. */}
                <SelectChip
                    icon="map-marker-outline"
                    label={t('items.fields.site')}
                    allLabel={t('common.allSites')}
                    options={sites.map(({ id, name }) => ({
                        value: id,
                        label: name,
                    }))}
                    value={siteId}
                    onChange={onSiteChange}
                />
            </ChipRow>
        </>
    )
}
