import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { useIsOffline } from '../../hooks/useIsOffline'
import { useAppSelector } from '../../store/hooks'
import { selectWaitingCount } from '../../store/slices/sync'
import { RADIUS, TOUCH_TARGET } from '../../theme/theme'
import { joinParts } from '../../utils/joinParts'
import { Badge } from '../feedback/Badge'

/** Shown in a header while offline, or while work is refused or cannot be sent. Opens Sync. */
export function ConnectionBadge(): ReactNode {
    const { t } = useTranslation()
    const isOffline = useIsOffline()
    const hasSyncFailed = useAppSelector((state) => state.sync.failure !== null)
    const refusedCount = useAppSelector((state) => state.sync.refusedCount)
    const waitingCount = useAppSelector(selectWaitingCount)
    const isNarrow = useIsNarrow()
    const waitingLabel =
        waitingCount > 0 && t('common.waitingCount', { count: waitingCount })

    function renderBadge(): ReactNode {
        if (isOffline) {
            // The full label would cut off the title of a narrow header.
            const countLabel =
                waitingLabel && isNarrow ? String(waitingCount) : waitingLabel
            return (
                <Badge
                    tone="neutral"
                    icon="cloud-off-outline"
                    label={joinParts([t('common.offline'), countLabel])}
                />
            )
        }
        if (refusedCount > 0) {
            return (
                <Badge
                    tone="warning"
                    icon="cloud-alert-outline"
                    label={t('common.refusedCount', { count: refusedCount })}
                />
            )
        }
        return (
            hasSyncFailed &&
            waitingLabel && (
                <Badge
                    tone="neutral"
                    icon="cloud-upload-outline"
                    label={waitingLabel}
                />
            )
        )
    }

    const badge = renderBadge()
    return (
        badge && (
            <TouchableRipple
                borderless
                role="button"
                onPress={() => {
                    router.navigate('/sync')
                }}
                style={styles.button}
            >
                {badge}
            </TouchableRipple>
        )
    )
}

const styles = StyleSheet.create({
    button: {
        minHeight: TOUCH_TARGET,
        marginRight: 8,
        paddingHorizontal: 4,
        borderRadius: RADIUS.tile,
        justifyContent: 'center',
    },
})
