import sharp from 'sharp'
import { readBody } from '../../../test/client'

export function createImage({ width = 64, height = 48 } = {}) {
    return sharp({ create: { width, height, channels: 3, background: 'red' } })
}

export function createJpeg(options) {
    return createImage(options).jpeg().toBuffer()
}

export function buildFileForm(file) {
    const form = new FormData()
    form.append('file', new Blob([file], { type: 'image/jpeg' }), 'photo.jpg')
    return form
}

export function postPhoto(client, file, key) {
    return client.post(
        '/media',
        buildFileForm(file),
        key && { 'idempotency-key': key },
    )
}

/** Returns the key of a new photo. */
export async function uploadPhoto(client, file) {
    return (await readBody(postPhoto(client, file ?? (await createJpeg())))).key
}
