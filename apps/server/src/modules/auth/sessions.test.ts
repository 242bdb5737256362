import { expect, it } from 'vitest'
import { createClient, readBody, signInUser } from '../../test/client'
import { createOwner } from '../../test/fixtures'
import { createTestServer } from '../../test/testServer'

const server = await createTestServer()

it('does not store the token in plain text', async () => {
    const { token } = await signInUser(server)

    expect(
        JSON.stringify(await server.runSql('select * from sessions')),
    ).not.toContain(token)
})

it('rejects an unknown token', async () => {
    expect((await createClient(server, 'unknown').get('/me')).status).toBe(401)
})

it('expires after 90 days without use', async () => {
    const user = await signInUser(server)

    server.advanceTime({ days: 90 })

    expect((await user.get('/me')).status).toBe(401)
})

it('is renewed by use', async () => {
    const owner = await createOwner(server)
    server.advanceTime({ days: 89 })
    await readBody(owner.get('/items'))

    server.advanceTime({ days: 89 })

    expect((await owner.get('/me')).status).toBe(200)
})

it('revokes only the session that signs out', async () => {
    const owner = await createOwner(server)
    const secondSession = await signInUser(server, owner.email)

    await owner.post('/auth/sign-out')

    expect((await owner.get('/me')).status).toBe(401)
    expect((await secondSession.get('/me')).status).toBe(200)
})
