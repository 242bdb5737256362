import type { ReactNode } from 'react'
import type { IconName } from '../AppIcon'
import { GoBackButton } from '../controls/GoBackButton'
import { MessageState } from './MessageState'

interface UnavailableStateProps {
    readonly icon: IconName
    readonly title: string
    readonly hint: string
}

/** The content of a route whose record does not exist, or that the member may not use. */
export function UnavailableState(props: UnavailableStateProps): ReactNode {
    return (
        <MessageState {...props}>
            <GoBackButton />
        </MessageState>
    )
}
