import type { ReactNode } from 'react'
import { PermissionGate } from '../../components/navigation/PermissionGate'
import { TaggingScreen } from '../../screens/tagging/TaggingScreen'

export default function TaggingRoute(): ReactNode {
    return (
        <PermissionGate permission="manageTags">
            <TaggingScreen />
        </PermissionGate>
    )
}
