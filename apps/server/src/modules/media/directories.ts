// MEDIA_DIRECTORY has one directory per organisation, and one staging directory per running upload.
import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { readdir, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { subHours } from 'date-fns/subHours'
import type { FastifyRequest } from 'fastify'
import type { Dependencies } from '../../app'
import type { AppConfig } from '../../config'

const STAGING_DIRECTORY_PREFIX = 'upload-'

export function getOrganisationDirectory(
    config: AppConfig,
    orgId: string,
): string {
    return join(config.mediaDirectory, orgId)
}

/** The path is on the same file system as the organisation directories, so a rename is atomic. */
export function generateStagingPath(config: AppConfig): string {
    return join(config.mediaDirectory, STAGING_DIRECTORY_PREFIX + randomUUID())
}

/** Call this after `deleteOrganisation` has committed, because a rollback could not restore the files. */
export async function deleteOrganisationDirectory(
    { server, log }: FastifyRequest,
    orgId: string,
): Promise<void> {
    const directory = getOrganisationDirectory(
        server.dependencies.config,
        orgId,
    )
    try {
        await rm(directory, { recursive: true, force: true })
    } catch (error) {
        log.error(
            { err: error, directory },
            "Deleting the organisation's media directory failed",
        )
    }
}

/** Deletes the staging directories of processes that were killed during an upload. */
export async function deleteStaleStagingDirectories({
    config: { mediaDirectory },
    clock,
}: Dependencies): Promise<void> {
    // The first upload creates the directory.
    if (!existsSync(mediaDirectory)) {
        return
    }
    const directories = (await readdir(mediaDirectory))
        .filter((name) => name.startsWith(STAGING_DIRECTORY_PREFIX))
        .map((name) => join(mediaDirectory, name))
    for (const directory of directories) {
        // A running upload deletes its own directory, possibly since `readdir`.
        const stats = await stat(directory).catch(() => null)
        if (stats && stats.mtime < subHours(clock.getNow(), 1)) {
            await rm(directory, { recursive: true, force: true })
        }
    }
}
