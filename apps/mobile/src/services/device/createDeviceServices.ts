import { randomUUID } from 'expo-crypto'
import { fetch } from 'expo/fetch'
import { Platform } from 'react-native'
import { version } from '../../../package.json'
import type { Services } from '../services'
import { camera } from './camera'
import { createNotificationService } from './createNotificationService'
import { createSharingService } from './createSharingService'
import { createShortcutService } from './createShortcutService'
import { AndroidDatePicker } from './datePicker/AndroidDatePicker'
import { IosDatePicker } from './datePicker/IosDatePicker'
import { documents } from './documents'
import { haptics } from './haptics'
import { createNfcService } from './nfc/createNfcService'
import { openDatabase } from './openDatabase'
import { photoFiles } from './photoFiles'
import { photos } from './photos'
import { appearance, connectivity, lifecycle, locale } from './system'
import { tokenStorage } from './tokenStorage'

export function createDeviceServices(apiUrl: string): Services {
    return {
        apiUrl: new URL(apiUrl).origin,
        appVersion: version,
        fetch,
        createId: randomUUID,
        clock: { getNow: () => new Date() },
        database: openDatabase(),
        tokenStorage,
        connectivity,
        lifecycle,
        locale,
        appearance,
        haptics,
        DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
        nfc: createNfcService(),
        camera,
        photos,
        photoFiles,
        documents,
        sharing: createSharingService(),
        notifications: createNotificationService(),
        shortcuts: createShortcutService(),
    }
}
