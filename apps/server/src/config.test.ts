import { expect, it } from 'vitest'
import { parseConfig } from './config'

const REQUIRED_VARIABLES = {
    DATABASE_URL: 'postgres://localhost/tapcrib',
    SMTP_URL: 'smtps://mail.example',
    MAIL_FROM: 'Tapcrib <tapcrib@example.com>',
    MEDIA_DIRECTORY: 'media',
}

it('applies the defaults to unset and empty variables', () => {
    expect(parseConfig({ ...REQUIRED_VARIABLES, PORT: '' })).toMatchObject({
        host: '127.0.0.1',
        port: 3000,
        trustProxy: 'loopback',
        corsOrigins: [],
        logLevel: 'info',
    })
})

it.each(Object.keys(REQUIRED_VARIABLES))(
    'names the missing variable %s',
    (name) => {
        expect(() => parseConfig({})).toThrow(name)
    },
)

it.each([
    ['DATABASE_URL', 'localhost:5432'],
    ['SMTP_URL', 'https://mail.example'],
    ['MAIL_FROM', 'Tapcrib'],
    ['PORT', '70000'],
    ['PORT', 'http'],
    ['LOG_LEVEL', 'verbose'],
    ['APP_ID', 'Tapcrib'],
    ['ANDROID_CERTIFICATE_FINGERPRINTS', '14:6D:E9'],
    ['APPLE_TEAM_ID', 'A1B2C3D4E5.com.tapcrib.app'],
])('rejects %s=%s', (name, value) => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
        name,
    )
})

it('reads TRUST_PROXY=false as a boolean', () => {
    expect(
        parseConfig({ ...REQUIRED_VARIABLES, TRUST_PROXY: 'false' }).trustProxy,
    ).toBe(false)
})

it('splits CORS_ORIGIN at commas', () => {
    const config = parseConfig({
        ...REQUIRED_VARIABLES,
        CORS_ORIGIN: 'https://a.example, https://b.example',
    })

    expect(config.corsOrigins).toEqual([
        'https://a.example',
        'https://b.example',
    ])
})
