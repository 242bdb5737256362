import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '../feedback/Badge'

/** Marks a change that the server has not received. */
export function WaitingBadge(): ReactNode {
    const { t } = useTranslation()
    return (
        <Badge
            tone="neutral"
            icon="cloud-upload-outline"
            label={t('common.waiting')}
        />
    )
}
