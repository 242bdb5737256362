import { once } from 'node:events'
import { createServer } from 'node:net'
import { SetupError } from '../environment/SetupError'
import { LOOPBACK_ADDRESS, type Ports } from './settings'

/** Throws an error that names every unavailable port. */
export async function assertPortsFree(ports: Ports): Promise<void> {
    const messages: string[] = []
    for (const [variableName, port] of Object.entries(ports)) {
        try {
            // macOS lets one process bind loopback while another binds all addresses.
            await probePort(port, LOOPBACK_ADDRESS)
            await probePort(port)
        } catch {
            messages.push(
                `Port ${port} is not available. Stop the program that uses it, or set ${variableName} to another port in .env.`,
            )
        }
    }
    if (messages.length > 0) {
        throw new SetupError(messages.join('\n'))
    }
}

async function probePort(port: number, host?: string): Promise<void> {
    const server = createServer().listen({ port, host })
    await once(server, 'listening')
    await once(server.close(), 'close')
}
