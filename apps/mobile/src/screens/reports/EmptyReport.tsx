import type { ReportType } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/controls/ActionButton'
import { MessageState } from '../../components/feedback/MessageState'
import { OpenInventoryButton } from '../inventory/OpenInventoryButton'

interface EmptyReportProps {
    readonly type: ReportType
    readonly isFiltered: boolean
    readonly onClearFilters: () => void
}

export function EmptyReport({
    type,
    isFiltered,
    onClearFilters,
}: EmptyReportProps): ReactNode {
    const { t } = useTranslation()
    const isOverdueReport = type === 'overdue'
    const unfilteredHint = t(
        isOverdueReport ? 'inventory.nothingOverdue.hint' : 'reports.emptyHint',
    )

    return (
        <MessageState
            icon={isOverdueReport ? 'check' : 'chart-bar'}
            tone={isOverdueReport ? 'success' : undefined}
            title={t(`reports.emptyTitles.${type}`)}
            hint={isFiltered ? t('reports.filteredHint') : unfilteredHint}
        >
            {isFiltered ? (
                <ActionButton
                    variant="tonal"
                    label={t('common.clearFilters')}
                    onPress={onClearFilters}
                />
            ) : (
                <OpenInventoryButton />
            )}
        </MessageState>
    )
}
