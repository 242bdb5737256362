import {
    isOverdue,
    type IsoDate,
    type Item,
    type ItemStatus,
} from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useMembership } from '../../context/MemberContext'
import type { Tone } from '../../theme/theme'
import type { IconName } from '../AppIcon'
import { Badge } from '../feedback/Badge'

type DisplayStatus = ItemStatus | 'overdue' | 'missing'

export const STATUS_STYLES: Record<
    DisplayStatus,
    { tone: Tone; icon: IconName }
> = {
    available: { tone: 'success', icon: 'check-circle-outline' },
    assigned: { tone: 'info', icon: 'account-outline' },
    maintenance: { tone: 'warning', icon: 'wrench-outline' },
    retired: { tone: 'neutral', icon: 'archive-outline' },
    overdue: { tone: 'danger', icon: 'clock-alert-outline' },
    missing: { tone: 'warning', icon: 'help-circle-outline' },
}

interface StatusBadgeProps {
    readonly item: Item
}

export function StatusBadge({ item }: StatusBadgeProps): ReactNode {
    const { t } = useTranslation()
    const { today } = useMembership()
    const status = getDisplayStatus(item, today)

    return (
        <Badge {...STATUS_STYLES[status]} label={t(`items.status.${status}`)} />
    )
}

function getDisplayStatus(item: Item, today: IsoDate): DisplayStatus {
    if (item.missingSince !== null) {
        return 'missing'
    }
    return isOverdue(item, today) ? 'overdue' : item.status
}
