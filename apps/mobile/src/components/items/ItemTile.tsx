import type { Item } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, useAppTheme } from '../../theme/theme'
import { AppIcon } from '../AppIcon'
import { getItemIcon } from './getItemIcon'

interface ItemTileProps {
    readonly item: Pick<Item, 'name' | 'category' | 'photoKeys'>
}

export function ItemTile({ item }: ItemTileProps): ReactNode {
    const { colors } = useAppTheme()

    return (
        <View
            style={[styles.tile, { backgroundColor: colors.elevation.level3 }]}
        >
            <AppIcon
                name={getItemIcon(item)}
                size={28}
                color={colors.onSurfaceVariant}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    tile: {
        width: 52,
        height: 52,
        marginVertical: 2,
        borderRadius: RADIUS.tile,
        overflow: 'hidden',
        alignItems: 'center',
        justifyContent: 'center',
    },
})
