import { hasPermission } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../components/controls/ActionButton'
import { TextButton } from '../../components/controls/TextButton'
import { MessageState } from '../../components/feedback/MessageState'
import { useMembership } from '../../context/MemberContext'
import { NewItemButton } from './NewItemButton'

export function EmptyInventory(): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()
    const canCreate = hasPermission(member, 'createItems')

    return (
        <MessageState
            icon="toolbox-outline"
            title={t(
                canCreate
                    ? 'inventory.empty.title'
                    : 'inventory.empty.readerTitle',
            )}
            hint={t(
                canCreate
                    ? 'inventory.empty.hint'
                    : 'inventory.empty.readerHint',
            )}
        >
            {canCreate && (
                <>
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
                </>
            )}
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
