import type { Item } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppIcon } from '../../components/AppIcon'
import { getItemIcon } from '../../components/items/getItemIcon'
import { RADIUS, useAppTheme } from '../../theme/theme'
import { PhotoCarousel } from '../photos/PhotoCarousel'

export const HERO_HEIGHT = 168

interface ItemHeroProps {
    readonly item: Item
}

export function ItemHero({ item }: ItemHeroProps): ReactNode {
    const { colors } = useAppTheme()

    if (item.photoKeys.length > 0) {
        // The key returns the carousel to its first page when the photos change.
        return (
            <PhotoCarousel
                key={item.photoKeys.join()}
                photoKeys={item.photoKeys}
            />
        )
    }
    return (
        <View
            style={[styles.hero, { backgroundColor: colors.elevation.level3 }]}
        >
            <AppIcon
                name={getItemIcon(item)}
                size={80}
                color={colors.outline}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    hero: {
        height: HERO_HEIGHT,
        borderRadius: RADIUS.card,
        alignItems: 'center',
        justifyContent: 'center',
    },
})
