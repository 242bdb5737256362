import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/controls/ActionButton'

export function OpenInventoryButton(): ReactNode {
    const { t } = useTranslation()

    return (
        <ActionButton
            label={t('inventory.myTools.openInventory')}
            onPress={() => {
                router.navigate('/inventory')
            }}
        />
    )
}
