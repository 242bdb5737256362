import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ProgressBar } from 'react-native-paper'
import { useAppSelector } from '../../store/hooks'
import { PAGE_MARGIN } from '../../theme/theme'
import { AppText } from '../AppText'

/** Shows the progress of a first sync that needs more than one page. */
export function FirstSyncNotice(): ReactNode {
    const { t } = useTranslation()
    const progress = useAppSelector((state) => state.sync.progress)
    const hasFailed = useAppSelector((state) => state.sync.failure !== null)

    return (
        progress && (
            <View style={styles.notice}>
                <AppText variant="labelMedium" tone="muted">
                    {t(
                        hasFailed ? 'sync.firstSyncPaused' : 'common.firstSync',
                        progress,
                    )}
                </AppText>
                <View>
                    <ProgressBar
                        animatedValue={Math.min(
                            progress.loadedCount / progress.totalCount,
                            1,
                        )}
                        style={styles.bar}
                    />
                </View>
            </View>
        )
    )
}

const styles = StyleSheet.create({
    notice: { paddingHorizontal: PAGE_MARGIN, paddingBottom: 12, gap: 8 },
    bar: { borderRadius: 2 },
})
