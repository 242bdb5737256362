import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import cors from '@fastify/cors'
import { SIGN_IN_CODE_LENGTH, type IsoTimestamp } from '@tapcrib/domain'
import Fastify, { type FastifyInstance } from 'fastify'
import { simpleParser, type ParsedMail } from 'mailparser'
import { SMTPServer } from 'smtp-server'

const LOOPBACK_HOST = '127.0.0.1'
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/
const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`)

interface SinkMessage {
    to: string
    subject: string
    text: string
    /** The sign-in code in `text`, if it has one. */
    code: string | null
    receivedAt: IsoTimestamp
}

export interface SmtpSink {
    /** The value for the server's `SMTP_URL`. */
    smtpUrl: string
    /** The origin that serves `GET /messages/latest?to=EMAIL`. */
    httpUrl: string
    /** Without `to`, returns the latest message to any address. */
    findLatestMessage: (to?: string) => SinkMessage | undefined
    close: () => Promise<void>
}

/** Starts an SMTP server that keeps messages in memory. SMTP uses a free port, and so does HTTP without `httpPort`. */
export async function startSmtpSink({ httpPort = 0 } = {}): Promise<SmtpSink> {
    const messages: SinkMessage[] = []

    function findLatestMessage(to?: string): SinkMessage | undefined {
        const address = to?.trim().toLowerCase()
        return messages.findLast(
            (message) => !address || message.to === address,
        )
    }

    const httpServer = buildHttpServer(findLatestMessage)
    const httpUrl = await httpServer.listen({
        host: LOOPBACK_HOST,
        port: httpPort,
    })
    const smtpServer = buildSmtpServer(messages)
    await once(smtpServer.listen(0, LOOPBACK_HOST), 'listening')
    const { port } = smtpServer.server.address() as AddressInfo

    return {
        smtpUrl: `smtp://${LOOPBACK_HOST}:${port}`,
        httpUrl,
        findLatestMessage,
        close: async () => {
            await httpServer.close()
            await new Promise<void>((resolve) => {
                smtpServer.close(resolve)
            })
        },
    }
}

export function findSignInCode(text: string): string | null {
    return CODE_PATTERN.exec(text)?.[0] ?? null
}

function buildSmtpServer(messages: SinkMessage[]): SMTPServer {
    const server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        // A pooled client would otherwise delay `close` by 30 seconds.
        closeTimeout: 100,
        onData: (stream, { envelope }, callback) => {
            simpleParser(stream).then((mail) => {
                for (const { address } of envelope.rcptTo) {
                    messages.push(buildMessage(address, mail))
                }
                callback()
            }, callback)
        },
    })
    // Without a listener, a client that disconnects mid-message would end the process.
    return server.on('error', (error) => {
        console.error(`SMTP sink: ${error.message}`)
    })
}

function buildMessage(
    address: string,
    { subject = '', text = '' }: ParsedMail,
): SinkMessage {
    return {
        to: address.toLowerCase(),
        subject,
        text,
        code: findSignInCode(text),
        receivedAt: new Date().toISOString(),
    }
}

function buildHttpServer(
    findLatestMessage: SmtpSink['findLatestMessage'],
): FastifyInstance {
    const server = Fastify({ forceCloseConnections: true })
    const querystring = {
        type: 'object',
        properties: { to: { type: 'string' } },
    }
    server.register(cors, { origin: LOOPBACK_ORIGIN })
    server.get<{ Querystring: { to?: string } }>(
        '/messages/latest',
        { schema: { querystring } },
        (request, reply) => {
            // CORS does not stop a page whose own domain resolves to loopback.
            if (
                !LOOPBACK_ORIGIN.test(`${request.protocol}://${request.host}`)
            ) {
                return reply
                    .code(403)
                    .send({ message: 'Host must be a loopback address' })
            }
            const message = findLatestMessage(request.query.to)
            // The preview polls this route, and a browser logs every 404 as an error.
            return message ? reply.send(message) : reply.code(204).send()
        },
    )
    return server
}
