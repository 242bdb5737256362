import { describe, expect, it } from 'vitest'
import { listServices } from './services'
import { parseSettings } from './settings'
import { formatSummary } from './summary'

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

function getServiceEnvironment(serviceName, settings) {
    const services = listServices(settings, 'postgres://localhost/test', {})
    return services.find(({ name }) => name === serviceName).env
}

describe('the API address for the phone', () => {
    function getApiHost(environment, interfaces) {
        const settings = parseSettings(environment, interfaces)
        return new URL(
            getServiceEnvironment('metro', settings).EXPO_PUBLIC_API_URL,
        ).host
    }

    it('is the first physical IPv4 address', () => {
        expect(getApiHost({}, INTERFACES)).toBe(`${LAN_ADDRESS}:3000`)
    })

    it('follows LAN_ADDRESS and PORT', () => {
        expect(
            getApiHost(
                { LAN_ADDRESS: 'laptop.local', PORT: '4000' },
                INTERFACES,
            ),
        ).toBe('laptop.local:4000')
    })

    it('is loopback without a network', () => {
        expect(getApiHost({}, OFFLINE_INTERFACES)).toBe('127.0.0.1:3000')
    })
})

it('allows the preview under both loopback names', () => {
    const settings = parseSettings({ PREVIEW_PORT: '9000' }, INTERFACES)

    expect(getServiceEnvironment('api', settings).CORS_ORIGIN).toBe(
        'http://localhost:9000,http://127.0.0.1:9000',
    )
})

it('names an invalid variable', () => {
    expect(() => parseSettings({ METRO_PORT: 'auto' }, INTERFACES)).toThrow(
        'METRO_PORT must be a number',
    )
})

it('says in the summary what to set without a network', () => {
    expect(formatSummary(parseSettings({}, OFFLINE_INTERFACES))).toContain(
        'set LAN_ADDRESS',
    )
})
