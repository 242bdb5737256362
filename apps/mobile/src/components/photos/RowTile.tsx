import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, useAppTheme } from '../../theme/theme'
import { AppIcon, type IconName } from '../AppIcon'
import { PhotoImage } from './PhotoImage'

interface RowTileProps {
    /** Shown without a photo, and until the photo has loaded. */
    readonly icon: IconName
    readonly photoKey: string | undefined
}

/** The thumbnail at the start of a row. */
export function RowTile({ icon, photoKey }: RowTileProps): ReactNode {
    const { colors } = useAppTheme()

    return (
        <View
            style={[styles.tile, { backgroundColor: colors.elevation.level3 }]}
        >
            <AppIcon name={icon} size={28} color={colors.onSurfaceVariant} />
            {photoKey !== undefined && (
                <PhotoImage photoKey={photoKey} size="thumbnail" />
            )}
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
