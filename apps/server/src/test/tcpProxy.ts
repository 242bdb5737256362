import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { onTestFinished, vi } from 'vitest'

const POSTGRESQL_PORT = 5432

/**
 * Starts a proxy on loopback for the current test. Its `url` is `targetUrl` with the proxy's address.
 * The mode `forward` passes data on, `reset` closes every connection, and `hang` discards all data.
 */
export async function startTcpProxy(targetUrl) {
    const target = new URL(targetUrl)
    const clientSockets = new Set()
    let mode = 'forward'

    const proxy = createServer((socket) => {
        clientSockets.add(socket)
        socket.on('close', () => clientSockets.delete(socket))
        socket.on('error', () => socket.destroy())
        if (mode === 'forward') {
            forwardConnection(socket, target)
        } else {
            interruptConnection(socket, mode)
        }
    })
    await once(proxy.listen(0, '127.0.0.1'), 'listening')

    /** An interrupted connection stays so when the mode returns to `forward`. */
    function setMode(nextMode) {
        mode = nextMode
        if (mode !== 'forward') {
            clientSockets.forEach((socket) => interruptConnection(socket, mode))
        }
    }

    onTestFinished(async () => {
        setMode('reset')
        await once(proxy.close(), 'close')
    })
    return {
        url: Object.assign(new URL(target), {
            host: `127.0.0.1:${proxy.address().port}`,
        }).href,
        setMode,
        waitForConnection: () => once(proxy, 'connection'),
        waitForData: () =>
            Promise.race(
                Array.from(clientSockets, (socket) => once(socket, 'data')),
            ),
        waitForConnectionCount: (count) =>
            vi.waitUntil(() => clientSockets.size >= count, 20_000),
    }
}

function forwardConnection(socket, { hostname, port }) {
    const targetSocket = connect(Number(port || POSTGRESQL_PORT), hostname)
    socket.setNoDelay().pipe(targetSocket.setNoDelay()).pipe(socket)
    socket.on('close', () => targetSocket.destroy())
    targetSocket.on('error', () => socket.destroy())
}

function interruptConnection(socket, mode) {
    if (mode === 'reset') {
        socket.resetAndDestroy()
    } else {
        socket.unpipe().resume()
    }
}
