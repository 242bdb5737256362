import { readdir } from 'node:fs/promises'
import { describe, expect, it } from 'vitest'
import {
    createClient,
    createEmail,
    getLatestCode,
    getWrongCode,
    signInUser,
} from '../../test/client'
import { addMember, createOwner } from '../../test/fixtures'
import { createTestServer } from '../../test/testServer'
import { uploadPhoto } from '../media/test/photos'

const server = await createTestServer()

async function submitForm(fields, language = 'en') {
    const { body } = await createClient(server).post(
        `/delete-account?lang=${language}`,
        String(new URLSearchParams(fields)),
        { 'content-type': 'application/x-www-form-urlencoded' },
    )
    return String(body)
}

/** Returns the fields of the second form. */
async function requestDeletion({ email }) {
    await submitForm({ email })
    return { email, code: getLatestCode(server, email) }
}

function replaceCode({ email, code }) {
    return { email, code: getWrongCode(code) }
}

async function hasSession(client) {
    return (await client.get('/me')).status === 200
}

it.each(['site', 'owner'])(
    'erases the email address of a member with role %s',
    async (role) => {
        const member = await addMember(server, await createOwner(server), role)

        const page = await submitForm(await requestDeletion(member))

        expect(page).toContain('Account deleted')
        expect(await server.dumpTables()).not.toContain(member.email)
    },
)

it('ends the sessions of a user without a membership', async () => {
    const user = await signInUser(server)

    await submitForm(await requestDeletion(user))

    expect(await hasSession(user)).toBe(false)
})

it('asks for the code in the same way for known and unknown addresses', async () => {
    const email = createEmail()
    const unknownPage = await submitForm({ email })

    await signInUser(server, email)

    expect(await submitForm({ email })).toBe(unknownPage)
})

it('reports an unknown address after its code is entered', async () => {
    const fields = await requestDeletion({ email: createEmail() })

    expect(await submitForm(fields)).toContain('No account found')
})

it('says in the mail, in the language of the page, that the code deletes the account', async () => {
    const email = createEmail()

    await submitForm({ email }, 'de')

    expect(server.findLatestMail(email).subject).toContain(
        'Löschen deines Tapcrib-Kontos',
    )
})

it('keeps the account if the code is wrong', async () => {
    const user = await signInUser(server)

    const page = await submitForm(replaceCode(await requestDeletion(user)))

    expect(page).toContain('Code not valid')
    expect(await hasSession(user)).toBe(true)
})

it('invalidates the code after five wrong attempts', async () => {
    const fields = await requestDeletion(await signInUser(server))
    await Promise.all(
        Array.from({ length: 5 }, () => submitForm(replaceCode(fields))),
    )

    expect(await submitForm(fields)).toContain('Code not valid')
})

it('shows a malformed address again as text', async () => {
    const page = await submitForm({ email: '"><b>' })

    expect(page).toContain('Enter a valid email address')
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;"')
})

it('limits the codes for one address', async () => {
    const email = createEmail()
    await Promise.all(Array.from({ length: 5 }, () => submitForm({ email })))

    expect(await submitForm({ email })).toContain('Too many attempts')
})

it('reports a failure of the mail server', async () => {
    server.mailer.sendMail.mockRejectedValue(new Error('ECONNREFUSED'))

    expect(await submitForm({ email: createEmail() })).toContain(
        'Try again in a moment',
    )
})

it('keeps an organisation that has another owner', async () => {
    const owner = await createOwner(server)
    const fields = await requestDeletion(
        await addMember(server, owner, 'owner'),
    )

    await submitForm({ ...fields, organisationName: owner.organisation.name })

    expect((await owner.get('/sites')).status).toBe(200)
})

describe('the last owner', () => {
    it('is asked for the name of the organisation', async () => {
        const owner = await createOwner(server)

        const page = await submitForm(await requestDeletion(owner))

        expect(page).toContain('You are the only owner of “Brandt Bau”')
        expect(await hasSession(owner)).toBe(true)
    })

    it('keeps the organisation if the name does not match', async () => {
        const owner = await createOwner(server)
        const fields = await requestDeletion(owner)

        const page = await submitForm({ ...fields, organisationName: 'Brandt' })

        expect(page).toContain('The name does not match')
        expect((await owner.get('/sites')).status).toBe(200)
    })

    it('deletes the account and the organisation with the same code', async () => {
        const owner = await createOwner(server)
        const fields = await requestDeletion(owner)
        await submitForm(fields)

        await submitForm({ ...fields, organisationName: 'brandt bau' })

        const tables = await server.dumpTables()
        expect(tables).not.toContain(owner.email)
        expect(tables).not.toContain(owner.organisation.id)
    })

    it("deletes the organisation's photo files", async () => {
        const owner = await createOwner(server)
        await uploadPhoto(owner)
        const fields = await requestDeletion(owner)

        await submitForm({ ...fields, organisationName: 'Brandt Bau' })

        expect(await readdir(server.mediaDirectory)).not.toContain(
            owner.organisation.id,
        )
    })
})
