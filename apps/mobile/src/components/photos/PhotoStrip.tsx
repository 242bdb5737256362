import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { PhotoTile } from './PhotoTile'

interface PhotoStripProps {
    readonly photoKeys: string[]
    readonly renderOverlay?: (photoKey: string, index: number) => ReactNode
    /** A further tile after the photos. */
    readonly children?: ReactNode
}

/** Wrapping thumbnails with their upload status. Each opens the viewer. */
export function PhotoStrip({
    photoKeys,
    renderOverlay,
    children,
}: PhotoStripProps): ReactNode {
    if (photoKeys.length === 0 && !children) {
        return null
    }
    return (
        <View style={styles.strip}>
            {photoKeys.map((photoKey, index) => (
                <PhotoTile
                    key={photoKey}
                    photoKey={photoKey}
                    photoKeys={photoKeys}
                >
                    {renderOverlay?.(photoKey, index)}
                </PhotoTile>
            ))}
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
})
