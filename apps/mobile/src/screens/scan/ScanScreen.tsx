import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { RefreshControl, ScrollView, StyleSheet } from 'react-native'
import { AppText } from '../../components/AppText'
import { IconAction } from '../../components/controls/IconAction'
import { SubmitNotice } from '../../components/feedback/SubmitNotice'
import { PageBlock } from '../../components/layout/PageBlock'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { TabScreen } from '../../components/layout/TabScreen'
import { NfcUnavailableState } from '../../components/nfc/NfcUnavailableState'
import { ReadProblemNotice } from '../../components/nfc/ReadProblemNotice'
import { UnknownTagSheet } from '../../components/nfc/UnknownTagSheet'
import { ConnectionBadge } from '../../components/sync/ConnectionBadge'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'
import { useTagNavigation } from '../../hooks/useTagNavigation'
import { useTagReader } from '../../hooks/useTagReader'
import { useAppDispatch } from '../../store/hooks'
import { snackbarShown } from '../../store/slices/snackbar'
import { OpenInventoryButton } from '../inventory/OpenInventoryButton'
import { FirstSteps } from './FirstSteps'
import { ItemSearch } from './ItemSearch'
import { OverdueBanner } from './OverdueBanner'
import { RecentlyScanned } from './RecentlyScanned'
import { ScanButton } from './ScanButton'
import { ScanModeChips } from './ScanModeChips'

export function ScanScreen(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const pullToRefresh = usePullToRefresh()
    const tagNavigation = useTagNavigation()
    const { availability, isListening, problem, startReading } = useTagReader({
        onTag: tagNavigation.openTag,
    })
    const isNfcUnavailable =
        availability === 'disabled' || availability === 'unsupported'
    const readerHint = t(isListening ? 'scan.holdHint' : 'scan.pressHint')

    function handleScanPress(): void {
        startReading()
        if (isListening) {
            dispatch(snackbarShown(t('scan.alreadyListening')))
        }
    }

    const header = (
        <ScreenHeader title={t('navigation.scan')} navigation="menu">
            <ConnectionBadge />
            {!isNfcUnavailable && (
                <IconAction
                    icon="magnify"
                    label={t('common.search')}
                    onPress={() => {
                        router.navigate('/search')
                    }}
                />
            )}
        </ScreenHeader>
    )

    if (isNfcUnavailable) {
        return (
            <TabScreen header={header}>
                <ItemSearch>
                    <NfcUnavailableState availability={availability} hasSearch>
                        {availability === 'unsupported' && (
                            <OpenInventoryButton />
                        )}
                    </NfcUnavailableState>
                </ItemSearch>
            </TabScreen>
        )
    }
    return (
        <TabScreen header={header}>
            <ScrollView
                contentContainerStyle={styles.content}
                refreshControl={<RefreshControl {...pullToRefresh} />}
            >
                <PageBlock>
                    <SubmitNotice failure={tagNavigation.failure} />
                    <ReadProblemNotice problem={problem} />
                    <OverdueBanner />
                </PageBlock>
                <PageBlock style={styles.reader}>
                    <ScanButton
                        isListening={isListening}
                        isLookingUp={tagNavigation.isLookingUp}
                        onPress={handleScanPress}
                    />
                    <AppText
                        variant="bodyMedium"
                        tone="muted"
                        style={styles.hint}
                    >
                        {tagNavigation.isLookingUp
                            ? t('scan.lookingUp')
                            : readerHint}
                    </AppText>
                    <ScanModeChips />
                </PageBlock>
                <FirstSteps />
                <RecentlyScanned />
            </ScrollView>
            <UnknownTagSheet navigation={tagNavigation} />
        </TabScreen>
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingTop: 4, paddingBottom: 16 },
    reader: { flexGrow: 1, justifyContent: 'center', paddingTop: 16 },
    hint: { textAlign: 'center' },
})
