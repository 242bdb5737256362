import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { BatchActionGate } from '../../components/items/BatchActionGate'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { useListAllItemsQuery } from '../../store/endpoints/itemApi'
import { MoveSheet } from '../itemActions/MoveSheet'

/** Moves every available item of the route's site, and names the others that prevent archiving it. */
export function MoveSiteItemsSheet(): ReactNode {
    const { t } = useTranslation()
    const closeScreen = useCloseScreen()
    const { siteId } = useLocalSearchParams<{ siteId: string }>()
    const query = useListAllItemsQuery({ siteId })

    return (
        <BatchActionGate
            actionType="move_item"
            title={t('items.menu.move')}
            query={query}
            items={query.data?.filter(({ status }) => status !== 'retired')}
        >
            {(items, notice) => (
                <MoveSheet items={items} notice={notice} onDone={closeScreen} />
            )}
        </BatchActionGate>
    )
}
