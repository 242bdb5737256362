import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { toFailure } from '../../api/ApiError'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'
import { describeFailure } from '../../i18n/describeFailure'
import { AppText } from '../AppText'
import { TextButton } from '../controls/TextButton'
import { SkeletonRows } from '../feedback/Skeleton'
import { PageBlock } from './PageBlock'

/** The part of an infinite query's result that drives paging. */
export interface PagedQuery {
    hasNextPage: boolean
    isFetching: boolean
    error?: unknown
    fetchNextPage: () => unknown
}

interface PagedListProps<Row> {
    readonly query: PagedQuery
    readonly rows: Row[]
    readonly renderRow: (row: Row) => ReactElement
    readonly header?: ReactElement
    readonly emptyState?: ReactElement
    /** Lets the last row scroll clear of the button. */
    readonly hasFloatingButton?: boolean
}

/** A list that loads its next page near the end, and offers Retry if that fails. */
export function PagedList<Row extends { id: string }>({
    query,
    rows,
    renderRow,
    header,
    emptyState,
    hasFloatingButton,
}: PagedListProps<Row>): ReactNode {
    const pullToRefresh = usePullToRefresh()

    return (
        <FlashList
            {...pullToRefresh}
            data={rows}
            keyExtractor={(row) => row.id}
            renderItem={({ item: row }) => renderRow(row)}
            onEndReached={() => {
                if (query.hasNextPage && !query.error) {
                    query.fetchNextPage()
                }
            }}
            onEndReachedThreshold={2}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={[
                styles.content,
                hasFloatingButton && styles.aboveButton,
            ]}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
            ListFooterComponent={
                query.hasNextPage ? <NextPageStatus query={query} /> : null
            }
        />
    )
}

interface NextPageStatusProps {
    readonly query: PagedQuery
}

function NextPageStatus({ query }: NextPageStatusProps): ReactNode {
    const { t } = useTranslation()

    if (query.isFetching) {
        return <SkeletonRows rowCount={1} />
    }
    return (
        <PageBlock style={styles.footer}>
            {query.error !== undefined && (
                <AppText
                    variant="bodyMedium"
                    tone="muted"
                    style={styles.message}
                >
                    {describeFailure(t, toFailure(query.error))}
                </AppText>
            )}
            <TextButton
                label={t(query.error ? 'common.retry' : 'reports.showMore')}
                onPress={query.fetchNextPage}
            />
        </PageBlock>
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
    aboveButton: { paddingBottom: 88 },
    footer: { paddingVertical: 16, alignItems: 'center', gap: 4 },
    message: { textAlign: 'center' },
})
