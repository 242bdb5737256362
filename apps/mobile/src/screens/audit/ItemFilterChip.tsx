import { skipToken } from '@reduxjs/toolkit/query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FilterChip } from '../../components/controls/FilterChip'
import { RadioRow } from '../../components/controls/RadioRow'
import { ItemSearchSheet } from '../../components/items/ItemSearchSheet'
import { useMembership } from '../../context/MemberContext'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useFindItemQuery } from '../../store/endpoints/itemDetailApi'
import { joinParts } from '../../utils/joinParts'

interface ItemFilterChipProps {
    readonly itemId: string | undefined
    readonly onChange: (itemId: string | undefined) => void
}

export function ItemFilterChip({
    itemId,
    onChange,
}: ItemFilterChipProps): ReactNode {
    const { t } = useTranslation()
    const { getSiteName } = useMembership()
    const sheet = useDisclosure()
    const itemName = useFindItemQuery(itemId ?? skipToken).currentData?.item
        .name

    function selectItem(newItemId?: string): void {
        sheet.onClose()
        onChange(newItemId)
    }

    return (
        <>
            <FilterChip
                label={itemName ?? t('audit.item')}
                accessibilityLabel={`${t('audit.item')}: ${itemName ?? t('audit.allItems')}`}
                isSelected={itemId !== undefined}
                hasDropdown
                onPress={sheet.onOpen}
            />
            {sheet.isOpen && (
                <ItemSearchSheet
                    title={t('audit.item')}
                    placeholder={t('inventory.search')}
                    header={
                        <RadioRow
                            title={t('audit.allItems')}
                            isChecked={itemId === undefined}
                            onPress={() => {
                                selectItem()
                            }}
                        />
                    }
                    renderRow={({ id, name, serial, siteId }) => (
                        <RadioRow
                            title={name}
                            subtitle={joinParts([getSiteName(siteId), serial])}
                            isChecked={id === itemId}
                            onPress={() => {
                                selectItem(id)
                            }}
                        />
                    )}
                    onDismiss={sheet.onClose}
                />
            )}
        </>
    )
}
