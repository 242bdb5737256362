import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '../../components/AppText'
import { ActionButton } from '../../components/controls/ActionButton'
import { FailureNotice } from '../../components/feedback/FailureNotice'
import { MessageState } from '../../components/feedback/MessageState'
import { Notice } from '../../components/feedback/Notice'
import { ActionBar } from '../../components/layout/ActionBar'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { FirstSyncNotice } from '../../components/sync/FirstSyncNotice'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import { useIsOffline } from '../../hooks/useIsOffline'
import { useUnsentCount } from '../../hooks/useUnsentCount'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { enableOfflineStorage } from '../../store/thunks/offlineStorage'
import { requestSyncAndWait } from '../../store/thunks/sync'
import { QueueList } from './QueueList'
import { useSyncStatus } from './useSyncStatus'

export function SyncScreen(): ReactNode {
    const { t } = useTranslation()
    const status = useSyncStatus()
    const isStorageOn = useAppSelector(
        (state) => state.preferences.isOfflineStorageOn,
    )
    const hasUnsentWork = useUnsentCount() > 0

    return (
        <Screen
            header={<ScreenHeader title={t('navigation.sync')} />}
            footer={isStorageOn ? <SyncNowBar /> : <EnableStorageBar />}
        >
            {hasUnsentWork ? (
                <QueueList status={status} />
            ) : (
                <MessageState {...status}>
                    <FirstSyncNotice />
                    <AppText
                        variant="labelLarge"
                        tone="muted"
                        style={styles.lastSync}
                    >
                        {status.lastSyncText}
                    </AppText>
                </MessageState>
            )}
        </Screen>
    )
}

function SyncNowBar(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const isOffline = useIsOffline()
    const failure = useAppSelector((state) => state.sync.failure)
    const { isRunning, hasSucceeded: hasFinished, runTask } = useAsyncTask()
    // Being offline is an error only in answer to a press.
    const isFailureShown = !isOffline || hasFinished

    return (
        <ActionBar
            notice={isFailureShown && <FailureNotice failure={failure} />}
        >
            <ActionButton
                icon="sync"
                label={t('sync.syncNow')}
                isBusy={isRunning}
                onPress={() => runTask(() => dispatch(requestSyncAndWait()))}
            />
        </ActionBar>
    )
}

function EnableStorageBar(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const isOffline = useIsOffline()
    const failure = useAppSelector((state) => state.sync.failure)
    const notice = isOffline ? (
        <Notice
            tone="warning"
            icon="cloud-off-outline"
            title={t('sync.status.offline.title')}
            text={t('sync.storage.enableOffline')}
        />
    ) : (
        <FailureNotice failure={failure} />
    )

    return (
        <ActionBar notice={notice}>
            <ActionButton
                label={t('sync.storage.enable')}
                onPress={() => {
                    dispatch(enableOfflineStorage())
                }}
            />
        </ActionBar>
    )
}

const styles = StyleSheet.create({
    lastSync: { textAlign: 'center' },
})
