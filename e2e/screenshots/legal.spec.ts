import { captureScreen, expect, test } from '../harness'

test('the privacy policy', async ({ startPhone }) => {
    const phone = await startPhone()
    await phone.pressButton('Privacy policy')

    await expect(phone.getByText('Who is responsible')).toBeVisible()
    await captureScreen(phone, 'privacy')
})

test('licences', async ({ createPhone }) => {
    const phone = await createPhone()
    await phone.startApp('/licences')
    await expect(phone.getField('Package or licence')).toBeVisible()
    await captureScreen(phone, 'licences')

    await phone.fillField('Package or licence', 'hammer drill')
    await expect(phone.getByText('No package found')).toBeVisible()
    await captureScreen(phone, 'no-results')

    await phone.fillField('Package or licence', 'paper')
    await phone.pressText('react-native-paper')
    await expect(phone.getByText(/Permission is hereby granted/)).toBeVisible()
    await captureScreen(phone, 'licence-text')
})
