import type { ConflictState } from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Divider } from 'react-native-paper'
import { SegmentedControl } from '../../components/controls/SegmentedControl'
import { MessageState } from '../../components/feedback/MessageState'
import { QueryContent } from '../../components/feedback/QueryContent'
import { RequestNotice } from '../../components/feedback/RequestNotice'
import { SkeletonRows } from '../../components/feedback/Skeleton'
import { PageBlock } from '../../components/layout/PageBlock'
import { PagedList } from '../../components/layout/PagedList'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { TonalCard } from '../../components/layout/TonalCard'
import { useListConflictsInfiniteQuery } from '../../store/endpoints/conflictApi'
import { PAGE_MARGIN } from '../../theme/theme'
import { joinParts } from '../../utils/joinParts'
import { ConflictCard } from './ConflictCard'

export function ConflictsScreen(): ReactNode {
    const { t } = useTranslation()
    const [state, setState] = useState<ConflictState>('open')
    const query = useListConflictsInfiniteQuery(state)
    const conflicts = query.currentData?.pages.flatMap(({ rows }) => rows)
    const openCount = query.data?.pages[0]?.openCount ?? 0

    return (
        <Screen header={<ScreenHeader title={t('navigation.conflicts')} />}>
            <PageBlock style={styles.controls}>
                <SegmentedControl
                    label={t('navigation.conflicts')}
                    segments={[
                        {
                            value: 'open',
                            label: joinParts([
                                t('conflicts.toReview'),
                                openCount > 0 && String(openCount),
                            ]),
                        },
                        { value: 'reviewed', label: t('conflicts.reviewed') },
                    ]}
                    value={state}
                    onChange={setState}
                />
                {conflicts && <RequestNotice />}
            </PageBlock>
            <PagedList
                key={state}
                query={query}
                rows={conflicts ?? []}
                renderRow={(conflict) => (
                    // The key resets the card's request state when the list recycles it.
                    <ConflictCard key={conflict.id} conflict={conflict} />
                )}
                emptyState={
                    <QueryContent
                        query={{ ...query, data: query.currentData }}
                        skeleton={<ConflictSkeleton />}
                    >
                        {() => (
                            <MessageState
                                icon={
                                    state === 'open'
                                        ? 'cloud-check-outline'
                                        : 'history'
                                }
                                title={t(`conflicts.empty.${state}.title`)}
                                hint={t(`conflicts.empty.${state}.hint`)}
                            />
                        )}
                    </QueryContent>
                }
            />
        </Screen>
    )
}

function ConflictSkeleton(): ReactNode {
    return (
        <TonalCard style={styles.skeleton}>
            <SkeletonRows rowCount={1} />
            <Divider horizontalInset />
            <SkeletonRows rowCount={3} leading="circle" />
        </TonalCard>
    )
}

const styles = StyleSheet.create({
    controls: { paddingTop: 4, paddingBottom: 10 },
    skeleton: {
        marginHorizontal: PAGE_MARGIN,
        marginTop: 6,
        paddingVertical: 8,
        gap: 8,
    },
})
