import mobilePackage from '@tapcrib/mobile/package.json' with { type: 'json' }
import type { CameraViewProps } from '@tapcrib/mobile/services/photos'
import type { Database, Services } from '@tapcrib/mobile/services/services'
import type {
    DatePickerProps,
    Fetch,
    Unsubscribe,
} from '@tapcrib/mobile/services/system'
import { drizzle } from 'drizzle-orm/sql-js'
import { createElement, type ComponentType } from 'react'
import initSqlJs from 'sql.js'
import {
    createDeviceState,
    type DeviceRecords,
    type DeviceSettings,
} from './deviceState'
import {
    createDocuments,
    createSharing,
    type DocumentControls,
    type DocumentOptions,
} from './documents'
import { createLaunch, type LaunchControls } from './launch'
import { createDeviceFetch } from './network'
import { createNfc, type NfcControls } from './nfc'
import {
    createPhotoFiles,
    createPhotos,
    type PhotoControls,
    type PhotoOptions,
} from './photos'
import { createSystem, createTokenStorage, type SystemControls } from './system'

/** The phone's pragmas that apply to an in-memory database. */
export const CONNECTION_PRAGMAS =
    'pragma foreign_keys = on; pragma cache_size = -16000'

export interface StandInCameraProps extends CameraViewProps {
    readonly isBroken: boolean
}

interface StandInComponents {
    CameraView: ComponentType<StandInCameraProps>
    DatePicker: ComponentType<DatePickerProps>
}

export interface StandInOptions extends PhotoOptions, DocumentOptions {
    apiUrl: string
    fetch: Fetch
    settings?: Partial<DeviceSettings>
    /** The stored session token. */
    token?: string
    /** The stored photo files, as data URIs. */
    photoUriByKey?: Record<string, string>
    /** The default is an empty in-memory database. */
    database?: Database
    /** Required to render a camera or date picker. See `./components`. */
    components?: StandInComponents
}

export interface Controls
    extends
        NfcControls,
        SystemControls,
        PhotoControls,
        DocumentControls,
        LaunchControls {
    getSettings: () => DeviceSettings
    updateSettings: (changes: Partial<DeviceSettings>) => void
    onSettingsChange: (listener: () => void) => Unsubscribe
    getRecords: () => DeviceRecords
    onRecordsChange: (listener: () => void) => Unsubscribe
}

export interface StandIns {
    services: Services
    controls: Controls
}

/**
 * Creates one simulated phone. Its database, token and photo files outlive an app,
 * so stopping the app and starting another on the same `services` is a restart.
 */
export async function createStandIns(
    options: StandInOptions,
): Promise<StandIns> {
    const state = createDeviceState(options.settings)
    const { settings, records } = state
    const system = createSystem(state)
    const nfc = createNfc(state)
    const photos = createPhotos(state, options)
    const documents = createDocuments(options)
    const launch = createLaunch(state)
    const { CameraView, DatePicker } = options.components ?? {
        CameraView: MissingComponent,
        DatePicker: MissingComponent,
    }

    return {
        services: {
            ...system.services,
            apiUrl: options.apiUrl,
            appVersion: mobilePackage.version,
            fetch: createDeviceFetch(state, options.fetch),
            createId: () => crypto.randomUUID(),
            database: options.database ?? (await openMemoryDatabase()),
            tokenStorage: createTokenStorage(options.token),
            DatePicker,
            nfc: nfc.service,
            camera: {
                requestPermission: () =>
                    Promise.resolve(settings.getState().cameraPermission),
                View: (props) =>
                    createElement<StandInCameraProps>(CameraView, {
                        ...props,
                        isBroken: settings.getState().isCameraBroken,
                    }),
            },
            photos: photos.service,
            photoFiles: createPhotoFiles(options.photoUriByKey),
            documents: documents.service,
            sharing: createSharing(state, options),
            notifications: launch.notifications,
            shortcuts: launch.shortcuts,
        },
        controls: {
            ...system.controls,
            ...nfc.controls,
            ...photos.controls,
            ...documents.controls,
            ...launch.controls,
            getSettings: settings.getState,
            updateSettings: settings.updateState,
            onSettingsChange: settings.subscribe,
            getRecords: records.getState,
            onRecordsChange: records.subscribe,
        },
    }
}

async function openMemoryDatabase(): Promise<Database> {
    const sqlJs = await initSqlJs()
    return drizzle(new sqlJs.Database().run(CONNECTION_PRAGMAS))
}

function MissingComponent(): never {
    throw new Error(
        'createStandIns needs options.components to render a camera or date picker',
    )
}
