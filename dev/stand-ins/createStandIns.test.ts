import { sql } from 'drizzle-orm'
import { expect, it, vi } from 'vitest'
import { createSamplePhotoUri, createStandIns } from '.'

const API_URL = 'https://api.example.com'

async function createPhone() {
    const fetch = vi.fn(async () => new Response())
    return { fetch, ...(await createStandIns({ apiUrl: API_URL, fetch })) }
}

it('opens a SQLite database', async () => {
    const { services } = await createPhone()

    expect(services.database.all(sql`select 1 + 1 as sum`)).toEqual([
        { sum: 2 },
    ])
})

it('sends no request while offline', async () => {
    const { services, controls, fetch } = await createPhone()

    controls.updateSettings({ isOnline: false })

    await expect(services.fetch(API_URL, {})).rejects.toThrow(TypeError)
    expect(fetch).not.toHaveBeenCalled()
})

it('loses the response if the network goes off during a request', async () => {
    const { services, controls } = await createPhone()

    const response = services.fetch(API_URL, {})
    controls.updateSettings({ isOnline: false })

    await expect(response).rejects.toThrow(TypeError)
})

it('calls connectivity listeners only when isOnline changes', async () => {
    const { services, controls } = await createPhone()
    const listener = vi.fn()
    services.connectivity.onChange(listener)

    controls.updateSettings({ isOnline: false })
    controls.updateSettings({ timeZone: 'Europe/Berlin' })

    expect(listener).toHaveBeenCalledOnce()
})

it('opens a saved photo as JPEG bytes', async () => {
    const { services } = await createPhone()
    await services.photoFiles.saveFile('key', createSamplePhotoUri())

    const file = await services.photoFiles.openFile('key')

    expect(Buffer.from(await file.arrayBuffer()).toString('hex')).toMatch(
        /^ffd8.*ffd9$/,
    )
})

it('reports the notification that launched the app once', async () => {
    const { services, controls } = await createPhone()
    const listener = vi.fn()
    controls.openNotification('/my-tools')

    const unsubscribe = services.notifications.onOpen(listener)
    unsubscribe()
    services.notifications.onOpen(listener)

    expect(listener).toHaveBeenCalledExactlyOnceWith('/my-tools')
})

it('records a shared CSV file with all of its chunks', async () => {
    const { services, controls } = await createPhone()
    const file = await services.sharing.createCsvFile('items.csv')

    await file.appendText('Name\n')
    await file.appendText('Drill\n')
    await file.openShareSheet()

    expect(controls.getRecords().sharedFiles).toEqual([
        { fileName: 'items.csv', text: 'Name\nDrill\n' },
    ])
})
