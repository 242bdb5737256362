import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FAB } from 'react-native-paper'
import { TextButton } from '../../components/controls/TextButton'
import { useIsNarrow } from '../../hooks/useIsNarrow'

interface NewItemButtonProps {
    /** A floating button drops its label on a narrow screen, where it would cover half a row. */
    readonly isFloating?: boolean
}

export function NewItemButton({ isFloating }: NewItemButtonProps): ReactNode {
    const { t } = useTranslation()
    const isNarrow = useIsNarrow()
    const label = t('items.new.title')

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

function openNewItem(): void {
    router.navigate('/items/new')
}
