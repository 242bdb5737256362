/** Tag hardware uses 4, 7, 8 or 10 bytes. */
const TAG_UID_PATTERN = /^(?:[0-9A-F]{2}){4,10}$/

/** Returns `text` in upper case without separators. The result is not validated. */
export function normaliseTagUid(text: string): string {
    return text.replace(/[\s:-]/g, '').toUpperCase()
}

export function isTagUid(text: string): boolean {
    return TAG_UID_PATTERN.test(text)
}

/** A 4-byte UID that starts with 08 changes on every read (NXP AN10927). */
export function isRandomTagUid(tagUid: string): boolean {
    return tagUid.length === 8 && tagUid.startsWith('08')
}

/** Android reports an ISO 15693 UID with its least significant byte first. */
export function reverseTagUidBytes(tagUid: string): string {
    return splitBytes(tagUid).reverse().join('')
}

/** Returns `tagUid` with a space between bytes, for display. */
export function formatTagUid(tagUid: string): string {
    return splitBytes(tagUid).join(' ')
}

/** Returns the URL that is written to a tag so that a tap opens the app. */
export function buildTagUrl(apiUrl: string, tagUid: string): string {
    return `${apiUrl}/t/${tagUid}`
}

function splitBytes(hex: string): string[] {
    return hex.match(/../g) ?? []
}
