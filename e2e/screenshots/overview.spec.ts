import { captureScreen, expect, test } from '../harness'

test('the main screens of the demo organisation', async ({
    demo,
    startPhone,
}) => {
    const {
        rows: [hammer],
    } = await demo.admin.api.sendRequest(
        'GET',
        '/items?search=Rotary hammer 18 V&overdue=true',
    )
    const phone = await startPhone(demo.admin)
    await expect(phone.getByText(/items are overdue/)).toBeVisible()
    await captureScreen(phone, 'scan')

    await phone.tapTag(hammer.tagUid)
    await expect(phone.getByText('Return?')).toBeVisible()
    await captureScreen(phone, 'return')

    await phone.pressButton('Not now')
    await captureScreen(phone, 'item-detail')

    await phone.pressButton('Back')
    await phone.pressTab('Inventory')
    await captureScreen(phone, 'inventory')
})
