import { captureScreen, createEmail, expect, test } from '../harness'

test('signing in', async ({ startPhone }) => {
    const phone = await startPhone()
    await captureScreen(phone, 'sign-in')

    await phone.fillField('Work email', 'sam@')
    await phone.pressButton('Send code')
    await expect(phone.getByText(/^Enter an email address/)).toBeVisible()
    await captureScreen(phone, 'invalid-email')

    await phone.fillField('Work email', createEmail('sam'))
    const releaseRequests =
        await phone.network.holdRequests('POST /auth/request')
    await phone.pressButton('Send code')
    await captureScreen(phone, 'sending')

    releaseRequests()
    await expect(phone.getByText('Check your email')).toBeVisible()
    await captureScreen(phone, 'enter-code')
})

test('server failure', async ({ startPhone }) => {
    const phone = await startPhone()
    await phone.network.failRequests('POST /auth/request', {
        code: 'unavailable',
    })

    await phone.fillField('Work email', createEmail('sam'))
    await phone.pressButton('Send code')

    await expect(phone.getByRole('alert')).toBeVisible()
    await captureScreen(phone, 'send-failed')
})

test('a timeout', async ({ startPhone }) => {
    const phone = await startPhone()
    await phone.network.holdRequests('POST /auth/request')

    await phone.fillField('Work email', createEmail('sam'))
    await phone.pressButton('Send code')

    await expect(phone.getByText(/^The server took too long/)).toBeVisible()
    await captureScreen(phone, 'timeout')
})

test('a wrong code', async ({ startPhone }) => {
    const phone = await startPhone()
    await phone.network.failRequests('POST /auth/verify', {
        code: 'unauthorized',
    })

    await phone.signIn(createEmail('sam'))

    await expect(phone.getByText('Code not valid')).toBeVisible()
    await captureScreen(phone, 'code-not-valid')
})

test('an expired session', async ({ organisation, startPhone }) => {
    const phone = await startPhone(organisation.owner)
    await expect(phone.getByText('Tap tag')).toBeVisible()
    await organisation.owner.api.sendRequest('POST', '/auth/sign-out')

    await phone.restartApp()

    await expect(phone.getByText('Your session has ended')).toBeVisible()
    await captureScreen(phone, 'session-expired')
})

test('a code that cannot be checked', async ({ startPhone }) => {
    const phone = await startPhone()
    await phone.network.failRequests('POST /auth/verify', {
        code: 'unavailable',
    })
    const releaseRequests =
        await phone.network.holdRequests('POST /auth/verify')
    await phone.signIn(createEmail('sam'))
    await expect(phone.getByRole('progressbar')).toBeVisible()
    await captureScreen(phone, 'checking-code')

    releaseRequests()
    await phone.controls.updateSettings({ clockOffsetMs: 30_000 })
    await expect(phone.getByRole('button', 'Send a new code')).toBeVisible()
    await captureScreen(phone, 'check-failed')
})
