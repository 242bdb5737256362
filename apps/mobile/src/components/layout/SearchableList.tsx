import { useState, type ReactElement, type ReactNode } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible'
import { useIsShort } from '../../hooks/useIsShort'
import { AppText } from '../AppText'
import { SearchField } from '../controls/SearchField'
import { NoMatchesState } from '../feedback/NoMatchesState'
import { PageBlock } from './PageBlock'

interface SearchableListProps<Row> {
    readonly intro: string
    readonly placeholder: string
    readonly noMatches: { title: string; hint: string }
    /** Returns the rows that match `search`. Their names must be unique. */
    readonly searchRows: (search: string) => Row[]
    readonly renderRow: (row: Row) => ReactElement
}

/** A long list of bundled data below a search field. */
export function SearchableList<Row extends { name: string }>({
    intro,
    placeholder,
    noMatches,
    searchRows,
    renderRow,
}: SearchableListProps<Row>): ReactNode {
    const [search, setSearch] = useState('')
    const isShort = useIsShort()
    const isIntroHidden = useIsKeyboardVisible() && isShort

    return (
        <FlatList
            data={searchRows(search)}
            keyExtractor={({ name }) => name}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            initialNumToRender={16}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
                <PageBlock style={styles.header}>
                    {!isIntroHidden && (
                        <AppText variant="bodyMedium" tone="muted">
                            {intro}
                        </AppText>
                    )}
                    <SearchField
                        placeholder={placeholder}
                        value={search}
                        onChange={setSearch}
                    />
                </PageBlock>
            }
            ListEmptyComponent={
                <NoMatchesState {...noMatches} onSearchChange={setSearch} />
            }
            renderItem={({ item }) => renderRow(item)}
        />
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
    header: { paddingBottom: 12 },
})
