import { createTransport } from 'nodemailer'
import type { Config } from './config'

/** Shorter than the app's 10 s request timeout, so that the app receives the 503. */
const SMTP_TIMEOUT_MS = 8000
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]']

export interface Mail {
    to: string
    subject: string
    text: string
}

export interface Mailer {
    /** Resolves when the mail server has accepted `mail`. */
    sendMail: (mail: Mail) => Promise<void>
}

export function createSmtpMailer({
    smtpUrl,
    mailFrom,
}: Pick<Config, 'smtpUrl' | 'mailFrom'>): Mailer {
    const { hostname, password } = new URL(smtpUrl)
    const transport = createTransport({
        url: smtpUrl,
        // A password must not cross the network unencrypted.
        requireTLS: password !== '' && !LOOPBACK_HOSTS.includes(hostname),
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    })
    return {
        async sendMail({ to, subject, text }) {
            // Nodemailer would parse a string as an address list.
            await transport.sendMail({
                from: mailFrom,
                to: { name: '', address: to },
                subject,
                text,
            })
        },
    }
}
