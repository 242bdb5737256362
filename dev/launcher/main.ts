import { networkInterfaces } from 'node:os'
import { setTimeout } from 'node:timers/promises'
import { createDatabaseIfMissing, getDatabaseUrl } from '../database'
import { seedDemo } from '../demo'
import { readEnvironment } from '../environment'
import { SetupError } from '../environment/SetupError'
import { startSmtpSink } from '../smtp-sink'
import { buildPreview } from './buildPreview'
import { assertPortsFree } from './ports'
import { runServices } from './runServices'
import { listServices } from './services'
import { buildOrigin, parseSettings } from './settings'
import { formatSummary } from './summary'

const PARENT_POLL_INTERVAL_MS = 500

/** npm forwards SIGTERM only to the shell that runs this script, and dash exits without forwarding it. */
async function watchParentProcess(): Promise<void> {
    const parentPid = process.ppid
    while (process.ppid === parentPid) {
        await setTimeout(PARENT_POLL_INTERVAL_MS, undefined, { ref: false })
    }
    process.kill(process.pid, 'SIGTERM')
}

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
        await runServices(
            listServices(settings, databaseUrl, sink),
            async () => {
                console.log(
                    'Building the preview. The first build can take a minute.',
                )
                await buildPreview(buildOrigin('localhost', ports.PREVIEW_PORT))
                console.log(formatSummary(settings))
            },
        )
    } finally {
        await sink.close()
    }
}

void watchParentProcess()
try {
    await launchEnvironment()
} catch (error) {
    console.error(error instanceof SetupError ? error.message : error)
    process.exitCode = 1
}
