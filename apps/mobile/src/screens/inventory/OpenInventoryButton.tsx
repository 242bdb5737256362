import { useNavigationContainerRef } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/controls/ActionButton'
import { openTab } from '../../utils/openTab'

export function OpenInventoryButton(): ReactNode {
    const { t } = useTranslation()
    const container = useNavigationContainerRef()

    return (
        <ActionButton
            label={t('inventory.myTools.openInventory')}
            onPress={() => {
                openTab(container, '/inventory')
            }}
        />
    )
}
