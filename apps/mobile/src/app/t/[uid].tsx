import type { ReactNode } from 'react'
import { TagLinkScreen } from '../../screens/launch/TagLinkScreen'

export default function TagLinkRoute(): ReactNode {
    return <TagLinkScreen />
}
