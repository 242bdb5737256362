import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons'
import type { Controls } from '@tapcrib/dev/stand-ins'
import { useEffect, type ReactNode } from 'react'
import { useRecords, useSettings } from './useDeviceState'
import './NfcSystemSheet.css'

/** iOS ends a reader session after this time. */
const SESSION_TIMEOUT_MS = 60_000

interface NfcSystemSheetProps {
    readonly controls: Controls
}

/** Stands in for the sheet that iOS shows during a reader session. */
export function NfcSystemSheet({ controls }: NfcSystemSheetProps): ReactNode {
    const { hasSystemSheet } = useSettings(controls)
    const { nfcSession } = useRecords(controls)
    const isVisible = hasSystemSheet && nfcSession !== null

    useEffect(() => {
        if (!isVisible) {
            return
        }
        const timer = setTimeout(
            () => controls.endNfcSession('timeout'),
            SESSION_TIMEOUT_MS,
        )
        return () => {
            clearTimeout(timer)
        }
    }, [controls, isVisible])

    if (!isVisible) {
        return null
    }
    return (
        <div className="nfc-backdrop">
            <div className="nfc-sheet" role="dialog" aria-label="Ready to Scan">
                <h2>Ready to Scan</h2>
                <div className="nfc-symbol" aria-hidden>
                    <MaterialDesignIcons
                        name="cellphone"
                        size={64}
                        color="#0a7aff"
                    />
                </div>
                <p>{nfcSession.prompt}</p>
                <button onClick={() => controls.endNfcSession('cancelled')}>
                    Cancel
                </button>
            </div>
        </div>
    )
}
