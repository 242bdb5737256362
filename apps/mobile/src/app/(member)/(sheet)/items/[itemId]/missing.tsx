import type { ReactNode } from 'react'
import { NoteActionSheet } from '../../../../../screens/itemActions/NoteActionSheet'

export default function MarkMissingRoute(): ReactNode {
    return <NoteActionSheet type="mark_item_missing" />
}
