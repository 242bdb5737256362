import { expect } from '@playwright/test'
import type { Phone } from './Phone'

export async function waitUntilSynced(phone: Phone) {
    await phone.openRoute('/sync')
    await expect(phone.getByText('Everything is synced')).toBeVisible()
    await phone.pressButton('Back')
}

/** Waits for the offline badge, so it needs a screen that has one. */
export async function disconnectAfterSync(phone: Phone) {
    await waitUntilSynced(phone)
    await phone.setOnline(false)
    await expect(phone.getByRole('button', 'Offline')).toBeVisible()
}

export async function pressStorageSwitch(phone: Phone) {
    await phone.openRoute('/settings')
    await phone.getByRole('switch', /^Offline storage/).click()
}

export async function disableOfflineStorage(phone: Phone) {
    await pressStorageSwitch(phone)
    await phone.pressButton('Turn off')
    await phone.pressButton('Back')
}
