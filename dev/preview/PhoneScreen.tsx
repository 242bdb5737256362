import { App } from '@tapcrib/mobile/App'
import { useEffect, type ReactNode } from 'react'
import { ControlDrawer } from './controls/ControlDrawer'
import { NfcSystemSheet } from './device/NfcSystemSheet'
import { publishPhone, type PreviewPhone } from './previewPhone'

interface PhoneScreenProps {
    readonly phone: PreviewPhone
    readonly hasControls: boolean
}

export function PhoneScreen({
    phone,
    hasControls,
}: PhoneScreenProps): ReactNode {
    useEffect(() => {
        publishPhone(phone)
    }, [phone])

    return (
        <>
            <App services={phone.services} />
            <NfcSystemSheet controls={phone.controls} />
            {hasControls && <ControlDrawer phone={phone} />}
        </>
    )
}
