import { hasPermission } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../components/controls/ActionButton'
import { TextButton } from '../../components/controls/TextButton'
import { MessageState } from '../../components/feedback/MessageState'
import { RequestNotice } from '../../components/feedback/RequestNotice'
import { useMembership } from '../../context/MemberContext'
import { useIsOffline } from '../../hooks/useIsOffline'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'
import { NewItemButton } from './NewItemButton'

export function EmptyInventory(): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()

    if (!hasPermission(member, 'createItems')) {
        return <ReadOnlyEmptyInventory />
    }
    return (
        <MessageState
            icon="toolbox-outline"
            title={t('inventory.empty.title')}
            hint={t('inventory.empty.hint')}
        >
            <ActionButton
                icon="cellphone-nfc"
                label={t('scan.tapTag')}
                onPress={() => {
                    router.navigate('/')
                }}
            />
            <View style={styles.alternatives}>
                <TextButton
                    label={t('inventory.empty.importList')}
                    onPress={() => {
                        router.navigate('/import')
                    }}
                />
                <NewItemButton />
            </View>
        </MessageState>
    )
}

function ReadOnlyEmptyInventory(): ReactNode {
    const { t } = useTranslation()
    const isOffline = useIsOffline()
    const { refreshing, onRefresh } = usePullToRefresh()

    return (
        <MessageState
            icon="toolbox-outline"
            title={t('inventory.empty.readerTitle')}
            hint={t('inventory.empty.readerHint')}
        >
            <RequestNotice />
            <ActionButton
                icon="refresh"
                label={t('inventory.empty.checkAgain')}
                isBusy={refreshing}
                isDisabled={isOffline}
                onPress={onRefresh}
            />
        </MessageState>
    )
}

const styles = StyleSheet.create({
    alternatives: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
    },
})
