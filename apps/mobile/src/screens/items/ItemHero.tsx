import type { Item } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppIcon } from '../../components/AppIcon'
import { getItemIcon } from '../../components/items/getItemIcon'
import { PhotoCarousel } from '../../components/photos/PhotoCarousel'
import { useIsShort } from '../../hooks/useIsShort'
import { RADIUS, useAppTheme } from '../../theme/theme'

/** On a short screen, the holder and the site must be visible without scrolling. */
export function useHeroHeight(): number {
    return useIsShort() ? 112 : 168
}

interface ItemHeroProps {
    readonly item: Item
}

export function ItemHero({ item }: ItemHeroProps): ReactNode {
    const { colors } = useAppTheme()
    const height = useHeroHeight()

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
            style={[
                styles.hero,
                { height, backgroundColor: colors.elevation.level3 },
            ]}
        >
            <AppIcon
                name={getItemIcon(item)}
                size={height / 2}
                color={colors.outline}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    hero: {
        borderRadius: RADIUS.card,
        alignItems: 'center',
        justifyContent: 'center',
    },
})
