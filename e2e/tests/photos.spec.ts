import sharp from 'sharp'
import { expect, test, type Phone } from '../harness'
import { countLoadedPhotos, takePhotos } from '../harness/photos'

test('a photo taken in Edit item is uploaded at 1600 pixels', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.addItem()
    const phone = await startPhone(organisation.owner)
    const uploadResponse = phone.page.waitForResponse('**/media')
    await phone.tapTag(drill.tagUid)

    await phone.pressButton('Edit')
    await takePhotos(phone, 1)
    await phone.pressButton('Save')

    const { key } = await (await uploadResponse).json()
    const file = await organisation.owner.api.sendRequest(
        'GET',
        `/media/${key}`,
    )
    expect(await sharp(await file.arrayBuffer()).metadata()).toMatchObject({
        width: 1200,
        height: 1600,
    })
})

test.describe('the viewer', () => {
    async function openViewer({ organisation, createPhone }): Promise<Phone> {
        const photoKeys = [
            await organisation.uploadPhoto(),
            await organisation.uploadPhoto(),
        ]
        const drill = await organisation.addItem({ photoKeys })
        const phone = await createPhone(await organisation.addMember('site'))
        await phone.page.clock.install()
        await phone.startApp()
        await phone.tapTag(drill.tagUid)
        await expect.poll(() => countLoadedPhotos(phone)).toBeGreaterThan(0)
        await phone.pressButton('Photo 1 of 2')
        await expect.poll(() => getPhotoWidth(phone)).toBe(390)
        return phone
    }

    async function getPhotoWidth({ page }: Phone) {
        const image = page.getByRole('dialog').locator('img').first()
        return Math.round((await image.boundingBox())?.width ?? 0)
    }

    test('shows the next photo after a drag', async ({
        organisation,
        createPhone,
    }) => {
        const phone = await openViewer({ organisation, createPhone })

        await phone.page.mouse.move(370, 450)
        await phone.page.mouse.down()
        await phone.page.mouse.move(20, 450, { steps: 20 })
        await phone.page.mouse.up()

        await expect(phone.getByRole('heading', 'Photo 2 of 2')).toBeVisible()
    })

    test('zooms on a double tap', async ({ organisation, createPhone }) => {
        const phone = await openViewer({ organisation, createPhone })

        // A paused clock keeps the gesture's timeout from expiring between the taps.
        await phone.page.clock.pauseAt(Date.now() + 10_000)
        await phone.page.mouse.dblclick(195, 450)
        await phone.page.clock.resume()

        await expect.poll(() => getPhotoWidth(phone)).toBeGreaterThan(390)
    })
})
