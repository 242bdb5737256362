import {
    isRandomTagUid,
    isTagUid,
    normaliseTagUid,
    reverseTagUidBytes,
} from '@tapcrib/domain'
import type { TagEvent } from 'react-native-nfc-manager'
import type { TagRead } from '../../nfc'

const ANDROID_ISO_15693_TECH = 'android.nfc.tech.NfcV'

export function parseTagRead(tag: TagEvent | null): TagRead {
    const reportedUid = normaliseTagUid(tag?.id ?? '')
    if (!isTagUid(reportedUid)) {
        return { status: 'unreadable' }
    }
    if (isRandomTagUid(reportedUid)) {
        return { status: 'random_uid' }
    }
    const tagUid = tag?.techTypes?.includes(ANDROID_ISO_15693_TECH)
        ? reverseTagUidBytes(reportedUid)
        : reportedUid
    return { status: 'read', tagUid }
}
