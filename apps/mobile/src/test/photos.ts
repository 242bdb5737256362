import { createTeam, renderApp } from './renderApp'

/** Takes fewer than six photos with the camera of the open form. */
export async function takePhotos(app, photoCount: number) {
    await app.pressButton('Add photos')
    for (let index = 0; index < photoCount; index += 1) {
        await app.pressButton('Take photo')
    }
    await app.pressButton(/Done/)
}

/** Renders Edit item on top of Item detail, as an admin. */
export async function renderItemForm(options = {}) {
    const team = createTeam()
    const item = team.addItem()
    const app = await renderApp(team, {
        member: team.admin,
        url: `/items/${item.id}`,
        ...options,
    })
    await app.pressButton('Edit')
    return {
        ...app,
        server: team.server,
        getItemPhotoKeys: () => team.getItemDetail(item.id).item.photoKeys,
    }
}
