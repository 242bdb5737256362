import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ItemRow } from '../../components/items/ItemRow'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { useFindItemsQuery } from '../../store/endpoints/itemApi'
import { useAppSelector } from '../../store/hooks'
import { openItem } from '../../utils/itemNavigation'

export function RecentlyScanned(): ReactNode {
    const { t } = useTranslation()
    const itemIds = useAppSelector((state) => state.recents.scannedItemIds)
    const { data: details = [] } = useFindItemsQuery(itemIds)

    return (
        details.length > 0 && (
            <View>
                <SectionHeader title={t('scan.recent')} />
                {details.map(({ item }) => (
                    <ItemRow
                        key={item.id}
                        item={item}
                        onPress={() => {
                            openItem(item.id)
                        }}
                    />
                ))}
            </View>
        )
    )
}
