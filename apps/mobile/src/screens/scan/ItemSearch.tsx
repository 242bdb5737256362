import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { SearchField } from '../../components/controls/SearchField'
import { NoMatchesState } from '../../components/feedback/NoMatchesState'
import { ItemList } from '../../components/items/ItemList'
import { PageBlock } from '../../components/layout/PageBlock'
import { useItemSearchQuery } from '../../hooks/useSearchQuery'

interface ItemSearchProps {
    readonly autoFocus?: boolean
    /** Shown while the field is empty. */
    readonly children: ReactNode
}

export function ItemSearch({
    autoFocus,
    children,
}: ItemSearchProps): ReactNode {
    const { t } = useTranslation()
    const [text, setText] = useState('')
    const search = useItemSearchQuery(text)

    return (
        <>
            <PageBlock style={styles.field}>
                <SearchField
                    placeholder={t('inventory.search')}
                    value={text}
                    autoFocus={autoFocus}
                    onChange={setText}
                />
            </PageBlock>
            {search === undefined ? (
                children
            ) : (
                <ItemList
                    filter={{ search }}
                    emptyState={
                        <NoMatchesState
                            title={t('inventory.noResults.title')}
                            hint={t('scan.noResultsHint')}
                            onSearchChange={setText}
                        />
                    }
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    field: { paddingTop: 4, paddingBottom: 8 },
})
