import { describe, expect, it } from 'vitest'
import {
    createInviteSchema,
    createOrganisationSchema,
    redeemInviteSchema,
    updateOrganisationSchema,
    updateSiteSchema,
} from './organisation'
import { parseInput } from './parseInput'

it('createOrganisationSchema names every missing field', () => {
    const { fields } = parseInput(createOrganisationSchema, {})

    expect(Object.keys(fields).toSorted()).toEqual([
        'displayName',
        'name',
        'siteName',
        'timeZone',
    ])
})

it.each([
    [1, false],
    [2, true],
    [80, true],
    [81, false],
])(
    'an organisation name of %i characters has isValid %s',
    (length, expected) => {
        expect(
            parseInput(updateOrganisationSchema, { name: 'x'.repeat(length) })
                .isValid,
        ).toBe(expected)
    },
)

describe('createInviteSchema', () => {
    it.each([undefined, null])(
        'rejects the home site %s for a site worker',
        (homeSiteId) => {
            expect(
                parseInput(createInviteSchema, { role: 'site', homeSiteId })
                    .fields,
            ).toHaveProperty('homeSiteId')
        },
    )

    it('needs no home site for an office worker', () => {
        expect(parseInput(createInviteSchema, { role: 'office' }).isValid).toBe(
            true,
        )
    })
})

it('redeemInviteSchema accepts a code as it is displayed', () => {
    expect(parseInput(redeemInviteSchema, { code: 'k7mq-2xpd' }).value).toEqual(
        { code: 'K7MQ2XPD' },
    )
})

it('updateSiteSchema rejects a blank name', () => {
    expect(parseInput(updateSiteSchema, { name: ' ' }).fields).toHaveProperty(
        'name',
    )
})
