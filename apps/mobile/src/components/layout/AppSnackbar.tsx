import { useIsFocused } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { snackbarDismissed } from '../../store/slices/snackbar'
import { RADIUS } from '../../theme/theme'

/** A longer message cannot be read within `Snackbar.DURATION_SHORT`. */
const MAX_SHORT_MESSAGE_LENGTH = 80

/** Shows the current confirmation if its screen is focused. */
export function AppSnackbar(): ReactNode {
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
        isFocused &&
        text !== null && (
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
        )
    )
}

const styles = StyleSheet.create({
    snackbarWrapper: { position: 'relative', paddingBottom: 0 },
    snackbar: { margin: 12, marginTop: 0, borderRadius: RADIUS.field },
})
