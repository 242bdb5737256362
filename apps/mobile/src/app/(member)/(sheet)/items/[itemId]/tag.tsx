import type { ReactNode } from 'react'
import { PermissionGate } from '../../../../../components/navigation/PermissionGate'
import { TagSheet } from '../../../../../screens/tags/TagSheet'

export default function TagRoute(): ReactNode {
    return (
        <PermissionGate permission="manageTags">
            <TagSheet />
        </PermissionGate>
    )
}
