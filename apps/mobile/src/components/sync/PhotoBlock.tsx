import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { PageBlock } from '../layout/PageBlock'
import { PhotoStrip } from '../photos/PhotoStrip'

interface PhotoBlockProps {
    readonly photoKeys: string[]
}

/** A `PhotoStrip` with the margins of a row. Renders nothing without photos. */
export function PhotoBlock({ photoKeys }: PhotoBlockProps): ReactNode {
    return (
        photoKeys.length > 0 && (
            <PageBlock style={styles.block}>
                <PhotoStrip photoKeys={photoKeys} />
            </PageBlock>
        )
    )
}

const styles = StyleSheet.create({
    block: { paddingVertical: 8 },
})
