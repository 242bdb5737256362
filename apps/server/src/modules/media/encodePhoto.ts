import {
    MAX_PHOTO_BYTES,
    MAX_PHOTO_EDGE_PIXELS,
    MAX_PHOTO_PIXELS,
    PHOTO_QUALITY_PERCENT,
} from '@tapcrib/domain'
import sharp, { type FitEnum } from 'sharp'
import { HttpError } from '../../http/errors'

export const PHOTO_SIZES = ['full', 'thumbnail'] as const
export type PhotoSize = (typeof PHOTO_SIZES)[number]
export type EncodedPhoto = Record<PhotoSize, Buffer>

/** The short edge, which fills the app's largest tile on a 3x display. */
const THUMBNAIL_EDGE_PIXELS = 320
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff])

export class PhotoTooLargeError extends HttpError {
    constructor() {
        super({
            code: 'too_large',
            reason: 'photo_too_large',
            message: `file must have at most ${MAX_PHOTO_BYTES} bytes and ${MAX_PHOTO_PIXELS} pixels`,
        })
    }
}

/** Decodes all of `file`, and encodes it upright and without metadata in each size. */
export async function encodePhoto(file: Buffer): Promise<EncodedPhoto> {
    // Checked first, so that an upload never reaches the parser of another format.
    if (!file.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
        throwNotJpegError()
    }
    const { width, height } = await sharp(file, { limitInputPixels: false })
        .metadata()
        .catch(throwNotJpegError)
    if (width * height > MAX_PHOTO_PIXELS) {
        throw new PhotoTooLargeError()
    }
    const full = await resizeJpeg(file, MAX_PHOTO_EDGE_PIXELS, 'inside').catch(
        throwNotJpegError,
    )
    const thumbnail = await resizeJpeg(full, THUMBNAIL_EDGE_PIXELS, 'outside')
    return { full, thumbnail }
}

function resizeJpeg(
    file: Buffer,
    edgePixels: number,
    fit: keyof FitEnum,
): Promise<Buffer> {
    return sharp(file)
        .autoOrient()
        .resize(edgePixels, edgePixels, { fit, withoutEnlargement: true })
        .jpeg({ quality: PHOTO_QUALITY_PERCENT })
        .toBuffer()
}

function throwNotJpegError(): never {
    const message = 'file must be a complete JPEG image'
    throw new HttpError({
        code: 'invalid_input',
        reason: 'photo_not_jpeg',
        message,
        fields: { file: message },
    })
}
