import { addCalendarDays, formatIsoDate } from '@tapcrib/domain'
import { expect, it } from 'vitest'
import journal from '../../db/migrations/meta/_journal.json'
import {
    createClient,
    createEmail,
    getWrongCode,
    readRows,
    readSortedStatuses,
    requestCode,
} from '../client'
import { raceRequests, runWhileLocked, waitUntilBlocked } from '../concurrency'
import { buildCreateAction, createItem, createOwner } from '../fixtures'
import { createDeployment } from './deployment'

async function startTwoServers(deployment) {
    const { startServer } = deployment ?? (await createDeployment())
    return Promise.all([startServer(), startServer()])
}

/** Sends `count` concurrent requests, alternating between `servers`. */
function sendAlternately(servers, count, sendRequest) {
    return readSortedStatuses(
        Array.from({ length: count }, (_, index) =>
            sendRequest(createClient(servers[index % 2])),
        ),
    )
}

function raceOnServers(servers, { token }, url, body) {
    return raceRequests(
        servers[0],
        ...servers.map(
            (server) => () => createClient(server, token).post(url, body),
        ),
    )
}

it('migrates an empty database once when both processes start together', async () => {
    const deployment = await createDeployment()
    let pendingServers

    // The uncommitted schema blocks the first statement of a migration.
    await runWhileLocked(
        deployment,
        async () => {
            pendingServers = startTwoServers(deployment)
            await waitUntilBlocked(deployment, 2)
        },
        'create schema drizzle',
    )

    expect(
        await sendAlternately(await pendingServers, 2, (client) =>
            client.get('/health'),
        ),
    ).toEqual([200, 200])
    expect(
        await deployment.runSql('select from drizzle.__drizzle_migrations'),
    ).toHaveLength(journal.entries.length)
})

it('applies a batch once when both processes receive it', async () => {
    const servers = await startTwoServers()
    const owner = await createOwner(servers[0])

    const [first, second] = await raceOnServers(servers, owner, '/sync', {
        actions: [buildCreateAction(owner)],
    })

    expect(second.body).toEqual(first.body)
    expect(await readRows(owner, '/events', { type: 'created' })).toHaveLength(
        1,
    )
})

it('assigns an item once when both processes try', async () => {
    const servers = await startTwoServers()
    const owner = await createOwner(servers[0])
    const item = await createItem(owner)

    const responses = await raceOnServers(
        servers,
        owner,
        `/items/${item.id}/assign`,
        {
            holderId: owner.member.id,
            dueAt: addCalendarDays(formatIsoDate(new Date()), 7),
        },
    )

    expect(await readSortedStatuses(responses)).toEqual([200, 409])
})

it('shares the limit of five codes per email address', async () => {
    const servers = await startTwoServers()
    const email = createEmail()

    const statuses = await sendAlternately(servers, 6, (client) =>
        client.post('/auth/request', { email }),
    )

    expect(statuses).toEqual([204, 204, 204, 204, 204, 429])
})

it('shares the limit of five attempts per code', async () => {
    const servers = await startTwoServers()
    const email = createEmail()
    const code = await requestCode(servers[0], email)
    const wrongCode = getWrongCode(code)
    await sendAlternately(servers, 5, (client) =>
        client.post('/auth/verify', { email, code: wrongCode }),
    )

    const response = await createClient(servers[1]).post('/auth/verify', {
        email,
        code,
    })

    expect(response.status).toBe(401)
})

it('shares the limit of 300 sign-in requests per IP address', async () => {
    const servers = await startTwoServers()
    const body = { email: createEmail(), code: '000000' }
    const headers = { 'x-forwarded-for': '192.0.2.1' }
    const statuses = []

    while (statuses.length < 302) {
        statuses.push(
            ...(await sendAlternately(servers, 2, (client) =>
                client.post('/auth/verify', body, headers),
            )),
        )
    }

    expect(statuses).toEqual([...Array(300).fill(401), 429, 429])
})
