import type { ReactNode } from 'react'
import { EditItemScreen } from '../../../../screens/items/EditItemScreen'

export default function EditItemRoute(): ReactNode {
    return <EditItemScreen />
}
