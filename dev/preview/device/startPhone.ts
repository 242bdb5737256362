import { createStandIns, type Controls } from '@tapcrib/dev/stand-ins'
import { DatePicker } from '@tapcrib/dev/stand-ins/components'
import type { Services } from '@tapcrib/mobile/services/services'
import { createAppStore } from '@tapcrib/mobile/store/createAppStore'
import { startSession } from '@tapcrib/mobile/store/thunks/session'
import { router } from 'expo-router'
import { loadPreferences, savePreferences } from '../preferences'
import { previewConfig } from '../previewConfig'
import type { PreviewPhone } from '../previewPhone'
import { CameraView } from './CameraView'
import { openStoredDatabase } from './database'
import { downloadCsvFile, pickDocument, pickPhotos, resizePhoto } from './files'
import { createFontScaleSetter } from './fontScale'
import { openPhoneStorage, type PhoneStorage } from './storage'

const browserFetch: Services['fetch'] = (url, init) => fetch(url, init)

/** Restores the simulated phone from the browser's storage, so a reload is an app restart. */
export async function startPhone(): Promise<PreviewPhone> {
    const { phoneName, settings } = loadPreferences()
    const storage = openPhoneStorage(phoneName)
    const [{ database, flushDatabase }, photoUriByKey, token] =
        await Promise.all([
            openStoredDatabase(storage),
            storage.loadPhotos(),
            storage.loadToken(),
        ])

    const standIns = await createStandIns({
        apiUrl: previewConfig.apiUrl,
        fetch: browserFetch,
        settings: {
            languageCodes: navigator.languages.map((tag) =>
                tag.replace(/-.*/, ''),
            ),
            timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
            ...previewConfig.initialSettings,
            ...settings,
        },
        token: token ?? undefined,
        photoUriByKey,
        database,
        components: { CameraView, DatePicker },
        pickPhotos,
        resizePhoto,
        pickDocument,
        onShareFile: downloadCsvFile,
    })
    const { controls } = standIns
    const services = addPersistence(standIns.services, storage)
    connectBrowser(controls)
    if (token === undefined) {
        await startInitialSession(services, storage)
    }

    return {
        services,
        controls,
        startId: services.createId(),
        openRoute: (href) => {
            router.navigate(href)
        },
        setFontScale: createFontScaleSetter(),
        flushStorage: flushDatabase,
        restartApp: async () => {
            await flushDatabase()
            location.replace('/')
        },
    }
}

/** Runs the last step of the app's own sign-in, which stores the token and the account. */
async function startInitialSession(
    services: Services,
    storage: PhoneStorage,
): Promise<void> {
    const session =
        (await storage.loadInitialSession()) ?? previewConfig.initialSession
    if (session) {
        const store = await createAppStore({ ...services, fetch: browserFetch })
        await store.dispatch(startSession(session.email, session.token))
    }
}

function connectBrowser(controls: Controls): void {
    controls.onSettingsChange(() => {
        savePreferences({ settings: controls.getSettings() })
    })
    controls.onRecordsChange(() => {
        document.body.style.background =
            controls.getRecords().windowBackground ?? ''
    })
    document.addEventListener('visibilitychange', () => {
        controls.setForeground(!document.hidden)
    })
}

function addPersistence(services: Services, storage: PhoneStorage): Services {
    const { tokenStorage, photoFiles } = services
    return {
        ...services,
        tokenStorage: {
            ...tokenStorage,
            saveToken: async (token) => {
                await storage.saveToken(token)
                await tokenStorage.saveToken(token)
            },
            deleteToken: async () => {
                await storage.saveToken(null)
                await tokenStorage.deleteToken()
            },
        },
        photoFiles: {
            ...photoFiles,
            saveFile: async (photoKey, sourceUri) => {
                await storage.savePhoto(photoKey, sourceUri)
                await photoFiles.saveFile(photoKey, sourceUri)
            },
            deleteFile: async (photoKey) => {
                await storage.deletePhoto(photoKey)
                await photoFiles.deleteFile(photoKey)
            },
        },
    }
}
