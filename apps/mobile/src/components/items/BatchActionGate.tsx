import {
    canStartAction,
    findActionBlocker,
    type ActionType,
    type Item,
} from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useMembership } from '../../context/MemberContext'
import { InlineHint } from '../feedback/InlineHint'
import { QueryContent, type QueryResult } from '../feedback/QueryContent'
import { SkeletonRows } from '../feedback/Skeleton'
import { RouteSheet } from '../layout/RouteSheet'
import { ExclusionNotice } from './ExclusionNotice'

interface BatchActionGateProps {
    readonly actionType: ActionType
    readonly title: string
    /** The query that loads `items`. */
    readonly query: QueryResult<unknown>
    readonly items: Item[] | undefined
    /** Gets the items that can take the action, and a notice that names the others. */
    readonly children: (eligibleItems: Item[], notice: ReactNode) => ReactNode
}

/** Like `ItemActionGate`, for several items. After a partial failure, only the remaining ones are eligible. */
export function BatchActionGate({
    actionType,
    title,
    query,
    items = [],
    children,
}: BatchActionGateProps): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()
    const isEligible = (item: Item): boolean =>
        canStartAction(member, actionType, item)

    // A success leaves no eligible item, and the closing sheet must keep its content.
    const [lastUsable, setLastUsable] = useState<{
        data: unknown
        items: Item[]
    }>()
    if (query.data !== lastUsable?.data && items.some(isEligible)) {
        setLastUsable({ data: query.data, items })
    }

    const shownItems = lastUsable?.items ?? items
    const exclusions = shownItems.flatMap((item) => {
        const reason = findActionBlocker(member, actionType, item)
        const reasonText = reason && t(`errors.reasons.${reason}`)
        return reasonText ? [{ item, reasonText }] : []
    })
    const notice = exclusions.length > 0 && (
        <ExclusionNotice exclusions={exclusions} />
    )

    if (lastUsable) {
        return children(shownItems.filter(isEligible), notice)
    }
    return (
        <RouteSheet title={title}>
            <QueryContent
                query={query}
                skeleton={<SkeletonRows rowCount={3} />}
            >
                {() => (
                    <ScrollView>
                        {notice}
                        <InlineHint text={t('batch.nothingEligible')} />
                    </ScrollView>
                )}
            </QueryContent>
        </RouteSheet>
    )
}
