import { onTestFinished } from 'vitest'
import { queryDatabase } from '../../database'
import { startInProcessServer } from '../../in-process-server'
import { createTemporaryStorage } from '../../temporary-storage'

/** Starts the real server for the current test. Its backup is a template copy, which needs no client tools. */
export async function startRestorableServer(getNow) {
    const storage = await createTemporaryStorage()
    const name = new URL(storage.databaseUrl).pathname.slice(1)
    const backupName = `${name}_backup`
    const backupUrl = Object.assign(new URL(storage.databaseUrl), {
        pathname: backupName,
    }).href
    const runSql = (statement) => queryDatabase(storage.databaseUrl, statement)
    let server = await startInProcessServer(storage, getNow)

    onTestFinished(async () => {
        await server.close()
        await runSql(`drop database if exists ${backupName} with (force)`)
        await storage.remove()
    })
    return {
        fetch: (path, init) => server.fetch(path, init),
        getLatestSignInCode: (email) => server.getLatestSignInCode(email),
        async createBackup() {
            // A template must have no other connections.
            await server.close()
            await runSql(`create database ${backupName} template ${name}`)
            server = await startInProcessServer(storage, getNow)
        },
        async restoreBackup() {
            await server.close()
            server = await startInProcessServer(
                { ...storage, databaseUrl: backupUrl },
                getNow,
            )
        },
    }
}
