import { isSearchMatch } from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { InlineHint } from '../feedback/InlineHint'
import { ModalSheet } from '../layout/ModalSheet'
import { PageBlock } from '../layout/PageBlock'
import { RadioRow } from './RadioRow'
import { SearchField } from './SearchField'

const MIN_SEARCHABLE_OPTION_COUNT = 9

export interface Option<Value> {
    value: Value
    label: string
    description?: string
}

export interface SelectProps<Value> {
    readonly label: string
    readonly options: Option<Value>[]
    readonly value: Value
    readonly onChange: (value: Value) => void
}

interface OptionSheetProps<Value> extends SelectProps<Value> {
    /** Also called after a choice. */
    readonly onDismiss: () => void
}

export function OptionSheet<Value extends string | null | undefined>({
    label,
    options,
    value,
    onChange,
    onDismiss,
}: OptionSheetProps<Value>): ReactNode {
    const { t } = useTranslation()
    const [search, setSearch] = useState('')

    return (
        <ModalSheet title={label} onDismiss={onDismiss}>
            {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
                <PageBlock style={styles.search}>
                    <SearchField
                        placeholder={t('common.search')}
                        value={search}
                        onChange={setSearch}
                    />
                </PageBlock>
            )}
            <FlatList
                data={options.filter((option) =>
                    isSearchMatch(option.label, search),
                )}
                keyExtractor={(option) => option.value ?? ''}
                keyboardShouldPersistTaps="handled"
                initialNumToRender={16}
                ListEmptyComponent={<InlineHint text={t('common.noMatches')} />}
                renderItem={({ item: option }) => (
                    <RadioRow
                        title={option.label}
                        subtitle={option.description}
                        isChecked={option.value === value}
                        onPress={() => {
                            onDismiss()
                            onChange(option.value)
                        }}
                    />
                )}
            />
        </ModalSheet>
    )
}

const styles = StyleSheet.create({
    search: { paddingVertical: 8 },
})
