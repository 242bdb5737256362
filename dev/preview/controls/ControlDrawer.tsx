import { useState, type ReactNode } from 'react'
import type { PreviewPhone } from '../previewPhone'
import { ControlPanel } from './ControlPanel'
import { Icon } from './Icon'
import './layout.css'

interface ControlDrawerProps {
    readonly phone: PreviewPhone
}

/** The handle lies in the status bar's inset, where the app draws no control. */
export function ControlDrawer({ phone }: ControlDrawerProps): ReactNode {
    const [isOpen, setIsOpen] = useState(false)

    function closeDrawer(): void {
        setIsOpen(false)
    }

    return (
        <>
            {isOpen && (
                <>
                    <div className="drawer-backdrop" onClick={closeDrawer} />
                    <aside className="drawer" aria-label="Preview controls">
                        <ControlPanel phone={phone} onAppInput={closeDrawer} />
                    </aside>
                </>
            )}
            <button
                className="drawer-handle"
                aria-label="Preview controls"
                aria-expanded={isOpen}
                onClick={() => {
                    setIsOpen(!isOpen)
                }}
            >
                <span>
                    Preview
                    <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
                </span>
            </button>
        </>
    )
}
