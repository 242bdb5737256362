import type { Page } from '@playwright/test'
import type { Controls } from '@tapcrib/dev/stand-ins'
import type {} from '@tapcrib/preview/previewPhone'

const CONTROL_NAMES = [
    'endNfcSession',
    'getRecords',
    'getSettings',
    'openNotification',
    'openShortcut',
    'setForeground',
    'setNextDocument',
    'setNextPhotos',
    'tapTag',
    'updateSettings',
] as const

export type RemoteControls = {
    [Name in (typeof CONTROL_NAMES)[number]]: (
        ...parameters: Parameters<Controls[Name]>
    ) => Promise<ReturnType<Controls[Name]>>
}

/** Returns functions that call the stand-ins' controls inside `page`. */
export function createRemoteControls(page: Page): RemoteControls {
    const entries = CONTROL_NAMES.map((name) => [
        name,
        (...parameters: unknown[]) =>
            page.evaluate(
                (call) =>
                    Reflect.apply(
                        window.previewPhone.controls[call.name],
                        undefined,
                        call.parameters,
                    ),
                { name, parameters },
            ),
    ])
    return Object.fromEntries(entries)
}
