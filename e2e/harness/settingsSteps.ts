import type { Phone } from './Phone'

export async function openSettingsRow(phone: Phone, name: string | RegExp) {
    await phone.pressButton('Menu')
    await phone.pressButton('Settings')
    await phone.pressButton(name)
}
