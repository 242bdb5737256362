import { buildPrivacyPolicy, LANGUAGES } from '@tapcrib/domain'
import escapeHtml from 'escape-html'
import { describe, expect, it } from 'vitest'
import { createClient, readBody } from '../../test/client'
import { createItem, createOwner, createTagUid } from '../../test/fixtures'
import { createTestServer } from '../../test/testServer'

const server = await createTestServer()
const client = createClient(server)

async function readPage(url, headers) {
    return String(await readBody(client.sendRequest('GET', url, { headers })))
}

describe('GET /t/:uid', () => {
    it('links to the app with the normalised UID', async () => {
        expect(await readPage('/t/04:a1:b2:c3')).toContain(
            'href="tapcrib://t/04A1B2C3"',
        )
    })

    it('is the same before and after the tag is registered', async () => {
        const tagUid = createTagUid()
        const unregisteredPage = await readPage(`/t/${tagUid}`)

        await createItem(await createOwner(server), { tagUid })

        expect(await readPage(`/t/${tagUid}`)).toBe(unregisteredPage)
    })

    it('has no app link for a malformed UID', async () => {
        const page = await readPage('/t/..%2Fsettings')

        expect(page).toContain('This link is not valid')
        expect(page).not.toContain('tapcrib://')
    })
})

describe('GET /privacy', () => {
    it.each(LANGUAGES)(
        'has every paragraph of the policy in language %s',
        async (language) => {
            const host = 'tools.example.com'

            const page = await readPage(`/privacy?lang=${language}`, { host })

            const { sections } = buildPrivacyPolicy(language, host)
            for (const paragraph of sections.flatMap(
                ({ paragraphs }) => paragraphs,
            )) {
                expect(page).toContain(escapeHtml(paragraph))
            }
        },
    )

    it('shows OPERATOR_NAME as text', async () => {
        expect(await readPage('/privacy')).toContain('Brandt &amp; Sons')
    })
})

it.each([
    ['', 'de-AT, en;q=0.8', 'de'],
    ['', 'fr, de;q=0.5', 'de'],
    ['', 'fr', 'en'],
    ['en', 'de', 'en'],
    ['fr', 'de', 'de'],
])(
    'for lang=%j and Accept-Language %j uses the language %s',
    async (lang, acceptLanguage, expected) => {
        const page = await readPage(`/privacy?lang=${lang}`, {
            'accept-language': acceptLanguage,
        })

        expect(page).toContain(`<html lang="${expected}">`)
    },
)

it('rejects a form body on an API route', async () => {
    const response = await client.post(
        '/auth/request',
        'email=kim%40example.com',
        {
            'content-type': 'application/x-www-form-urlencoded',
        },
    )

    expect(response.status).toBe(400)
})
