import type { IsoTimestamp } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { useIsToday } from '../../hooks/useIsToday'
import { useDateFormat } from '../../i18n/useDateFormat'
import type { Tone } from '../../theme/theme'
import { joinParts } from '../../utils/joinParts'
import type { IconName } from '../AppIcon'
import { AppText } from '../AppText'
import { IconCircle } from '../layout/IconCircle'
import { ListRow } from '../layout/ListRow'

interface ChangeRowProps {
    readonly icon: IconName
    readonly tone: Tone
    readonly title: string
    readonly subtitle?: string
    readonly details?: string[]
    readonly at: IsoTimestamp
}

/** A waiting, refused or recorded change. Its details can be copied, to enter them again. */
export function ChangeRow({
    icon,
    tone,
    title,
    subtitle,
    details = [],
    at,
}: ChangeRowProps): ReactNode {
    const isNarrow = useIsNarrow()
    const { formatTimeOfDay, formatDateTime } = useDateFormat()
    const isToday = useIsToday(at)
    const time = isToday ? formatTimeOfDay(at) : formatDateTime(at)
    const isTimeTrailing = isToday && !isNarrow

    return (
        <ListRow
            title={title}
            subtitle={joinParts([subtitle, !isTimeTrailing && time])}
            detail={details.map((detail) => (
                <AppText
                    key={detail}
                    variant="bodyMedium"
                    tone="muted"
                    selectable
                >
                    {detail}
                </AppText>
            ))}
            leading={<IconCircle icon={icon} tone={tone} />}
            trailing={
                isTimeTrailing && (
                    <AppText variant="bodySmall" tone="muted">
                        {time}
                    </AppText>
                )
            }
        />
    )
}
