import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ChangeRow } from '../../components/sync/ChangeRow'
import { describeAction } from '../../components/sync/describeAction'
import type { OutboxEntry } from '../../db/outbox'
import { useDateFormat } from '../../i18n/useDateFormat'

interface EntryRowProps {
    readonly entry: OutboxEntry
}

/** An action in the outbox, under the name of its item. */
export function EntryRow({ entry }: EntryRowProps): ReactNode {
    const { t } = useTranslation()
    const { formatDate } = useDateFormat()
    const { icon, title, details } = describeAction(
        entry.action,
        entry.targetName,
        { t, formatDate },
    )

    return (
        <ChangeRow
            icon={icon}
            tone="neutral"
            title={entry.itemName ?? t('sync.unknownItem')}
            subtitle={title}
            details={details}
            at={entry.queuedAt}
        />
    )
}
