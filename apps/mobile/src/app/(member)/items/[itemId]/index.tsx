import type { ReactNode } from 'react'
import { ItemDetailScreen } from '../../../../screens/items/ItemDetailScreen'

export default function ItemDetailRoute(): ReactNode {
    return <ItemDetailScreen />
}
