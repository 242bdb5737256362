import { expect, it } from 'vitest'
import { listServices } from './services'
import { parseSettings } from './settings'

function getServiceEnvironment(serviceName, environment) {
    const settings = parseSettings(environment, {})
    const services = listServices(settings, 'postgres://localhost/test', {})
    return services.find(({ name }) => name === serviceName).env
}

it("passes the API's local network address to Metro", () => {
    const environment = { LAN_ADDRESS: 'laptop.local', PORT: '4000' }

    const { EXPO_PUBLIC_API_URL } = getServiceEnvironment('metro', environment)

    expect(new URL(EXPO_PUBLIC_API_URL).host).toBe('laptop.local:4000')
})

it("passes the API's loopback address to Metro without a network", () => {
    expect(getServiceEnvironment('metro', {}).EXPO_PUBLIC_API_URL).toBe(
        'http://127.0.0.1:3000',
    )
})

it('allows both loopback origins of the preview', () => {
    expect(
        getServiceEnvironment('api', { PREVIEW_PORT: '9000' }).CORS_ORIGIN,
    ).toBe('http://localhost:9000,http://127.0.0.1:9000')
})
