import type { IsoTimestamp } from '@tapcrib/domain'
import { isSameDay } from 'date-fns/isSameDay'
import type { ReactNode } from 'react'
import { useServices } from '../../context/ServicesContext'
import { useIsNarrow } from '../../hooks/useIsNarrow'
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
    const { clock } = useServices()
    const isNarrow = useIsNarrow()
    const { formatTimeOfDay, formatDateTime } = useDateFormat()
    const isToday = isSameDay(at, clock.getNow())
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
