import { randomBytes, randomUUID } from 'node:crypto'
import { readBody, signInUser } from './client'
import { NOW, TOMORROW } from './testServer'

export const ORGANISATION_INPUT = {
    name: 'Brandt Bau',
    siteName: 'Yard',
    displayName: 'Olivia Brandt',
    timeZone: 'Europe/Berlin',
}

/** Returns the client of a new organisation's owner. `siteId` is the organisation's first site. */
export async function createOwner(server) {
    const user = await signInUser(server)
    const { member, organisation } = await readBody(
        user.post('/orgs', ORGANISATION_INPUT),
    )
    return { ...user, member, organisation, siteId: member.homeSiteId }
}

export function createInvite(
    client,
    role = 'site',
    homeSiteId = client.siteId,
) {
    return readBody(client.post('/invites', { role, homeSiteId }))
}

/** Returns the client of a new member, whose home site is the owner's unless `homeSiteId` is given. */
export async function addMember(
    server,
    owner,
    role,
    { homeSiteId = owner.siteId, displayName = 'Sam Weber' } = {},
) {
    const { code } = await createInvite(owner, role, homeSiteId)
    const user = await signInUser(server)
    const { member, organisation } = await readBody(
        user.post('/invites/redeem', { code, displayName }),
    )
    return { ...user, member, organisation, siteId: homeSiteId }
}

/** Returns the id of the new site. */
export async function createSite(client, name = randomUUID()) {
    return (await readBody(client.post('/sites', { name }))).id
}

export function createTagUid() {
    return `04${randomBytes(6).toString('hex').toUpperCase()}`
}

export async function createItem(client, fields = {}) {
    return (
        await readBody(
            client.post('/items', {
                name: 'Drill A',
                siteId: client.siteId,
                ...fields,
            }),
        )
    ).item
}

/** Posts to the item's direct route `path`, and returns the resulting `ItemDetail`. */
export function changeItem(client, item, path, payload = {}) {
    return readBody(client.post(`/items/${item.id}/${path}`, payload))
}

export function buildAssignment(holder) {
    return { holderId: holder.member.id, dueAt: TOMORROW }
}

export async function createAssignedItem(client, holder, fields = {}) {
    const item = await createItem(client, fields)
    return (await changeItem(client, item, 'assign', buildAssignment(holder)))
        .item
}

export function readItemDetail(client, item) {
    return readBody(client.get(`/items/${item.id}`))
}

export function buildAction(type, itemId, payload = {}, fields = {}) {
    return {
        id: randomUUID(),
        type,
        itemId,
        at: NOW,
        deviceId: 'phone-1',
        payload,
        ...fields,
    }
}

export function buildCreateAction(client, payload = {}) {
    return buildAction('create_item', randomUUID(), {
        name: 'Drill A',
        category: '',
        siteId: client.siteId,
        ...payload,
    })
}

/** Returns the results of `POST /sync`. */
export async function pushActions(client, actions) {
    return (await readBody(client.post('/sync', { actions }))).results
}

/** Stores a conflict by returning an available item, and returns the refused action. */
export async function createConflict(client) {
    const item = await createItem(client)
    const action = buildAction('return_item', item.id, { condition: 'ok' })
    await pushActions(client, [action])
    return action
}

export const FAULT_REPORT = { type: 'fault', description: 'The chuck slips' }
