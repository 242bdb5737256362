import { once } from 'node:events'
import { get } from 'node:http'
import { createSmtpMailer } from '@tapcrib/server'
import { afterEach, beforeEach, expect, it } from 'vitest'
import { startSmtpSink } from './index'

let sink

beforeEach(async () => {
    sink = await startSmtpSink()
})

afterEach(() => sink.close())

function sendMail(to, text) {
    const mailer = createSmtpMailer({
        smtpUrl: sink.smtpUrl,
        mailFrom: 'app@example.com',
    })
    return mailer.sendMail({ to, subject: 'Sign in', text })
}

function fetchLatest(query = '', headers = {}) {
    return fetch(`${sink.httpUrl}/messages/latest${query}`, { headers })
}

it('returns the latest message with its sign-in code', async () => {
    await sendMail('ann@example.com', 'Your code is 111111')
    await sendMail('bob@example.com', 'Gültig für 10 Minuten: 022222')

    const response = await fetchLatest()

    expect(await response.json()).toEqual({
        to: 'bob@example.com',
        subject: 'Sign in',
        text: 'Gültig für 10 Minuten: 022222\n',
        code: '022222',
        receivedAt: expect.any(String),
    })
})

it('filters by recipient, ignoring letter case', async () => {
    await sendMail('ann@example.com', 'Your code is 111111')
    await sendMail('bob@example.com', 'Your code is 222222')

    const response = await fetchLatest('?to=Ann@example.com')

    expect(await response.json()).toMatchObject({ code: '111111' })
})

it('returns 204 when no message matches', async () => {
    await sendMail('ann@example.com', 'Your code is 111111')

    expect((await fetchLatest('?to=bob@example.com')).status).toBe(204)
})

it.each(['http://localhost:8082', 'http://127.0.0.1:8082'])(
    'allows the origin %s',
    async (origin) => {
        const { headers } = await fetchLatest('', { origin })

        expect(headers.get('access-control-allow-origin')).toBe(origin)
    },
)

it('allows no origin outside loopback', async () => {
    const origin = 'http://localhost.example.com'

    const { headers } = await fetchLatest('', { origin })

    expect(headers.get('access-control-allow-origin')).toBeNull()
})

it('refuses a Host header outside loopback', async () => {
    const request = get(`${sink.httpUrl}/messages/latest`, {
        headers: { host: 'example.com' },
    })

    const [response] = await once(request, 'response')

    expect(response.statusCode).toBe(403)
})
