import { describe, expect, it } from 'vitest'
import { readBody, readRows, requestCode, signInUser } from '../../test/client'
import { addMember, createOwner } from '../../test/fixtures'
import { createTestServer } from '../../test/testServer'

const server = await createTestServer()

describe('DELETE /me', () => {
    it('erases the email address from every table', async () => {
        const worker = await addMember(
            server,
            await createOwner(server),
            'site',
        )
        await requestCode(server, worker.email)

        await worker.delete('/me')

        const dump = await server.dumpTables()
        expect(dump).toContain(worker.member.id)
        expect(dump).not.toContain(worker.email)
    })

    it('revokes every session', async () => {
        const user = await signInUser(server)
        const secondSession = await signInUser(server, user.email)

        await user.delete('/me')

        expect((await secondSession.get('/me')).status).toBe(401)
    })

    it('keeps the display name for the audit log', async () => {
        const owner = await createOwner(server)
        const worker = await addMember(server, owner, 'site')

        await worker.delete('/me')

        expect(await readRows(owner, '/members')).toContainEqual({
            ...worker.member,
            userId: null,
            email: null,
            active: false,
        })
    })

    it('logs the deletion', async () => {
        const owner = await createOwner(server)
        const worker = await addMember(server, owner, 'site')

        await worker.delete('/me')

        expect(
            await readRows(owner, '/events', { type: 'member_left' }),
        ).toMatchObject([{ holderId: worker.member.id }])
    })

    it("erases the address from the phones of a removed member's organisation", async () => {
        const owner = await createOwner(server)
        const worker = await addMember(server, owner, 'site')
        await owner.delete(`/members/${worker.member.id}`)
        const { cursor } = await readBody(owner.get('/sync'))

        await worker.delete('/me')

        const { members } = await readBody(owner.get('/sync', { cursor }))
        expect(members).toMatchObject([
            owner.member,
            { id: worker.member.id, email: null },
        ])
    })

    it('refuses the last owner', async () => {
        const owner = await createOwner(server)

        expect(await owner.delete('/me')).toMatchObject({
            status: 409,
            body: { reason: 'last_owner' },
        })
    })

    it('transfers ownerId to another owner', async () => {
        const owner = await createOwner(server)
        const secondOwner = await addMember(server, owner, 'owner')

        await owner.delete('/me')

        expect((await secondOwner.get('/me')).body.organisation.ownerId).toBe(
            secondOwner.member.id,
        )
    })
})
