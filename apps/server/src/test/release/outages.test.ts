import { randomUUID } from 'node:crypto'
import { rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { describe, expect, it } from 'vitest'
import { createJpeg, postPhoto } from '../../modules/media/test/photos'
import {
    createClient,
    createEmail,
    readBody,
    readRows,
    readSortedStatuses,
    signInUser,
} from '../client'
import { createItem, createOwner } from '../fixtures'
import { startTcpProxy } from '../tcpProxy'
import {
    createDeployment,
    startSingleServer,
    UNAVAILABLE_RESPONSE,
} from './deployment'

/** Starts a server that reaches PostgreSQL and the mail server through proxies. */
async function startProxiedServer() {
    const deployment = await createDeployment()
    const databaseProxy = await startTcpProxy(deployment.database.url)
    const smtpProxy = await startTcpProxy(deployment.smtpUrl)
    const server = await deployment.startServer({
        DATABASE_URL: databaseProxy.url,
        SMTP_URL: smtpProxy.url,
    })
    return {
        server,
        databaseProxy,
        smtpProxy,
        owner: await createOwner(server),
    }
}

describe('while PostgreSQL is unreachable', () => {
    it('returns 503, and then recovers', async () => {
        const { databaseProxy, owner } = await startProxiedServer()
        const item = await createItem(owner)

        databaseProxy.setMode('reset')
        const responses = await Promise.all([
            owner.get('/health'),
            owner.get('/items'),
            owner.post(`/items/${item.id}/retire`, {}),
            owner.post('/auth/request', { email: owner.email }),
        ])
        databaseProxy.setMode('forward')

        expect(responses).toMatchObject(Array(4).fill(UNAVAILABLE_RESPONSE))
        expect(await readRows(owner, '/items')).toEqual([item])
    })

    it('exits at startup with a failure code for its supervisor', async () => {
        const deployment = await createDeployment()
        const proxy = await startTcpProxy(deployment.database.url)
        proxy.setMode('reset')

        const { pendingExitCode } = deployment.spawnServer({
            DATABASE_URL: proxy.url,
        })

        expect(await pendingExitCode).toBe(1)
    })
})

describe('while the mail server fails', () => {
    it('returns 503 for a sign-in, and then recovers', async () => {
        const { server, smtpProxy } = await startProxiedServer()
        const email = createEmail()

        smtpProxy.setMode('reset')
        const response = await createClient(server).post('/auth/request', {
            email,
        })
        smtpProxy.setMode('forward')

        expect(response).toMatchObject(UNAVAILABLE_RESPONSE)
        expect(await signInUser(server, email)).toMatchObject({
            token: expect.any(String),
        })
    })

    it('holds no database connection for a sign-in that hangs', async () => {
        const { server, smtpProxy, owner } = await startProxiedServer()
        // The pool has 10 connections.
        const requestCount = 11
        smtpProxy.setMode('hang')
        const pendingResponses = Array.from({ length: requestCount }, () =>
            createClient(server).post('/auth/request', {
                email: createEmail(),
            }),
        )
        await smtpProxy.waitForConnectionCount(requestCount)

        const response = await owner.post('/sites', { name: 'Depot' })
        smtpProxy.setMode('reset')

        expect(response.status).toBe(200)
        expect(await readSortedStatuses(pendingResponses)).toEqual(
            Array(requestCount).fill(503),
        )
    })
})

describe.each([
    ['the media directory', () => ''],
    ["the organisation's directory", (owner) => owner.organisation.id],
])('while %s is not writable', (_description, getSubdirectory) => {
    it('returns 503 for an upload, and then accepts its retry', async () => {
        const server = await startSingleServer()
        const owner = await createOwner(server)
        const [jpeg, key] = [await createJpeg(), randomUUID()]
        // Permissions do not restrict root, so a file replaces the directory.
        const path = join(server.mediaDirectory, getSubdirectory(owner))
        await rm(path, { recursive: true, force: true })
        await writeFile(path, '')

        const response = await postPhoto(owner, jpeg, key)
        await rm(path)
        await readBody(postPhoto(owner, jpeg, key))

        expect(response).toMatchObject(UNAVAILABLE_RESPONSE)
        expect((await owner.get(`/media/${key}`)).status).toBe(200)
    })
})
