import { useIsFocused } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { snackbarDismissed } from '../../store/slices/snackbar'
import { PAGE_MARGIN, RADIUS } from '../../theme/theme'

/** A longer message cannot be read within `Snackbar.DURATION_SHORT`. */
const MAX_SHORT_MESSAGE_LENGTH = 80

interface BottomOverlayProps {
    readonly floatingButton?: ReactNode
}

/** Stacks the floating button and the snackbar above the footer of the focused screen. */
export function BottomOverlay({
    floatingButton,
}: BottomOverlayProps): ReactNode {
    const dispatch = useAppDispatch()
    const isFocused = useIsFocused()
    const { text, messageCount } = useAppSelector((state) => state.snackbar)

    useAnnouncement(isFocused ? text : null)

    // Unlike Paper's timer, this one keeps running when the screen loses focus, so navigation does not prolong a message.
    useEffect(() => {
        if (text === null) {
            return undefined
        }
        const timer = setTimeout(
            () => dispatch(snackbarDismissed()),
            text.length > MAX_SHORT_MESSAGE_LENGTH
                ? Snackbar.DURATION_MEDIUM
                : Snackbar.DURATION_SHORT,
        )
        return () => {
            clearTimeout(timer)
        }
    }, [dispatch, text, messageCount])

    return (
        <View style={styles.overlay}>
            {floatingButton && (
                <View style={styles.floatingButton}>{floatingButton}</View>
            )}
            {isFocused && text !== null && (
                <Snackbar
                    key={messageCount}
                    visible
                    duration={Infinity}
                    onDismiss={() => dispatch(snackbarDismissed())}
                    wrapperStyle={styles.snackbarWrapper}
                    style={styles.snackbar}
                >
                    {text}
                </Snackbar>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    overlay: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        pointerEvents: 'box-none',
    },
    floatingButton: { alignSelf: 'flex-end', margin: PAGE_MARGIN },
    snackbarWrapper: { position: 'relative', paddingBottom: 0 },
    snackbar: { margin: 12, marginTop: 0, borderRadius: RADIUS.field },
})
