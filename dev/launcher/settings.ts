import type { NetworkInterfaceInfo } from 'node:os'
import path from 'node:path'
import { createObjectSchema, parseInput } from '@tapcrib/domain'
import * as yup from 'yup'
import { REPOSITORY_DIRECTORY } from '../environment'
import { SetupError } from '../environment/SetupError'

export const LOOPBACK_ADDRESS = '127.0.0.1'

/** A phone cannot reach the interfaces of containers, virtual machines and VPNs. */
const VIRTUAL_INTERFACE_NAME =
    /^(docker|br-|bridge|veth|virbr|vmnet|vbox|utun|tun|wg|tailscale)/i

export type Ports = Record<
    'PORT' | 'METRO_PORT' | 'PREVIEW_PORT' | 'SINK_PORT',
    number
>

export interface Settings {
    ports: Ports
    /** Undefined if this machine is on no network. */
    lanAddress: string | undefined
    mediaDirectory: string
    logLevel: string
}

const portField = yup
    .number()
    .typeError('${path} must be a number')
    .integer()
    .min(1)
    .max(65_535)

const environmentSchema = createObjectSchema({
    PORT: portField.default(3000),
    METRO_PORT: portField.default(8081),
    PREVIEW_PORT: portField.default(8082),
    SINK_PORT: portField.default(8025),
    LAN_ADDRESS: yup.string().min(1),
    MEDIA_DIRECTORY: yup.string().min(1).default('.data/media'),
    LOG_LEVEL: yup.string().default('warn'),
})

export function parseSettings(
    environment: Partial<Record<string, string>>,
    interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>,
): Settings {
    const result = parseInput(environmentSchema, environment)
    if (!result.isValid) {
        throw new SetupError(Object.values(result.fields).join('\n'))
    }
    const { LAN_ADDRESS, MEDIA_DIRECTORY, LOG_LEVEL, ...ports } = result.value
    return {
        ports,
        lanAddress: LAN_ADDRESS ?? findLanAddress(interfaces),
        mediaDirectory: path.resolve(REPOSITORY_DIRECTORY, MEDIA_DIRECTORY),
        logLevel: LOG_LEVEL,
    }
}

export function buildOrigin(host: string, port: number): string {
    return `http://${host}:${port}`
}

function findLanAddress(
    interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>,
): string | undefined {
    return Object.entries(interfaces)
        .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
        .flatMap(([, addresses = []]) => addresses)
        .find(({ family, internal }) => family === 'IPv4' && !internal)?.address
}
