import type { ReactNode } from 'react'
import { NoteActionSheet } from '../../../../../screens/itemActions/NoteActionSheet'

export default function RetireRoute(): ReactNode {
    return <NoteActionSheet type="retire_item" />
}
