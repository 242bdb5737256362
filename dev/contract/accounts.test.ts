import { expect, it } from 'vitest'
import { createClient, signInUser } from '../api-client'
import { createEmail } from '../test/organisationFixture'
import { getFailure, listRows } from '../test/requests'
import { describeContract } from './test/describeContract'

/** Returns the code that was sent and a function that submits a code for the same address. */
async function requestCode(server, email = createEmail()) {
    const { sendRequest } = createClient(server)
    await sendRequest('POST', '/auth/request', { email })
    return {
        code: server.getLatestSignInCode(email),
        verifyCode: (code) =>
            sendRequest('POST', '/auth/verify', { email, code }),
    }
}

describeContract('accounts', () => {
    it('returns the member for a known address', async ({ server, owner }) => {
        const { code, verifyCode } = await requestCode(server, owner.email)

        expect((await verifyCode(code)).member.id).toBe(owner.id)
    })

    it('accepts a code only once', async ({ server }) => {
        const { code, verifyCode } = await requestCode(server)
        await verifyCode(code)

        expect(await getFailure(verifyCode(code))).toMatchObject({
            status: 401,
        })
    })

    it('refuses a code after ten minutes', async ({ server, setTime }) => {
        const { code, verifyCode } = await requestCode(server)
        setTime('2027-01-08T09:10:01.000Z')

        expect(await getFailure(verifyCode(code))).toMatchObject({
            status: 401,
        })
    })

    it('refuses a code after five wrong attempts', async ({ server }) => {
        const { code, verifyCode } = await requestCode(server)
        const wrongCodes = Array(5).fill(
            code === '000000' ? '111111' : '000000',
        )
        await Promise.allSettled(wrongCodes.map(verifyCode))

        expect(await getFailure(verifyCode(code))).toMatchObject({
            status: 401,
        })
    })

    it('returns no membership for a new user', async ({ server }) => {
        const user = await signInUser(server, createEmail())

        expect(await user.sendRequest('GET', '/me')).toMatchObject({
            member: null,
            organisation: null,
        })
    })

    it("logs the deletion of a removed member's account", async ({
        owner,
        inviteMember,
    }) => {
        const worker = await inviteMember('site')
        await owner.sendRequest('DELETE', `/members/${worker.id}`)

        await worker.sendRequest('DELETE', '/me')

        expect(await listRows(owner, '/events?type=member_left')).toMatchObject(
            [{ holderId: worker.id }],
        )
    })

    it('revokes the session on sign-out', async ({ owner }) => {
        await owner.sendRequest('POST', '/auth/sign-out')

        expect(await getFailure(owner.sendRequest('GET', '/me'))).toMatchObject(
            { status: 401, code: 'unauthorized' },
        )
    })

    it('changes the display name', async ({ owner }) => {
        const { member } = await owner.sendRequest('PATCH', '/me', {
            displayName: ' Helen O. ',
        })

        expect(member.displayName).toBe('Helen O.')
    })

    it('keeps only the display name of a deleted account', async ({
        owner,
        inviteMember,
    }) => {
        const worker = await inviteMember('site')

        await worker.sendRequest('DELETE', '/me')

        expect((await listRows(owner, '/members'))[1]).toMatchObject({
            displayName: worker.displayName,
            email: null,
            userId: null,
            active: false,
        })
    })

    it('refuses to delete the account of the last owner', async ({ owner }) => {
        expect(
            await getFailure(owner.sendRequest('DELETE', '/me')),
        ).toMatchObject({ status: 409, reason: 'last_owner' })
    })
})
