import { skipToken } from '@reduxjs/toolkit/query'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { FilterChip } from '../../components/controls/FilterChip'
import { RadioRow } from '../../components/controls/RadioRow'
import { SearchField } from '../../components/controls/SearchField'
import { InlineHint } from '../../components/feedback/InlineHint'
import { ItemList } from '../../components/items/ItemList'
import { ModalSheet } from '../../components/layout/ModalSheet'
import { PageBlock } from '../../components/layout/PageBlock'
import { useMembership } from '../../context/MemberContext'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useItemSearchQuery } from '../../hooks/useSearchQuery'
import { useFindItemQuery } from '../../store/endpoints/itemApi'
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
    const { height } = useWindowDimensions()
    const sheet = useDisclosure()
    const [searchText, setSearchText] = useState('')
    const search = useItemSearchQuery(searchText)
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
                <ModalSheet title={t('audit.item')} onDismiss={sheet.onClose}>
                    <PageBlock style={styles.search}>
                        <SearchField
                            placeholder={t('inventory.search')}
                            value={searchText}
                            onChange={setSearchText}
                        />
                    </PageBlock>
                    <View style={[styles.list, { height }]}>
                        <ItemList
                            filter={{ search }}
                            header={
                                <RadioRow
                                    title={t('audit.allItems')}
                                    isChecked={itemId === undefined}
                                    onPress={() => {
                                        selectItem()
                                    }}
                                />
                            }
                            emptyState={
                                <InlineHint text={t('common.noMatches')} />
                            }
                            renderRow={({ id, name, serial, siteId }) => (
                                <RadioRow
                                    title={name}
                                    subtitle={joinParts([
                                        getSiteName(siteId),
                                        serial,
                                    ])}
                                    isChecked={id === itemId}
                                    onPress={() => {
                                        selectItem(id)
                                    }}
                                />
                            )}
                        />
                    </View>
                </ModalSheet>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    search: { paddingVertical: 8 },
    list: { flexShrink: 1 },
})
