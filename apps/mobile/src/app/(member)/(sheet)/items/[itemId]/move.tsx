import type { ReactNode } from 'react'
import { MoveItemSheet } from '../../../../../screens/itemActions/MoveSheet'

export default function MoveItemRoute(): ReactNode {
    return <MoveItemSheet />
}
