import type { Item } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppIcon } from '../../components/AppIcon'
import { ItemRow } from '../../components/items/ItemRow'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import {
    batchItemAdded,
    batchItemsRemoved,
    batchStarted,
    selectIsSelecting,
} from '../../store/slices/batch'
import { useAppTheme } from '../../theme/theme'
import { openItem } from '../../utils/itemNavigation'

interface SelectableItemRowProps {
    readonly item: Item
    readonly isSiteHidden: boolean
}

/** A press opens the item and a long press starts a selection. During one, a press toggles the row. */
export function SelectableItemRow(props: SelectableItemRowProps): ReactNode {
    const { colors } = useAppTheme()
    const dispatch = useAppDispatch()
    const { item } = props
    const isSelecting = useAppSelector(selectIsSelecting)
    const isSelected = useAppSelector((state) =>
        state.batch.items.some(({ id }) => id === item.id),
    )

    function toggleItem(): void {
        dispatch(
            isSelected ? batchItemsRemoved([item.id]) : batchItemAdded(item),
        )
    }

    if (isSelecting) {
        return (
            <ItemRow
                {...props}
                role="checkbox"
                isChecked={isSelected}
                leading={
                    <View style={styles.checkbox}>
                        {isSelected ? (
                            <AppIcon
                                name="checkbox-marked"
                                size={28}
                                color={colors.primary}
                            />
                        ) : (
                            <AppIcon
                                name="checkbox-blank-outline"
                                size={28}
                                color={colors.outline}
                            />
                        )}
                    </View>
                }
                onPress={toggleItem}
                // Without a handler, releasing the long press that started the selection counts as a press.
                onLongPress={toggleItem}
            />
        )
    }
    return (
        <ItemRow
            {...props}
            onPress={() => {
                openItem(item.id)
            }}
            onLongPress={() => {
                dispatch(batchStarted('inventory'))
                dispatch(batchItemAdded(item))
            }}
        />
    )
}

const styles = StyleSheet.create({
    // As large as the tile that it replaces, so that the rows do not move.
    checkbox: {
        width: 52,
        height: 56,
        alignItems: 'center',
        justifyContent: 'center',
    },
})
