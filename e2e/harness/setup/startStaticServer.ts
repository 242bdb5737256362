import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import sirv from 'sirv'

const HOST = '127.0.0.1'

interface StaticServer {
    url: string
    serveDirectory: (directory: string) => void
    close: () => Promise<void>
}

/** Listens before there are files to serve, so that the API can start during the export. */
export async function startStaticServer(): Promise<StaticServer> {
    const server = createServer()
    await once(server.listen(0, HOST), 'listening')
    return {
        url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
        serveDirectory: (directory) => {
            server.on('request', sirv(directory, { single: true, etag: true }))
        },
        close: async () => {
            server.closeAllConnections()
            await once(server.close(), 'close')
        },
    }
}
