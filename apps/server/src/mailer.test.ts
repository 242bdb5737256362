import { startSmtpSink } from '@tapcrib/dev/smtp-sink'
import { expect, it, onTestFinished, vi } from 'vitest'
import { createSmtpMailer } from './mailer'
import { startTcpProxy } from './test/tcpProxy'

it('rejects after 8 s if the mail server does not respond', async () => {
    const sink = await startSmtpSink()
    onTestFinished(sink.close)
    const proxy = await startTcpProxy(sink.smtpUrl)
    proxy.setMode('hang')
    const mailer = createSmtpMailer({
        smtpUrl: proxy.url,
        mailFrom: 'tapcrib@example.com',
    })
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
    onTestFinished(() => vi.useRealTimers())

    const pendingError = mailer
        .sendMail({ to: 'kim@example.com', subject: 'Code', text: '123456' })
        .catch((error) => error)
    await proxy.waitForConnection()
    await vi.advanceTimersByTimeAsync(8000)

    expect(await pendingError).toMatchObject({ code: 'ETIMEDOUT' })
})
