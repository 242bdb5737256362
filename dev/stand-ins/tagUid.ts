/** Returns a new 7-byte UID with NXP's manufacturer code, as an NTAG sticker has. */
export function createTagUid(): string {
    return `04${crypto.randomUUID().slice(-12).toUpperCase()}`
}
