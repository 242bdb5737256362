import type { ReactNode } from 'react'
import { View, type ViewStyle } from 'react-native'
import { RADIUS, useAppTheme } from '../../theme/theme'
import { PhotoButton, type PhotoButtonProps } from './PhotoButton'
import { PhotoImage } from './PhotoImage'
import { PhotoPlaceholder } from './PhotoPlaceholder'

export const PHOTO_TILE_SHAPE: ViewStyle = {
    width: 104,
    height: 104,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
}

/** A square thumbnail. `children` overlay it. */
export function PhotoTile({
    children,
    ...photoProps
}: PhotoButtonProps): ReactNode {
    const { colors } = useAppTheme()

    return (
        <View
            style={[
                PHOTO_TILE_SHAPE,
                { backgroundColor: colors.elevation.level3 },
            ]}
        >
            <PhotoButton {...photoProps}>
                <PhotoImage
                    photoKey={photoProps.photoKey}
                    size="thumbnail"
                    fallback={<PhotoPlaceholder />}
                />
            </PhotoButton>
            {children}
        </View>
    )
}
