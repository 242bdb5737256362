import type { ReactNode } from 'react'
import type { PreviewPhone } from '../previewPhone'
import { AccountSection } from './AccountSection'
import { DeviceSection } from './DeviceSection'
import { OutputSection } from './OutputSection'
import { TagSection } from './TagSection'
import './ControlPanel.css'

interface ControlPanelProps {
    readonly phone: PreviewPhone
    /** Called after the app has received a tag, notification or shortcut. */
    readonly onAppInput?: () => void
}

export function ControlPanel({
    phone,
    onAppInput,
}: ControlPanelProps): ReactNode {
    return (
        <div className="panel">
            <div className="panel-column">
                <AccountSection phone={phone} />
                <TagSection phone={phone} onTap={onAppInput} />
            </div>
            <div className="panel-column">
                <DeviceSection phone={phone} />
                <OutputSection controls={phone.controls} onOpen={onAppInput} />
            </div>
        </div>
    )
}
