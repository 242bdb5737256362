import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core'
import type { ComponentType } from 'react'
import type { DocumentService, SharingService } from './documents'
import type { NotificationService, ShortcutService } from './launch'
import type { NfcService } from './nfc'
import type { CameraService, PhotoFileService, PhotoService } from './photos'
import type {
    AppearanceService,
    Clock,
    ConnectivityService,
    DatePickerProps,
    Fetch,
    HapticService,
    LifecycleService,
    LocaleService,
    TokenStorage,
} from './system'

export type Database = BaseSQLiteDatabase<'sync', unknown>

/** Everything that the app needs from the device. The entry point constructs it. */
export interface Services {
    /** The server's address, without a trailing slash. */
    apiUrl: string
    appVersion: string
    fetch: Fetch
    createId: () => string
    clock: Clock
    /** Open, but not yet migrated. */
    database: Database
    tokenStorage: TokenStorage
    connectivity: ConnectivityService
    lifecycle: LifecycleService
    locale: LocaleService
    appearance: AppearanceService
    haptics: HapticService
    DatePicker: ComponentType<DatePickerProps>
    nfc: NfcService
    camera: CameraService
    photos: PhotoService
    photoFiles: PhotoFileService
    documents: DocumentService
    sharing: SharingService
    notifications: NotificationService
    shortcuts: ShortcutService
}
