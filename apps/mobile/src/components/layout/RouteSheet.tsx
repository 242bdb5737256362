import type { ReactNode } from 'react'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { DialogHost } from '../feedback/DialogHost'
import { SheetFrame, type SheetContentProps } from './SheetFrame'

/** The frame of a route in the `(sheet)` group. */
export function RouteSheet(props: SheetContentProps): ReactNode {
    const closeScreen = useCloseScreen()

    // iOS presents the route above the root `DialogHost`, so its dialogs need their own.
    return (
        <DialogHost>
            <SheetFrame {...props} onDismiss={closeScreen} />
        </DialogHost>
    )
}
