import { captureScreen, expect, test } from '../harness'

test('an error during rendering', async ({ demo, startPhone }) => {
    const phone = await startPhone(demo.admin)
    // React logs the error that this scenario provokes.
    await phone.page.removeAllListeners('console')
    await phone.page.route('**/events*', (route) =>
        route.fulfill({ json: { rows: [null], nextCursor: null } }),
    )

    await phone.openRoute('/audit-log')

    await expect(phone.getByText('Something went wrong')).toBeVisible()
    await captureScreen(phone, 'crash')
})
