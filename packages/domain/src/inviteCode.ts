/** Omits the look-alike characters 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'

export function normaliseInviteCode(text: string): string {
    return text.replace(/[\s-]/g, '').toUpperCase()
}

/** Returns `code` as two groups of four characters, for display. */
export function formatInviteCode(code: string): string {
    return `${code.slice(0, 4)}-${code.slice(4)}`
}
