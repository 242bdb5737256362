import { isSearchMatch, MAX_NAME_LENGTH } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ChipRow } from '../../components/controls/ChipRow'
import { FilterChip } from '../../components/controls/FilterChip'
import { FormTextField } from '../../components/forms/FormTextField'
import { getNextKeyProps } from '../../components/forms/getNextKeyProps'
import { useListCategoriesQuery } from '../../store/endpoints/itemApi'
import { PAGE_MARGIN } from '../../theme/theme'
import type { ItemForm } from './useItemForm'

const MAX_SUGGESTION_COUNT = 8

interface CategoryFieldProps {
    readonly form: ItemForm
}

/** A text field with chips for the most used categories. */
export function CategoryField({
    form: { control, setValue, setFocus },
}: CategoryFieldProps): ReactNode {
    const { t } = useTranslation()
    const value = useWatch({ control, name: 'category' })
    const { data: categoryCounts = [] } = useListCategoriesQuery(undefined)

    const usedCategories = categoryCounts.map(({ category }) => category)
    const starterCategories = t('items.starterCategories', {
        returnObjects: true,
    })
    const categories =
        usedCategories.length < starterCategories.length
            ? [...new Set([...usedCategories, ...starterCategories])]
            : usedCategories
    const suggestions = categories.includes(value)
        ? categories
        : categories.filter((category) => isSearchMatch(category, value))

    return (
        <View>
            <FormTextField
                control={control}
                name="category"
                label={t('items.fields.category')}
                maxLength={MAX_NAME_LENGTH}
                {...getNextKeyProps(setFocus, 'serial')}
            />
            {suggestions.length > 0 && (
                <View style={styles.suggestions}>
                    <ChipRow>
                        {suggestions
                            .slice(0, MAX_SUGGESTION_COUNT)
                            .map((category) => (
                                <FilterChip
                                    key={category}
                                    label={category}
                                    isSelected={category === value}
                                    onPress={() => {
                                        setValue('category', category, {
                                            shouldDirty: true,
                                            shouldValidate: true,
                                        })
                                    }}
                                />
                            ))}
                    </ChipRow>
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    suggestions: {
        marginHorizontal: -PAGE_MARGIN,
        marginTop: 4,
        marginBottom: -8,
    },
})
