import { once } from 'node:events'
import { createServer } from 'node:net'
import { SetupError } from '../environment/SetupError'
import { LOOPBACK_ADDRESS, type Ports } from './settings'

export async function assertPortsFree(ports: Ports): Promise<void> {
    for (const [variableName, port] of Object.entries(ports)) {
        try {
            // macOS lets one process bind loopback while another binds all addresses.
            await probePort(port, LOOPBACK_ADDRESS)
            await probePort(port)
        } catch (cause) {
            throw new SetupError(
                `Port ${port} is not available. Stop the program that uses it, or set ${variableName} to another port in the environment or in .env.`,
                { cause },
            )
        }
    }
}

async function probePort(port: number, host?: string): Promise<void> {
    const server = createServer().listen({ port, host })
    await once(server, 'listening')
    await once(server.close(), 'close')
}
