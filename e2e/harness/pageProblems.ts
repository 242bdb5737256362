import type { ConsoleMessage } from '@playwright/test'
import type { Phone } from './Phone'
import type { PhoneNetwork } from './PhoneNetwork'
import { getRunState } from './runState'

/** Chromium logs this for each failed request, also if the app handles the failure. */
const FAILED_REQUEST_PREFIX = 'Failed to load resource'
const CLIENT_ERROR_PATTERN = /status of 4\d\d/

/** React Native Paper always requests the native driver, and react-native-web has none. */
const NATIVE_DRIVER_PREFIX = 'Animated: `useNativeDriver` is not supported'

/** Appends the uncaught errors, console errors and console warnings of the phone's page to `problems`. */
export function collectPageProblems(
    { page, network }: Phone,
    problems: string[],
): void {
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message))
    page.on('console', (message) => {
        const isProblem = ['warning', 'error'].includes(message.type())
        if (isProblem && !isExpectedMessage(message, network)) {
            problems.push(`${message.text()} (${message.location().url})`)
        }
    })
}

function isExpectedMessage(
    message: ConsoleMessage,
    network: PhoneNetwork,
): boolean {
    const text = message.text()
    if (!text.startsWith(FAILED_REQUEST_PREFIX)) {
        return text.startsWith(NATIVE_DRIVER_PREFIX)
    }
    const { url } = message.location()
    const isApiRefusal =
        url.startsWith(`${getRunState().apiUrl}/`) &&
        CLIENT_ERROR_PATTERN.test(text)
    return isApiRefusal || network.hasSimulatedFailure(url)
}
