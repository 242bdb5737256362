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
