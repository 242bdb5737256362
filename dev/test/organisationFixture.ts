import { randomUUID } from 'node:crypto'
import { addMember, signInUser } from '../api-client'

export const NOW = '2027-01-08T09:00:00.000Z'
export const TODAY = '2027-01-08'

export async function createOrganisationFixture(server) {
    const client = await signInUser(server, createEmail())
    const { member } = await client.sendRequest('POST', '/orgs', {
        name: 'Northside Builders',
        siteName: 'Main yard',
        displayName: 'Helen Okafor',
        timeZone: 'Europe/Berlin',
    })
    const owner = { ...client, ...member }
    const { homeSiteId } = owner
    return {
        owner,
        addSite: (name = 'Mill Lane') =>
            owner.sendRequest('POST', '/sites', { name }),
        inviteMember: (role, overrides = {}) =>
            addMember(server, owner, {
                role,
                homeSiteId,
                email: createEmail(),
                displayName: 'Marco Silva',
                ...overrides,
            }),
        async addItem(overrides = {}) {
            const payload = {
                name: 'Drill A',
                siteId: homeSiteId,
                ...overrides,
            }
            return (await owner.sendRequest('POST', '/items', payload)).item
        },
        assignItem: (item, holder, headers) =>
            owner.sendRequest(
                'POST',
                `/items/${item.id}/assign`,
                { holderId: holder.id, dueAt: TODAY },
                headers,
            ),
    }
}

export function createEmail() {
    return `${randomUUID()}@example.com`
}

export function buildAction(type, item, payload = {}, at = NOW) {
    return {
        id: randomUUID(),
        type,
        itemId: item.id,
        at,
        deviceId: 'phone',
        payload,
    }
}
