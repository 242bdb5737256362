import {
    findActionBlocker,
    type ActionType,
    type ItemDetail,
} from '@tapcrib/domain'
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useMembership } from '../../context/MemberContext'
import { useFindItemQuery } from '../../store/endpoints/itemDetailApi'
import { QueryContent } from '../feedback/QueryContent'
import { SkeletonRows } from '../feedback/Skeleton'
import { RouteSheet } from '../layout/RouteSheet'
import { Screen } from '../layout/Screen'
import { ScreenHeader } from '../layout/ScreenHeader'
import { ItemUnavailableState } from './ItemUnavailableState'

interface ItemActionGateProps {
    readonly actionType: ActionType
    readonly title: string
    /** The frame of the loading, failed and refused states. */
    readonly frame?: 'sheet' | 'screen'
    readonly children: (detail: ItemDetail) => ReactNode
}

/**
 * Loads the route's item and renders `children` if the member may start the action.
 * They get the item as first loaded, so the action refers to the state that the user saw.
 */
export function ItemActionGate({
    actionType,
    title,
    frame = 'sheet',
    children,
}: ItemActionGateProps): ReactNode {
    const { member } = useMembership()
    const { itemId } = useLocalSearchParams<{ itemId: string }>()
    const query = useFindItemQuery(itemId)
    const [detail, setDetail] = useState(query.data)
    if (!detail && query.data) {
        setDetail(query.data)
    }

    const blocker = detail
        ? findActionBlocker(member, actionType, detail.item)
        : null
    if (detail && !blocker) {
        return children(detail)
    }
    const content = (
        <QueryContent query={query} skeleton={<SkeletonRows rowCount={3} />}>
            {() => <ItemUnavailableState reason={blocker ?? 'not_found'} />}
        </QueryContent>
    )
    return frame === 'sheet' ? (
        <RouteSheet title={title}>{content}</RouteSheet>
    ) : (
        <Screen header={<ScreenHeader title={title} navigation="close" />}>
            {content}
        </Screen>
    )
}
