import { randomUUID } from 'node:crypto'
import { afterAll, beforeAll, beforeEach, describe } from 'vitest'
import { addMember, signInUser } from '../../api-client'
import { startInProcessServer } from '../../in-process-server'
import { createMemoryServer } from '../../memory-server'
import { createTemporaryStorage } from '../../test/storage'

export const NOW = '2027-01-08T09:00:00.000Z'
export const TODAY = '2027-01-08'

export async function startRealServer(getNow) {
    const storage = await createTemporaryStorage()
    const server = await startInProcessServer(storage, getNow)
    return { ...server, close: () => server.close().then(storage.remove) }
}

const SERVER_FACTORIES = [
    ['in-memory', (getNow) => createMemoryServer({ getNow })],
    ['real', startRealServer],
]

/** Runs `defineTests` against both servers. Each test's context has a new organisation and its helpers. */
export function describeContract(name, defineTests) {
    describe.each(SERVER_FACTORIES)(
        `${name} on the %s server`,
        (_kind, startServer) => {
            let server
            let now

            function setTime(timestamp) {
                now = new Date(timestamp)
            }

            beforeAll(async () => {
                server = await startServer(() => now)
            })

            afterAll(() => server.close?.())

            beforeEach(async (context) => {
                setTime(NOW)
                Object.assign(
                    context,
                    { server, setTime },
                    await createOrganisationFixture(server),
                )
            })

            defineTests()
        },
    )
}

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

export async function listRows(client, path) {
    return (await client.sendRequest('GET', path)).rows
}

/** Returns the status and body fields of a failed request, or undefined if it succeeds. */
export function getFailure(request) {
    return request.then(
        () => undefined,
        ({ status, body }) => ({ status, ...body }),
    )
}
