import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge } from '../../components/feedback/Badge'
import { useMembership } from '../../context/MemberContext'
import { useServices } from '../../context/ServicesContext'
import { getTimeZoneLabel } from '../settings/timeZones'

/** Names the organisation's time zone if the phone has another UTC offset. */
export function TimeZoneHint(): ReactNode {
    const { t } = useTranslation()
    const { clock } = useServices()
    const { organisation, utcOffsetMinutes } = useMembership()
    const phoneOffsetMinutes = -clock.getNow().getTimezoneOffset()

    return (
        phoneOffsetMinutes !== utcOffsetMinutes && (
            <View style={styles.hint}>
                <Badge
                    tone="neutral"
                    icon="earth"
                    label={t('audit.timeZone', {
                        city: getTimeZoneLabel(organisation.timeZone),
                    })}
                />
            </View>
        )
    )
}

const styles = StyleSheet.create({
    hint: { paddingTop: 8, alignItems: 'center' },
})
