import type { Item } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { RowTile } from '../photos/RowTile'
import { getItemIcon } from './getItemIcon'

interface ItemTileProps {
    readonly item: Pick<Item, 'name' | 'category' | 'photoKeys'>
}

export function ItemTile({ item }: ItemTileProps): ReactNode {
    return <RowTile icon={getItemIcon(item)} photoKey={item.photoKeys[0]} />
}
