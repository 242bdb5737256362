import { existsSync } from 'node:fs'
import { mkdtemp, utimes } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, it } from 'vitest'
import { createTestServer, NOW } from '../../test/testServer'
import { deleteStaleStagingDirectories } from './directories'

const server = await createTestServer()

it.each([
    ['deletes an old staging directory', 'upload-', 61, false],
    ['keeps a recent staging directory', 'upload-', 59, true],
    ['keeps any other directory', 'organisation-', 61, true],
])('%s', async (_description, prefix, minutes, isKept) => {
    const directory = await mkdtemp(join(server.mediaDirectory, prefix))
    await utimes(directory, new Date(NOW), new Date(NOW))
    server.advanceTime({ minutes })

    await deleteStaleStagingDirectories(server.app.dependencies)

    expect(existsSync(directory)).toBe(isKept)
})
