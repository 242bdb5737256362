export interface FakeTag {
    /** The UID as each platform reports it. */
    androidId?: string
    iosId?: string
    standard: 'NfcA' | 'NfcV'
    ndefState: 'writable' | 'locked' | 'unformatted' | 'unsupported'
    capacityBytes: number
    isLostBeforeConnection?: boolean
    isLostDuringWrite?: boolean
    message?: number[]
}

export const TAG_UID = '04A1B2C3D4E5F6'
export const OTHER_TAG_UID = '04112233445566'

export function buildTag(overrides: Partial<FakeTag> = {}): FakeTag {
    return {
        androidId: TAG_UID,
        iosId: TAG_UID,
        standard: 'NfcA',
        ndefState: 'writable',
        capacityBytes: 137,
        ...overrides,
    }
}

export function buildTagWithId(id: string | undefined): FakeTag {
    return buildTag({ androidId: id, iosId: id })
}
