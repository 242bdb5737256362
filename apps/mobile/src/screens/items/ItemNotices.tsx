import {
    formatIsoDate,
    hasOutOfServiceReport,
    type ItemDetail,
} from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/feedback/Notice'
import { STATUS_STYLES } from '../../components/items/StatusBadge'
import { useDateFormat } from '../../i18n/useDateFormat'

interface ItemNoticesProps {
    readonly detail: ItemDetail
}

/** Explains the conditions that limit what can be done with the item. */
export function ItemNotices({
    detail: { item, maintenanceReports },
}: ItemNoticesProps): ReactNode {
    const { t } = useTranslation()
    const { formatDate } = useDateFormat()

    if (item.status === 'retired') {
        return (
            <Notice
                {...STATUS_STYLES.retired}
                title={t('items.notices.retired')}
            />
        )
    }
    return (
        <>
            {item.missingSince !== null && (
                <Notice
                    {...STATUS_STYLES.missing}
                    title={t('items.notices.missing', {
                        date: formatDate(
                            formatIsoDate(new Date(item.missingSince)),
                        ),
                    })}
                    text={t('items.notices.missingText')}
                />
            )}
            {hasOutOfServiceReport(maintenanceReports) && (
                <Notice
                    {...STATUS_STYLES.maintenance}
                    title={t('items.notices.outOfService')}
                    text={t(
                        item.status === 'assigned'
                            ? 'items.notices.outOfServiceAssigned'
                            : 'items.notices.outOfServiceText',
                    )}
                />
            )}
        </>
    )
}
