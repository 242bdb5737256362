import { format } from 'node:util'

/**
 * Replaces `console.warn` and `console.error`, and returns a function that throws if either was called
 * since its last call. They do not throw themselves, because the code under test could catch the error.
 */
export function recordConsoleWarnings(): () => void {
    const messages: string[] = []

    function recordMessage(...values: unknown[]): void {
        messages.push(format(...values))
    }

    console.warn = recordMessage
    console.error = recordMessage
    return () => {
        const newMessages = messages.splice(0)
        if (newMessages.length > 0) {
            throw new Error(
                `Unexpected console.warn or console.error:\n${newMessages.join('\n\n')}`,
            )
        }
    }
}
