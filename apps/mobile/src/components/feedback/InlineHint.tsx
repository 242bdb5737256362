import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { PAGE_MARGIN } from '../../theme/theme'
import { AppText } from '../AppText'

interface InlineHintProps {
    readonly text: string
}

/** Replaces a short list that is empty, where a `MessageState` would be too large. */
export function InlineHint({ text }: InlineHintProps): ReactNode {
    return (
        <AppText variant="bodyMedium" tone="muted" style={styles.hint}>
            {text}
        </AppText>
    )
}

const styles = StyleSheet.create({
    hint: {
        paddingHorizontal: PAGE_MARGIN,
        paddingVertical: 24,
        textAlign: 'center',
    },
})
