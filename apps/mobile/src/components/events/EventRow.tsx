import type { AuditEvent, LocalEvent } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { useDateFormat } from '../../i18n/useDateFormat'
import { joinParts } from '../../utils/joinParts'
import { AppText } from '../AppText'
import { IconCircle } from '../layout/IconCircle'
import { ListRow } from '../layout/ListRow'
import { WaitingBadge } from '../sync/WaitingBadge'
import { describeEvent } from './describeEvent'
import { useEventWording } from './EventWording'

/** A row of one item's history. */
interface HistoryRowProps {
    readonly variant: 'history'
    readonly event: AuditEvent
    readonly onPress?: () => void
}

/** A row that names the item and site, under a day heading. */
interface LogRowProps {
    readonly variant: 'log'
    readonly event: LocalEvent
    readonly onPress?: () => void
}

export function EventRow({
    event,
    variant,
    onPress,
}: HistoryRowProps | LogRowProps): ReactNode {
    const wording = useEventWording()
    const isNarrow = useIsNarrow()
    const { formatDateTime } = useDateFormat()
    const { icon, tone, title, shortTitle, details } = describeEvent(
        event,
        wording,
    )
    const isLog = variant === 'log'
    const time = isLog ? event.localTime : formatDateTime(event.at)
    const actorName = wording.getMemberName(event.actorId)
    const actorText = isLog
        ? actorName
        : wording.t('events.by', { member: actorName })
    const isActorInTitle =
        event.type === 'member_joined' || event.type === 'member_left'
    const siteText =
        event.type === 'moved' ? shortTitle : wording.getSiteName(event.siteId)

    const subtitle = joinParts([
        !isActorInTitle && actorText,
        isLog && event.itemId !== null && siteText,
        event.type === 'assigned' &&
            event.dueAt &&
            wording.t('items.due.date', {
                date: wording.formatDate(event.dueAt),
            }),
        isNarrow && time,
    ])
    const timeOrBadge = event.pendingSync ? (
        <WaitingBadge />
    ) : (
        <AppText variant="bodySmall" tone="muted">
            {time}
        </AppText>
    )

    return (
        <ListRow
            title={isLog ? title : shortTitle}
            hasFullTitle
            subtitle={subtitle}
            detail={
                <>
                    {details.map((detail) => (
                        <AppText key={detail} variant="bodyMedium" tone="muted">
                            {detail}
                        </AppText>
                    ))}
                    {event.pendingSync && isNarrow && (
                        <View style={styles.badge}>
                            <WaitingBadge />
                        </View>
                    )}
                </>
            }
            leading={<IconCircle icon={icon} tone={tone} />}
            trailing={!isNarrow && timeOrBadge}
            onPress={onPress}
        />
    )
}

const styles = StyleSheet.create({
    badge: { alignSelf: 'flex-start', marginTop: 4 },
})
