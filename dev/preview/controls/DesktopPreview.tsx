import { useSyncExternalStore, type ReactNode } from 'react'
import { onPhoneStart } from '../previewPhone'
import { ControlPanel } from './ControlPanel'
import './layout.css'

/** The app runs in a frame, so that its window dimensions and portals are a phone's. */
export function DesktopPreview(): ReactNode {
    const phone = useSyncExternalStore(onPhoneStart, () => window.previewPhone)

    return (
        <main className="desktop">
            <div className="phone-frame">
                <iframe title="Tapcrib" src={location.href} />
            </div>
            <aside aria-label="Preview controls">
                <header>
                    <h1>Tapcrib preview</h1>
                    <p>
                        The real app on a simulated phone. Pick a role to see
                        the demo company, or sign up with any email.
                    </p>
                </header>
                {phone && <ControlPanel phone={phone} />}
            </aside>
        </main>
    )
}
