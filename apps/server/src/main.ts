import closeWithGrace from 'close-with-grace'
import { parseConfig } from './config'
import { startServer } from './server'

/** Long enough to finish deleting a large organisation, and shorter than systemd's 90 s. */
const SHUTDOWN_TIMEOUT_MS = 80_000

const app = await startServer(parseConfig(process.env))

closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger: app.log },
    async ({ err, signal }) => {
        app.log[err ? 'fatal' : 'info']({ err, signal }, 'Shutting down')
        await app.close()
    },
)
