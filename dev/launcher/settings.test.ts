import { describe, expect, it } from 'vitest'
import { parseSettings } from './settings'

const LAN_ADDRESS = '192.0.2.20'
const OFFLINE_INTERFACES = {
    lo: [{ family: 'IPv4', internal: true, address: '127.0.0.1' }],
    docker0: [{ family: 'IPv4', internal: false, address: '198.51.100.1' }],
}
const INTERFACES = {
    ...OFFLINE_INTERFACES,
    en0: [
        { family: 'IPv6', internal: false, address: '2001:db8::1' },
        { family: 'IPv4', internal: false, address: LAN_ADDRESS },
    ],
}

describe('lanAddress', () => {
    it('is the first IPv4 address of a physical interface', () => {
        expect(parseSettings({}, INTERFACES).lanAddress).toBe(LAN_ADDRESS)
    })

    it('is LAN_ADDRESS if that is set', () => {
        const environment = { LAN_ADDRESS: 'laptop.local' }

        expect(parseSettings(environment, INTERFACES).lanAddress).toBe(
            'laptop.local',
        )
    })

    it('is undefined without a network', () => {
        expect(parseSettings({}, OFFLINE_INTERFACES).lanAddress).toBeUndefined()
    })
})

it('names an invalid variable', () => {
    expect(() => parseSettings({ METRO_PORT: 'auto' }, INTERFACES)).toThrow(
        'METRO_PORT must be a number',
    )
})
