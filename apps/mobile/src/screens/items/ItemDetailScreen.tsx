import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { FailureNotice } from '../../components/feedback/FailureNotice'
import { QueryContent } from '../../components/feedback/QueryContent'
import { ItemUnavailableState } from '../../components/items/ItemUnavailableState'
import { PageBlock } from '../../components/layout/PageBlock'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { ReadProblemNotice } from '../../components/nfc/ReadProblemNotice'
import { UnknownTagSheet } from '../../components/nfc/UnknownTagSheet'
import { ConnectionBadge } from '../../components/sync/ConnectionBadge'
import { useTagNavigation } from '../../hooks/useTagNavigation'
import { useTagReader } from '../../hooks/useTagReader'
import { useFindItemQuery } from '../../store/endpoints/itemDetailApi'
import { ItemActionBar } from './ItemActionBar'
import { ItemHeaderActions } from './ItemHeaderActions'
import { ItemOverview, ItemOverviewSkeleton } from './ItemOverview'

export function ItemDetailScreen(): ReactNode {
    const { itemId } = useLocalSearchParams<{ itemId: string }>()
    const query = useFindItemQuery(itemId)
    const item = query.data?.item
    // On Android the next tool can be tapped from here, without going back to Scan.
    const tagNavigation = useTagNavigation(itemId)
    const { problem } = useTagReader({ onTag: tagNavigation.openTag })

    return (
        <Screen
            header={
                <ScreenHeader>
                    <ConnectionBadge />
                    {item && <ItemHeaderActions item={item} />}
                </ScreenHeader>
            }
            footer={
                item &&
                item.status !== 'retired' && <ItemActionBar item={item} />
            }
        >
            {(problem ?? tagNavigation.failure) && (
                <PageBlock style={styles.notices}>
                    <ReadProblemNotice problem={problem} />
                    <FailureNotice failure={tagNavigation.failure} />
                </PageBlock>
            )}
            <QueryContent query={query} skeleton={<ItemOverviewSkeleton />}>
                {(detail) =>
                    detail ? (
                        <ItemOverview detail={detail} />
                    ) : (
                        <ItemUnavailableState reason="not_found" />
                    )
                }
            </QueryContent>
            <UnknownTagSheet navigation={tagNavigation} />
        </Screen>
    )
}

const styles = StyleSheet.create({
    notices: { paddingTop: 4, paddingBottom: 8 },
})
