import type { ReactNode } from 'react'
import { NoteActionSheet } from '../../../../../screens/itemActions/NoteActionSheet'

export default function WriteOffRoute(): ReactNode {
    return <NoteActionSheet type="write_off_item" />
}
