import type { Fetch } from '@tapcrib/mobile/services/system'
import type { DeviceState } from './deviceState'

/** Wraps `fetch` so that it rejects while the device is offline. */
export function createDeviceFetch(
    { settings }: DeviceState,
    fetch: Fetch,
): Fetch {
    function assertOnline(): void {
        if (!settings.getState().isOnline) {
            throw new TypeError('Network request failed: isOnline is false')
        }
    }

    return async (url, init) => {
        assertOnline()
        const response = await fetch(url, init)
        // Going offline during a request loses the response, although the server has acted.
        assertOnline()
        return response
    }
}
