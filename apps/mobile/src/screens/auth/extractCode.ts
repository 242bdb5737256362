import { SIGN_IN_CODE_LENGTH } from '@tapcrib/domain'

/** Returns the code in typed or pasted `text`, which can be a whole email. */
export function extractCode(text: string): string {
    const digitGroups = text.match(/\d+/g) ?? []
    const completeCode = digitGroups.find(
        (digits) => digits.length === SIGN_IN_CODE_LENGTH,
    )
    return completeCode ?? digitGroups.join('').slice(-SIGN_IN_CODE_LENGTH)
}
