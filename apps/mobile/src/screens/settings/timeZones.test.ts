import { getTimeZoneLabel, searchTimeZones } from './timeZones'

function listNames(currentTimeZone, search = '') {
    return searchTimeZones(currentTimeZone, search).map(({ name }) => name)
}

it('labels a zone with its city', () => {
    expect(getTimeZoneLabel('America/Argentina/Buenos_Aires')).toBe(
        'Buenos Aires',
    )
})

it.each(['berlin', 'germany', 'hamburg', 'koln'])(
    'finds Europe/Berlin by "%s"',
    (search) => {
        expect(listNames('UTC', search)).toContain('Europe/Berlin')
    },
)

it('lists the current zone first and only there', () => {
    expect(listNames('Europe/Berlin').lastIndexOf('Europe/Berlin')).toBe(0)
})

it('lists a current zone that is an alias', () => {
    expect(listNames('Asia/Calcutta')[0]).toBe('Asia/Calcutta')
})

it('formats a negative offset with minutes', () => {
    const [option] = searchTimeZones('America/St_Johns', '')

    expect(option.description).toMatch(/^UTC-03:30/)
})
