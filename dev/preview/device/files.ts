import { MAX_PHOTO_EDGE_PIXELS, PHOTO_QUALITY_PERCENT } from '@tapcrib/domain'
import type { PickedDocument } from '@tapcrib/mobile/services/documents'

export async function pickPhotos(): Promise<string[]> {
    const files = await pickFiles({ accept: 'image/*', multiple: true })
    return files.map((file) => URL.createObjectURL(file))
}

export async function pickDocument(): Promise<PickedDocument | null> {
    const [file] = await pickFiles({
        accept: '.csv,.tsv,.txt,.xlsx',
        multiple: false,
    })
    return file ? { name: file.name, sizeBytes: file.size, file } : null
}

export function downloadCsvFile(fileName: string, text: string): void {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }))
    link.download = fileName
    link.click()
    URL.revokeObjectURL(link.href)
}

/** Returns a JPEG data URI. The browser applies the EXIF orientation when it decodes. */
export async function resizePhoto(uri: string): Promise<string> {
    const image = new Image()
    image.src = uri
    await image.decode()

    const scale = Math.min(
        1,
        MAX_PHOTO_EDGE_PIXELS / Math.max(image.width, image.height),
    )
    const canvas = document.createElement('canvas')
    canvas.width = Math.max(1, Math.round(image.width * scale))
    canvas.height = Math.max(1, Math.round(image.height * scale))
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height)
    return canvas.toDataURL('image/jpeg', PHOTO_QUALITY_PERCENT / 100)
}

function pickFiles(
    attributes: Pick<HTMLInputElement, 'accept' | 'multiple'>,
): Promise<File[]> {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        ...attributes,
    })
    return new Promise((resolve) => {
        input.addEventListener('change', () => {
            resolve(Array.from(input.files ?? []))
        })
        input.addEventListener('cancel', () => {
            resolve([])
        })
        input.click()
    })
}
