import type { NfcAvailability } from '@tapcrib/mobile/services/nfc'
import type { ReactNode } from 'react'
import { useSettings } from '../device/useDeviceState'
import type { PreviewPhone } from '../previewPhone'
import { ChoiceRow } from './ChoiceRow'
import { Icon } from './Icon'
import { Section } from './Section'
import { SwitchRow } from './SwitchRow'

const NFC_OPTIONS: { label: string; value: NfcAvailability }[] = [
    { label: 'On', value: 'ready' },
    { label: 'Off', value: 'disabled' },
    { label: 'None', value: 'unsupported' },
]

const READER_OPTIONS = [
    { label: 'Android', value: false },
    { label: 'iOS', value: true },
]

const LANGUAGE_OPTIONS = [
    { label: 'English', value: 'en' },
    { label: 'Deutsch', value: 'de' },
]

const PERMISSIONS = [
    { key: 'cameraPermission', label: 'Allow camera' },
    { key: 'libraryPermission', label: 'Allow photo library' },
    { key: 'notificationPermission', label: 'Allow notifications' },
] as const

interface DeviceSectionProps {
    readonly phone: PreviewPhone
}

export function DeviceSection({ phone }: DeviceSectionProps): ReactNode {
    const { controls, restartApp } = phone
    const settings = useSettings(controls)

    return (
        <Section icon="cellphone-cog" title="Phone">
            <SwitchRow
                label="Network"
                isOn={settings.isOnline}
                onChange={(isOnline) => {
                    controls.updateSettings({ isOnline })
                }}
            />
            <ChoiceRow
                label="NFC"
                options={NFC_OPTIONS}
                value={settings.nfcAvailability}
                onChange={(nfcAvailability) => {
                    controls.updateSettings({ nfcAvailability })
                }}
            />
            <ChoiceRow
                label="Reader"
                options={READER_OPTIONS}
                value={settings.hasSystemSheet}
                onChange={(hasSystemSheet) => {
                    controls.updateSettings({ hasSystemSheet })
                    void restartApp()
                }}
            />
            <ChoiceRow
                label="Language"
                options={LANGUAGE_OPTIONS}
                value={settings.languageCodes[0] ?? 'en'}
                onChange={(languageCode) => {
                    controls.setForeground(false)
                    controls.updateSettings({ languageCodes: [languageCode] })
                    controls.setForeground(true)
                }}
            />
            {PERMISSIONS.map(({ key, label }) => (
                <SwitchRow
                    key={key}
                    label={label}
                    isOn={settings[key] !== 'denied'}
                    onChange={(isOn) => {
                        controls.updateSettings({
                            [key]: isOn ? 'granted' : 'denied',
                        })
                    }}
                />
            ))}
            <button onClick={() => void restartApp()}>
                <Icon name="restart" />
                Restart the app
            </button>
        </Section>
    )
}
