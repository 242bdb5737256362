import {
    createContext,
    use,
    useEffect,
    useState,
    type Dispatch,
    type ReactNode,
    type SetStateAction,
} from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'

const DialogCountContext = createContext<Dispatch<
    SetStateAction<number>
> | null>(null)

interface ChildrenProps {
    readonly children: ReactNode
}

/** Shows dialogs above `children`. Unlike Paper's host, it hides `children` from screen readers meanwhile. */
export function DialogHost({ children }: ChildrenProps): ReactNode {
    const [dialogCount, setDialogCount] = useState(0)

    return (
        <DialogCountContext value={setDialogCount}>
            <Portal.Host>
                <View
                    aria-hidden={dialogCount > 0}
                    collapsable={false}
                    style={styles.fill}
                >
                    {children}
                </View>
            </Portal.Host>
        </DialogCountContext>
    )
}

/** Renders a dialog in the nearest `DialogHost`, and closes the keyboard that would cover it. */
export function DialogPortal({ children }: ChildrenProps): ReactNode {
    const setDialogCount = use(DialogCountContext)

    useEffect(() => {
        Keyboard.dismiss()
        setDialogCount?.((count) => count + 1)
        return () => {
            setDialogCount?.((count) => count - 1)
        }
    }, [setDialogCount])

    return <Portal>{children}</Portal>
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
})
