import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'
import { createClient, createEmail, getLatestCode, signInUser } from '../client'
import { createInvite, createOwner } from '../fixtures'
import { startTcpProxy } from '../tcpProxy'
import { createDeployment, startSingleServer } from './deployment'

/** Returns the URL, with a new password, of a proxy for `url` that resets every connection. */
async function createFailingUrl(url) {
    const proxy = await startTcpProxy(url)
    proxy.setMode('reset')
    return Object.assign(new URL(proxy.url), {
        username: 'tapcrib',
        password: randomUUID(),
    })
}

async function readCompleteOutput(server) {
    await server.stopProcess('SIGTERM')
    return server.getOutput()
}

it('writes one JSON object per line', async () => {
    const server = await startSingleServer()
    await createClient(server).get('/health')

    const lines = (await readCompleteOutput(server)).trim().split('\n')

    expect(lines.map((line) => JSON.parse(line))).toContainEqual(
        expect.objectContaining({
            reqId: expect.any(String),
            req: expect.objectContaining({ url: '/health' }),
            res: { statusCode: 200 },
        }),
    )
})

it('logs no token, code or email address, even for a failed query', async () => {
    const server = await startSingleServer({ LOG_LEVEL: 'trace' })
    const owner = await createOwner(server)
    const invite = await createInvite(owner)
    const user = await signInUser(server)
    await server.runSql(
        'alter table members add constraint reject_rows check (false) not valid',
    )
    await user.post('/invites/redeem', { code: invite.code })

    const output = await readCompleteOutput(server)

    expect(output).toContain('reject_rows')
    for (const secret of [user.token, user.email, invite.code]) {
        expect(output).not.toContain(secret)
    }
    // The same digits can occur inside a longer number.
    expect(output.split(/[^\d.]/)).not.toContain(
        getLatestCode(server, user.email),
    )
})

it('logs a mail failure without the password of SMTP_URL', async () => {
    const deployment = await createDeployment()
    const { href, password } = await createFailingUrl(deployment.smtpUrl)
    const server = await deployment.startServer({ SMTP_URL: href })
    await createClient(server).post('/auth/request', { email: createEmail() })

    const output = await readCompleteOutput(server)

    expect(output).toContain('The mail server did not accept the message')
    expect(output).not.toContain(password)
})

it('reports a failed start without the password of DATABASE_URL', async () => {
    const deployment = await createDeployment()
    const { href, password } = await createFailingUrl(deployment.database.url)
    const serverProcess = deployment.spawnServer({ DATABASE_URL: href })

    await serverProcess.pendingExitCode

    expect(serverProcess.getOutput()).toContain(
        'The connection to PostgreSQL failed',
    )
    expect(serverProcess.getOutput()).not.toContain(password)
})
