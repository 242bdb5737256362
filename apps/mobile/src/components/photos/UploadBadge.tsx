import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { useAppDispatch } from '../../store/hooks'
import { retryUploads } from '../../store/thunks/photos'
import { RADIUS, TOUCH_TARGET } from '../../theme/theme'
import { Badge } from '../feedback/Badge'
import { WaitingBadge } from '../sync/WaitingBadge'
import { useUploadStatus } from './useUploadStatus'

interface UploadBadgeProps {
    readonly photoKey: string
}

/** Overlays the lower corner of a photo that is not uploaded yet. */
export function UploadBadge({ photoKey }: UploadBadgeProps): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const status = useUploadStatus(photoKey)

    if (status === 'uploaded') {
        return null
    }
    return status === 'waiting' ? (
        <View style={[styles.corner, styles.passive]}>
            <WaitingBadge />
        </View>
    ) : (
        <TouchableRipple
            borderless
            role="button"
            aria-label={t('photos.upload.retryLabel')}
            onPress={() => {
                dispatch(retryUploads([photoKey]))
            }}
            style={styles.corner}
        >
            <Badge
                tone="danger"
                icon="refresh"
                label={t('photos.upload.retryBadge')}
            />
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    corner: {
        position: 'absolute',
        left: 0,
        bottom: 0,
        maxWidth: '100%',
        minHeight: TOUCH_TARGET,
        padding: 6,
        borderRadius: RADIUS.tile,
        justifyContent: 'flex-end',
    },
    passive: { pointerEvents: 'none' },
})
