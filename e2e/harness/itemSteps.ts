import { expect } from '@playwright/test'
import type { Item } from '@tapcrib/domain'
import type { TestMember } from './accounts'
import type { Phone } from './Phone'

export async function pressMenuItem(
    phone: Phone,
    label: string,
): Promise<void> {
    await phone.pressButton('More actions')
    await phone.getByRole('menuitem', label).click()
}

export async function selectOption(phone: Phone, label: string): Promise<void> {
    await phone.getByRole('radio', new RegExp(`^${label}`)).click()
}

export async function tapItems(phone: Phone, items: Item[]): Promise<void> {
    for (const { tagUid } of items) {
        await phone.tapTag(tagUid)
    }
}

/** Returns the tagged items that match `queryString`. */
export async function fetchTaggedItems(
    member: TestMember,
    queryString: string,
): Promise<Item[]> {
    const { rows } = await member.api.sendRequest(
        'GET',
        `/items?${queryString}`,
    )
    return rows.filter(({ tagUid }) => tagUid !== null)
}

/** Starts and ends on Item detail. */
export async function assignOpenItem(phone: Phone, holderName: string) {
    await phone.pressButton('Assign')
    await selectOption(phone, holderName)
    await phone.pressButton(`Assign to ${holderName}`)
    await expect(phone.getByRole('button', 'Return')).toBeVisible()
}

export async function confirmReturn(phone: Phone) {
    await expect(phone.getByText('Return?')).toBeVisible()
    await phone.pressButton('Return')
    await expect(phone.getByText('Return?')).toBeHidden()
}
