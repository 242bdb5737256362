import { expect, it } from 'vitest'
import { buildPrivacyPolicy } from './privacyPolicy'
import { LANGUAGES } from './schemas/account'

const SERVER_HOST = 'tools.example.com'

function countParagraphs(language) {
    return buildPrivacyPolicy(language, SERVER_HOST).sections.map(
        ({ paragraphs }) => paragraphs.length,
    )
}

it.each(LANGUAGES)('names the server in language %s', (language) => {
    const [firstSection] = buildPrivacyPolicy(language, SERVER_HOST).sections

    expect(firstSection.paragraphs[0]).toContain(SERVER_HOST)
})

it('has the same structure in English and German', () => {
    expect(countParagraphs('de')).toEqual(countParagraphs('en'))
})
