import { beforeAll, describe, expect, it } from 'vitest'
import {
    createClient,
    createEmail,
    getWrongCode,
    readSortedStatuses,
    requestCode,
} from '../../test/client'
import { createOwner } from '../../test/fixtures'
import { createTestServer } from '../../test/testServer'

const server = await createTestServer()

function sendCodeRequest(body) {
    return createClient(server).post('/auth/request', body)
}

function verifyCode(email, code) {
    return createClient(server).post('/auth/verify', { email, code })
}

async function createPendingSignIn() {
    const email = createEmail()
    const code = await requestCode(server, email)
    return { email, code, wrongCode: getWrongCode(code) }
}

function repeatConcurrently(requestCount, sendRequest) {
    return readSortedStatuses(Array.from({ length: requestCount }, sendRequest))
}

describe('POST /auth/request', () => {
    it('returns the same status for a known and an unknown address', async () => {
        const { email } = await createOwner(server)

        expect((await sendCodeRequest({ email })).status).toBe(204)
        expect((await sendCodeRequest({ email: createEmail() })).status).toBe(
            204,
        )
    })

    it.each([
        [undefined, 'sign-in code'],
        ['de', 'Anmeldecode'],
    ])('writes the mail for language %s', async (language, text) => {
        await sendCodeRequest({ email: createEmail(), language })

        expect(server.mailer.sendMail.mock.lastCall[0].text).toContain(text)
    })

    it('does not store the code in plain text', async () => {
        const { email, code } = await createPendingSignIn()

        const [row] = await server.runSql(
            'select * from sign_in_codes where email = $1',
            [email],
        )

        expect(Object.values(row)).not.toContain(code)
    })

    it('sends five of ten concurrent requests for one address', async () => {
        const email = createEmail()

        await repeatConcurrently(10, () => sendCodeRequest({ email }))

        expect(server.mailer.sendMail).toHaveBeenCalledTimes(5)
    })

    it('reports in Retry-After when the oldest of five codes leaves the window', async () => {
        const { email } = await createPendingSignIn()
        server.advanceTime({ minutes: 10 })
        await repeatConcurrently(4, () => sendCodeRequest({ email }))

        expect(await sendCodeRequest({ email })).toMatchObject({
            status: 429,
            headers: { 'retry-after': '300' },
            body: { code: 'rate_limited' },
        })
    })

    it('sends at most 20 codes per address and day', async () => {
        const email = createEmail()

        for (let round = 0; round < 5; round++) {
            await repeatConcurrently(5, () => sendCodeRequest({ email }))
            server.advanceTime({ minutes: 15 })
        }

        expect(server.mailer.sendMail).toHaveBeenCalledTimes(20)
    })

    it('returns 503 while the mail server fails', async () => {
        server.mailer.sendMail.mockRejectedValue(new Error('ECONNREFUSED'))

        expect(await sendCodeRequest({ email: createEmail() })).toMatchObject({
            status: 503,
            body: { code: 'unavailable' },
        })
    })

    it('does not count a failed send against the limit', async () => {
        const email = createEmail()
        server.mailer.sendMail.mockRejectedValue(new Error('ECONNREFUSED'))
        await repeatConcurrently(5, () => sendCodeRequest({ email }))

        server.mailer.sendMail.mockReset()

        expect((await sendCodeRequest({ email })).status).toBe(204)
    })

    it('keeps the previous code when sending fails', async () => {
        const { email, code } = await createPendingSignIn()
        server.mailer.sendMail.mockRejectedValue(new Error('ECONNREFUSED'))

        await sendCodeRequest({ email })

        expect((await verifyCode(email, code)).status).toBe(200)
    })
})

describe('POST /auth/verify', () => {
    it('returns only a token for a new user', async () => {
        const { email, code } = await createPendingSignIn()

        expect((await verifyCode(email, code)).body).toEqual({
            token: expect.any(String),
        })
    })

    it('finds the member whatever the case and padding of the address', async () => {
        const { email, member } = await createOwner(server)
        const code = await requestCode(server, email)

        expect(
            (await verifyCode(` ${email.toUpperCase()} `, code)).body.member,
        ).toEqual(member)
    })

    it('returns 401 for a wrong code', async () => {
        const { email, wrongCode } = await createPendingSignIn()

        expect(await verifyCode(email, wrongCode)).toMatchObject({
            status: 401,
            body: { code: 'unauthorized' },
        })
    })

    it('rejects the code of another address', async () => {
        const { code } = await createPendingSignIn()

        expect((await verifyCode(createEmail(), code)).status).toBe(401)
    })

    it('accepts a code once', async () => {
        const { email, code } = await createPendingSignIn()

        expect(
            await repeatConcurrently(3, () => verifyCode(email, code)),
        ).toEqual([200, 401, 401])
    })

    it.each([
        [599, 200],
        [600, 401],
    ])(
        'for a code that is %i seconds old returns %i',
        async (seconds, status) => {
            const { email, code } = await createPendingSignIn()

            server.advanceTime({ seconds })

            expect((await verifyCode(email, code)).status).toBe(status)
        },
    )

    it.each([
        [4, 200],
        [5, 401],
    ])(
        'for the correct code after %i concurrent wrong attempts returns %i',
        async (attemptCount, status) => {
            const { email, code, wrongCode } = await createPendingSignIn()

            await repeatConcurrently(attemptCount, () =>
                verifyCode(email, wrongCode),
            )

            expect((await verifyCode(email, code)).status).toBe(status)
        },
    )
})

describe('after 300 sign-in attempts from one client behind a local proxy', () => {
    function sendThroughProxy(url, clientAddress) {
        return server.app.inject({
            method: 'POST',
            url,
            body: { email: createEmail(), code: '000000' },
            headers: { 'x-forwarded-for': clientAddress },
        })
    }

    let attemptResponses

    beforeAll(async () => {
        attemptResponses = await Promise.all(
            Array.from({ length: 300 }, () =>
                sendThroughProxy('/auth/verify', '192.0.2.1'),
            ),
        )
    })

    it('none of them was rate limited', () => {
        expect(
            new Set(attemptResponses.map(({ statusCode }) => statusCode)),
        ).toEqual(new Set([401]))
    })

    it("that client's next request is rate limited", async () => {
        const response = await sendThroughProxy('/auth/request', '192.0.2.1')

        expect(response.statusCode).toBe(429)
    })

    it("another client's request succeeds", async () => {
        const response = await sendThroughProxy('/auth/request', '192.0.2.2')

        expect(response.statusCode).toBe(204)
    })
})
