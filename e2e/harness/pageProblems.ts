import type { Page } from '@playwright/test'

const BROWSER_ONLY_MESSAGES = [
    // Chromium logs each 4xx and 5xx response, although the app handles it.
    'Failed to load resource',
    // A browser has no native animation driver.
    'Animated: `useNativeDriver` is not supported',
]

/** Appends the uncaught errors, console errors and console warnings of `page` to `problems`. */
export function collectPageProblems(page: Page, problems: string[]): void {
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message))
    page.on('console', (message) => {
        const text = message.text()
        const isProblem = ['warning', 'error'].includes(message.type())
        if (
            isProblem &&
            !BROWSER_ONLY_MESSAGES.some((prefix) => text.startsWith(prefix))
        ) {
            problems.push(text)
        }
    })
}
