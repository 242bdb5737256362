import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { isRecord } from '@tapcrib/domain'
import type { AppConfig } from '../../config'
import { HttpError, NotFoundError } from '../../http/errors'
import { generateStagingPath, getOrganisationDirectory } from './directories'
import { PHOTO_SIZES, type EncodedPhoto, type PhotoSize } from './encodePhoto'

export interface PhotoId {
    orgId: string
    key: string
}

/** Moves the staged files to their final paths, and resolves when the move is durable. */
export type PublishPhoto = (photoId: PhotoId) => Promise<void>

/** Writes `photo` to a temporary directory for the duration of `work`, which may publish it. */
export async function runWithStagedPhoto(
    config: AppConfig,
    photo: EncodedPhoto,
    work: (publishPhoto: PublishPhoto) => Promise<void>,
): Promise<void> {
    const stagingDirectory = generateStagingPath(config)

    async function publishPhoto(photoId: PhotoId): Promise<void> {
        const directory = getOrganisationDirectory(config, photoId.orgId)
        await mkdir(directory, { recursive: true })
        for (const size of PHOTO_SIZES) {
            await rename(
                join(stagingDirectory, size),
                getPhotoPath(config, photoId, size),
            )
        }
        await syncDirectory(directory)
        await syncDirectory(config.mediaDirectory)
    }

    await mkdir(stagingDirectory, { recursive: true }).catch(throwStorageError)
    try {
        for (const size of PHOTO_SIZES) {
            await writeFile(join(stagingDirectory, size), photo[size], {
                flush: true,
            }).catch(throwStorageError)
        }
        await work((photoId) => publishPhoto(photoId).catch(throwStorageError))
    } finally {
        await rm(stagingDirectory, { recursive: true, force: true }).catch(
            throwStorageError,
        )
    }
}

export async function readPhotoFile(
    config: AppConfig,
    photoId: PhotoId,
    size: PhotoSize,
): Promise<Buffer> {
    try {
        return await readFile(getPhotoPath(config, photoId, size))
    } catch (error) {
        if (isRecord(error) && error.code === 'ENOENT') {
            throw new NotFoundError('photo file')
        }
        return throwStorageError(error)
    }
}

export async function deletePhotoFiles(
    config: AppConfig,
    photoId: PhotoId,
): Promise<void> {
    for (const size of PHOTO_SIZES) {
        await rm(getPhotoPath(config, photoId, size), { force: true })
    }
}

function getPhotoPath(
    config: AppConfig,
    { orgId, key }: PhotoId,
    size: PhotoSize,
): string {
    return join(getOrganisationDirectory(config, orgId), `${key}.${size}.jpg`)
}

async function syncDirectory(directory: string): Promise<void> {
    const handle = await open(directory)
    await handle.sync().finally(() => handle.close())
}

function throwStorageError(cause: unknown): never {
    throw new HttpError(
        { code: 'unavailable', message: 'The media directory is unavailable' },
        { cause },
    )
}
