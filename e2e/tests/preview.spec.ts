import { createEmail, expect, fetchSignInCode, test } from '../harness'

const DESKTOP_OPTIONS = {
    hasControls: true,
    viewport: { width: 1360, height: 900 },
}

test.describe('preview controls', () => {
    test('sign in as a test login', async ({ startPhone }) => {
        const desktop = await startPhone(null, DESKTOP_OPTIONS)
        const app = desktop.page.frameLocator('iframe')

        await desktop.pressButton(/^Site worker/)

        await app.getByRole('tab', { name: /My tools/ }).click()
        await expect(app.getByText('Rotary hammer 18 V')).toBeVisible()
    })

    test('show the latest sign-in code', async ({ createPhone, runState }) => {
        const email = createEmail()
        const phone = await createPhone(null, { hasControls: true })
        // Parallel tests send mail to the same sink.
        await phone.page.route(`${runState.sinkUrl}/**`, (route) =>
            route.continue({
                url: `${runState.sinkUrl}/messages/latest?to=${email}`,
            }),
        )
        await phone.startApp()
        await phone.signIn(email)

        await phone.pressButton('Preview controls')

        await expect(
            phone.getByRole('status', 'Latest sign-in code'),
        ).toHaveText(await fetchSignInCode(email))
    })

    test('tap the tag of an item by its name', async ({
        organisation,
        startPhone,
    }) => {
        const drill = await organisation.addItem({ name: 'Drill A' })
        const phone = await startPhone(organisation.owner, {
            hasControls: true,
        })

        await phone.pressButton('Preview controls')
        await phone.pressButton(/^Drill A/)

        await expect(phone.page).toHaveURL(new RegExp(`/items/${drill.id}`))
    })

    test('list the tags of a test login after switching to it', async ({
        organisation,
        startPhone,
    }) => {
        await organisation.addItem({ name: 'Drill A' })
        const desktop = await startPhone(organisation.owner, DESKTOP_OPTIONS)
        await desktop.getByRole('button', /^Drill A/).waitFor()

        await desktop.pressButton(/^Office worker/)

        await expect(
            desktop.getByRole('button', /^Generator 3 kW/),
        ).toBeEnabled()
    })

    test('switch NFC off', async ({ organisation, startPhone }) => {
        const desktop = await startPhone(organisation.owner, DESKTOP_OPTIONS)
        const app = desktop.page.frameLocator('iframe')

        await desktop.pressButton('Off')

        await expect(app.getByText('NFC is switched off')).toBeVisible()
    })
})

test.describe('simulated phone', () => {
    test('shows a system sheet for the iOS reader', async ({
        organisation,
        startPhone,
    }) => {
        const phone = await startPhone(organisation.owner, {
            settings: { hasSystemSheet: true },
        })

        await phone.pressButton('Tap tag')

        await expect(phone.getByRole('dialog', 'Ready to Scan')).toContainText(
            'Hold the top of your iPhone',
        )
    })

    test('stays offline after a restart', async ({ startPhone }) => {
        const phone = await startPhone()
        await phone.setOnline(false)

        await phone.restartApp()

        expect(await phone.controls.getSettings()).toMatchObject({
            isOnline: false,
        })
    })
})
