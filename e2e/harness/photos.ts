import type { Phone } from './Phone'

/** Takes fewer than six photos with the camera of a form's empty photo field. */
export async function takePhotos(
    phone: Phone,
    photoCount: number,
): Promise<void> {
    const camera = phone.page.getByRole('dialog')
    await phone.pressButton('Add photos')
    for (let position = 1; position <= photoCount; position++) {
        await phone.pressButton('Take photo')
        await camera.getByText(`Photos · ${position} of 6`).waitFor()
    }
    await phone.pressButton('Done')
}

/** Counts the pressable photos of the focused screen that have a decoded image. */
export function countLoadedPhotos(phone: Phone): Promise<number> {
    return phone
        .getByRole('button', /^Photo \d of \d$/)
        .evaluateAll(
            (buttons) =>
                buttons.filter(
                    (button) => button.querySelector('img')?.naturalWidth,
                ).length,
        )
}
