/** A problem with the developer's machine or settings. The message says how to fix it. */
export class SetupError extends Error {
    override readonly name = 'SetupError'
}
