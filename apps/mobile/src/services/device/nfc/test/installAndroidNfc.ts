import { installNativeMethods, NfcManagerEmitter } from './nativeBridge'

const TECH_BY_NDEF_STATE = {
    writable: 'Ndef',
    locked: 'Ndef',
    unformatted: 'NdefFormatable',
    unsupported: null,
}

function buildTagEvent(tag) {
    const techTypes = [tag.standard, TECH_BY_NDEF_STATE[tag.ndefState]]
        .filter(Boolean)
        .map((name) => `android.nfc.tech.${name}`)
    return { id: tag.androidId, techTypes }
}

/** Follows NfcManager.java of react-native-nfc-manager. */
export function installAndroidNfc() {
    let request = null

    const phone = {
        isSupported: true,
        isEnabled: true,
        readerModeFlags: 0,
        /** Tags that reader mode did not claim. */
        dispatchedTags: [],

        async tapTag(tag) {
            const technologyFlag = tag.standard === 'NfcA' ? 0x1 : 0x8
            const matchingFlags = phone.readerModeFlags & technologyFlag
            if (matchingFlags !== 0) {
                NfcManagerEmitter.emit(
                    'NfcManagerDiscoverTag',
                    buildTagEvent(tag),
                )
                if (request && !request.tag) {
                    request.tag = tag
                    request.resolve(
                        tag.isLostBeforeConnection
                            ? null
                            : TECH_BY_NDEF_STATE[tag.ndefState],
                    )
                }
            } else {
                phone.dispatchedTags.push(tag)
            }
            await jest.advanceTimersByTimeAsync(0)
        },

        disableAdapter() {
            phone.isEnabled = false
            NfcManagerEmitter.emit('NfcManagerStateChanged', { state: 'off' })
        },

        destroyActivity() {
            phone.readerModeFlags = 0
        },
    }

    function writeMessage(message, requiredState) {
        if (
            request.tag.isLostDuringWrite ||
            request.tag.ndefState !== requiredState
        ) {
            return Promise.reject('java.io.IOException')
        }
        request.tag.message = message
    }

    installNativeMethods({
        isSupported: () => phone.isSupported,
        isEnabled: () => phone.isEnabled,
        start: () => phone.isSupported || Promise.reject('no nfc support'),
        hasTagEventRegistration: () => phone.readerModeFlags !== 0,
        registerTagEvent({ isReaderModeEnabled, readerModeFlags }) {
            phone.readerModeFlags = isReaderModeEnabled ? readerModeFlags : 0
        },
        unregisterTagEvent() {
            phone.readerModeFlags = 0
        },
        requestTechnology: () =>
            new Promise((resolve, reject) => {
                if (request) {
                    reject('You can only issue one request at a time')
                } else {
                    request = { resolve, reject }
                }
            }),
        cancelTechnologyRequest() {
            request?.reject('cancelled')
            request = null
        },
        getTag: () => buildTagEvent(request.tag),
        queryNdefStatus: () => ({
            isWritable: request.tag.ndefState === 'writable',
            maxSize: request.tag.capacityBytes,
        }),
        writeNdefMessage: (message) => writeMessage(message, 'writable'),
        formatNdef: (message) => writeMessage(message, 'unformatted'),
    })
    return phone
}
