import type { ReactNode } from 'react'
import { Portal } from 'react-native-paper'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { SheetFrame, type SheetContentProps } from './SheetFrame'

/** The frame of a route in the `(sheet)` group. */
export function RouteSheet(props: SheetContentProps): ReactNode {
    const closeScreen = useCloseScreen()

    // iOS presents the route above the root portal host, so its dialogs need their own.
    return (
        <Portal.Host>
            <SheetFrame {...props} onDismiss={closeScreen} />
        </Portal.Host>
    )
}
