import { installNativeMethods, NfcManagerEmitter } from './nativeBridge'

export const CORE_NFC_ERRORS = {
    connectionLost: 'NFCError:100',
    userCancel: 'NFCError:200',
    timeout: 'NFCError:201',
    unexpected: 'NFCError:202',
    systemBusy: 'NFCError:203',
}

export const INVALIDATION_DELAY_MS = 500
const TAP_DURATION_MS = 200

const STATUS_BY_NDEF_STATE = {
    unsupported: 1,
    unformatted: 1,
    writable: 2,
    locked: 3,
}

/** Follows RNNfcManager.swift of react-native-nfc-manager. */
export function installIosNfc() {
    let request = null
    let connectedTag = null

    const phone = {
        isSupported: true,
        isBusy: false,
        isSheetOpen: false,
        sheetMessage: null,
        sheetError: null,

        async tapTag(tag) {
            if (request) {
                connectedTag = tag
                request.resolve('Ndef')
                request = null
            }
            await jest.advanceTimersByTimeAsync(TAP_DURATION_MS)
        },

        endSession(error) {
            request?.reject(error)
            request = null
            connectedTag = null
            phone.isSheetOpen = false
            NfcManagerEmitter.emit('NfcManagerSessionClosed', { error })
        },
    }

    function requireSession(method) {
        return (...parameters) =>
            phone.isSheetOpen
                ? method(...parameters)
                : Promise.reject('Not even registered')
    }

    function pollForTag() {
        return new Promise((resolve, reject) => {
            request = { resolve, reject }
        })
    }

    async function invalidateSession(errorMessage = null) {
        phone.sheetError = errorMessage
        await new Promise((resolve) =>
            setTimeout(resolve, INVALIDATION_DELAY_MS),
        )
        phone.endSession(CORE_NFC_ERRORS.userCancel)
    }

    installNativeMethods({
        isSupported: () => phone.isSupported,
        start: () =>
            phone.isSupported || Promise.reject('Not support in this device'),
        requestTechnology(_technologies, { alertMessage }) {
            if (phone.isSheetOpen) {
                return Promise.reject('Duplicated registration')
            }
            if (phone.isBusy) {
                return Promise.reject(CORE_NFC_ERRORS.systemBusy)
            }
            phone.isSheetOpen = true
            phone.sheetMessage = alertMessage
            return pollForTag()
        },
        restartTechnologyRequest: requireSession(pollForTag),
        cancelTechnologyRequest: requireSession(invalidateSession),
        invalidateSessionWithError: requireSession(invalidateSession),
        setAlertMessage: requireSession((message) => {
            phone.sheetMessage = message
        }),
        getTag: requireSession(() => ({
            id: connectedTag.iosId,
            tech: connectedTag.standard === 'NfcV' ? 'iso15693' : 'mifare',
        })),
        queryNdefStatus: requireSession(() => ({
            status: STATUS_BY_NDEF_STATE[connectedTag.ndefState],
            capacity: connectedTag.capacityBytes,
        })),
        writeNdefMessage: requireSession((message) => {
            if (connectedTag.isLostDuringWrite) {
                return Promise.reject(CORE_NFC_ERRORS.connectionLost)
            }
            connectedTag.message = message
        }),
    })
    return phone
}
