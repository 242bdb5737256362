import { networkInterfaces } from 'node:os'
import { createDatabaseIfMissing, getDatabaseUrl } from '../database'
import { seedDemo } from '../demo'
import { readEnvironment } from '../environment'
import { SetupError } from '../environment/SetupError'
import { startSmtpSink } from '../smtp-sink'
import { assertPortsFree } from './ports'
import { runServices } from './runServices'
import { listServices } from './services'
import { parseSettings } from './settings'
import { formatSummary } from './summary'

async function launchEnvironment(): Promise<void> {
    const settings = parseSettings(readEnvironment(), networkInterfaces())
    const { ports, mediaDirectory } = settings
    await assertPortsFree(ports)

    console.log('Preparing the database and the demo organisation')
    const databaseUrl = getDatabaseUrl()
    await createDatabaseIfMissing(databaseUrl)
    await seedDemo({ databaseUrl, mediaDirectory })

    const sink = await startSmtpSink({ httpPort: ports.SINK_PORT })
    try {
        await runServices(listServices(settings, databaseUrl, sink), () => {
            console.log(formatSummary(settings))
        })
    } finally {
        await sink.close()
    }
}

try {
    await launchEnvironment()
} catch (error) {
    console.error(error instanceof SetupError ? error.message : error)
    process.exitCode = 1
}
