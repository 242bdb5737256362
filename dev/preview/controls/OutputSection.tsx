import type { Controls, DeviceRecords } from '@tapcrib/dev/stand-ins'
import type { ReactNode } from 'react'
import { useRecords } from '../device/useDeviceState'
import { Section } from './Section'

const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'short',
})

interface OutputSectionProps {
    readonly controls: Controls
    readonly onOpen?: () => void
}

export function OutputSection({
    controls,
    onOpen,
}: OutputSectionProps): ReactNode {
    const records = useRecords(controls)
    const outputs = listLatestOutputs(records)
    const { scheduledNotifications, shortcuts } = records

    return (
        <Section icon="export-variant" title="Outside the app">
            {outputs.length + scheduledNotifications.length === 0 && (
                <small>
                    Shared text, written tags and scheduled reminders appear
                    here.
                </small>
            )}
            {outputs.map(({ label, text }) => (
                <p key={label} className="inset">
                    <small>{label}</small>
                    {text}
                </p>
            ))}
            <div className="list reminders">
                {scheduledNotifications.map(({ title, body, date, href }) => (
                    <button
                        key={title + date.toISOString()}
                        onClick={() => {
                            controls.openNotification(href)
                            onOpen?.()
                        }}
                    >
                        <small>Reminder, {DATE_FORMAT.format(date)}</small>
                        {title}
                        <small>{body}</small>
                    </button>
                ))}
            </div>
            {shortcuts.length > 0 && (
                <div className="row">
                    Shortcuts
                    <div className="buttons">
                        {shortcuts.map(({ id, title, href }) => (
                            <button
                                key={id}
                                onClick={() => {
                                    controls.openShortcut(href)
                                    onOpen?.()
                                }}
                            >
                                {title}
                            </button>
                        ))}
                    </div>
                </div>
            )}
        </Section>
    )
}

function listLatestOutputs(
    records: DeviceRecords,
): { label: string; text?: string }[] {
    return [
        { label: 'Shared text', text: records.sharedTexts.at(-1) },
        {
            label: 'Shared file (downloaded)',
            text: records.sharedFiles.at(-1)?.fileName,
        },
        { label: 'Written to a tag', text: records.writtenTags.at(-1)?.url },
        {
            label: 'Opened system settings',
            text: records.openedSettings.at(-1),
        },
    ].filter(({ text }) => text !== undefined)
}
