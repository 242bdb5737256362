import path from 'node:path'
import { REPOSITORY_DIRECTORY } from '../environment'
import type { SmtpSink } from '../smtp-sink'
import { buildOrigin, LOOPBACK_ADDRESS, type Settings } from './settings'

export interface Service {
    name: string
    command: string
    cwd: string
    env: Record<string, string>
    /** Answers with status 200 once the service is ready. */
    statusUrl: string
}

export function listServices(
    {
        ports,
        lanAddress = LOOPBACK_ADDRESS,
        mediaDirectory,
        logLevel,
    }: Settings,
    databaseUrl: string,
    sink: Pick<SmtpSink, 'smtpUrl' | 'httpUrl'>,
): Service[] {
    const loopbackApiUrl = buildOrigin(LOOPBACK_ADDRESS, ports.PORT)
    const previewOrigins = ['localhost', LOOPBACK_ADDRESS].map((host) =>
        buildOrigin(host, ports.PREVIEW_PORT),
    )
    return [
        {
            name: 'api',
            command: 'tsx watch --clear-screen=false src/main.ts',
            cwd: path.join(REPOSITORY_DIRECTORY, 'apps/server'),
            env: {
                DATABASE_URL: databaseUrl,
                SMTP_URL: sink.smtpUrl,
                MAIL_FROM: 'Tapcrib <tapcrib@example.com>',
                MEDIA_DIRECTORY: mediaDirectory,
                HOST: '0.0.0.0',
                PORT: String(ports.PORT),
                CORS_ORIGIN: previewOrigins.join(),
                LOG_LEVEL: logLevel,
            },
            statusUrl: `${loopbackApiUrl}/health`,
        },
        {
            name: 'metro',
            command: `expo start --dev-client --port ${ports.METRO_PORT}`,
            cwd: path.join(REPOSITORY_DIRECTORY, 'apps/mobile'),
            env: {
                EXPO_OFFLINE: '1',
                EXPO_PUBLIC_API_URL: buildOrigin(lanAddress, ports.PORT),
                REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
            },
            statusUrl: `${buildOrigin(LOOPBACK_ADDRESS, ports.METRO_PORT)}/status`,
        },
        {
            name: 'preview',
            command: `npm start --silent -- --port ${ports.PREVIEW_PORT}`,
            cwd: path.join(REPOSITORY_DIRECTORY, 'dev/preview'),
            env: {
                EXPO_OFFLINE: '1',
                EXPO_PUBLIC_API_URL: loopbackApiUrl,
                EXPO_PUBLIC_SINK_URL: sink.httpUrl,
            },
            statusUrl: `${buildOrigin('localhost', ports.PREVIEW_PORT)}/status`,
        },
    ]
}
