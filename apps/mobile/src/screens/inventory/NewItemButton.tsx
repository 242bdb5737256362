import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FAB } from 'react-native-paper'
import { TextButton } from '../../components/controls/TextButton'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { useInventorySiteId } from './InventorySiteSelector'

interface NewItemButtonProps {
    /** A floating button drops its label on a narrow screen, where it would cover half a row. */
    readonly isFloating?: boolean
}

export function NewItemButton({ isFloating }: NewItemButtonProps): ReactNode {
    const { t } = useTranslation()
    const isNarrow = useIsNarrow()
    const siteId = useInventorySiteId()
    const label = t('items.new.title')

    function openNewItem(): void {
        router.navigate({ pathname: '/items/new', params: { siteId } })
    }

    return isFloating ? (
        <FAB
            icon="plus"
            label={isNarrow ? undefined : label}
            accessibilityLabel={label}
            onPress={openNewItem}
        />
    ) : (
        <TextButton label={label} onPress={openNewItem} />
    )
}
