import type { StandIns } from '@tapcrib/dev/stand-ins'
import type { Unsubscribe } from '@tapcrib/mobile/services/system'

const START_EVENT = 'previewphonestart'

/** The interface of the simulated phone for the preview's controls and the end-to-end tests. */
export interface PreviewPhone extends StandIns {
    /** Differs for each start of the app. */
    startId: string
    /** Navigates within the running app. */
    openRoute: (href: string) => void
    setFontScale: (fontScale: number) => void
    /** Resolves when every write has reached IndexedDB. */
    flushStorage: () => Promise<void>
    restartApp: () => Promise<void>
}

declare global {
    interface Window {
        previewPhone?: PreviewPhone
    }
}

/** Exposes `phone` on the outer window. Outside a frame, `parent` is the window itself. */
export function publishPhone(phone: PreviewPhone): void {
    window.parent.previewPhone = phone
    window.parent.dispatchEvent(new Event(START_EVENT))
}

export function onPhoneStart(listener: () => void): Unsubscribe {
    window.addEventListener(START_EVENT, listener)
    return () => {
        window.removeEventListener(START_EVENT, listener)
    }
}
