import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { PAGE_MARGIN } from '../../theme/theme'
import { DoublePressGuard } from '../controls/DoublePressGuard'

interface ActionBarProps {
    /** Shown above the buttons, so that a failure is visible where the user pressed. */
    readonly notice?: ReactNode
    /** `ActionButton` elements with the primary one last. They stack if one row is too narrow. */
    readonly children: ReactNode
}

export function ActionBar({ notice, children }: ActionBarProps): ReactNode {
    return (
        <View style={styles.bar}>
            {notice}
            <View style={styles.buttons}>
                {children}
                <DoublePressGuard />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    bar: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 12, gap: 12 },
    buttons: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: 12,
        rowGap: 8,
    },
})
