import { useEffect, type ReactNode } from 'react'
import { Keyboard, Modal } from 'react-native'
import { SheetFrame, type SheetContentProps } from './SheetFrame'

interface ModalSheetProps extends SheetContentProps {
    readonly onDismiss: () => void
}

/** A sheet that belongs to the current screen, and is open while it is mounted. */
export function ModalSheet(props: ModalSheetProps): ReactNode {
    // The keyboard belongs to a field that the sheet covers.
    useEffect(() => {
        Keyboard.dismiss()
    }, [])

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            onRequestClose={props.onDismiss}
        >
            <SheetFrame {...props} />
        </Modal>
    )
}
