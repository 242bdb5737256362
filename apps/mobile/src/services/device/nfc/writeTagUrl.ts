import NfcManager, { Ndef, NdefStatus, NfcTech } from 'react-native-nfc-manager'
import type { WriteTagOptions, WriteTagResult } from '../../nfc'
import { parseTagRead } from './parseTagRead'

/** Matches both `Ndef` and `NdefFormatable`. */
const ANDROID_NDEF_TECH_PREFIX = 'android.nfc.tech.Ndef'

/** Writes `url` to the tag that is connected through `technology`. */
export async function writeTagUrl(
    technology: NfcTech | null,
    { tagUid, url }: Pick<WriteTagOptions, 'tagUid' | 'url'>,
): Promise<WriteTagResult> {
    const tag = await NfcManager.getTag({ readNdef: false })
    const read = parseTagRead(tag)
    if (read.status === 'unreadable') {
        return 'failed'
    }
    if (read.status !== 'read' || read.tagUid !== tagUid) {
        return 'wrong_tag'
    }
    if (!technology) {
        // A tag with NDEF support that did not connect left the field too early.
        const hasNdefSupport = tag?.techTypes?.some((name) =>
            name.startsWith(ANDROID_NDEF_TECH_PREFIX),
        )
        return hasNdefSupport ? 'failed' : 'not_writable'
    }

    const message = Ndef.encodeMessage([Ndef.uriRecord(url)])
    if (technology === NfcTech.NdefFormatable) {
        await NfcManager.ndefFormatableHandlerAndroid.formatNdef(message)
        return 'written'
    }
    const { status, capacity } = await NfcManager.ndefHandler.getNdefStatus()
    if (status !== NdefStatus.ReadWrite) {
        return 'not_writable'
    }
    if (capacity < message.length) {
        return 'too_small'
    }
    await NfcManager.ndefHandler.writeNdefMessage(message)
    return 'written'
}
