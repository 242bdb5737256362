import { expect, test, type Phone } from '../harness'
import { countLoadedPhotos, takePhotos } from '../harness/photos'
import { disconnectAfterSync, waitUntilSynced } from '../harness/syncSteps'

const DESCRIPTION = 'The chuck slips'

async function reportFaultWithPhotos(phone: Phone, tagUid: string) {
    await phone.tapTag(tagUid)
    await phone.pressButton('Report fault')
    await phone.fillField('Description', DESCRIPTION)
    await takePhotos(phone, 2)
    await phone.pressButton('Save report')
    await phone.getByText('1 open report').waitFor()
}

async function openReport(phone: Phone) {
    await phone.pressButton('Menu')
    await phone.pressText('Maintenance')
    await phone.pressText(DESCRIPTION)
}

async function returnDamaged(phone: Phone, tagUid: string) {
    await phone.tapTag(tagUid)
    await phone.getByRole('radio', 'Damaged').click()
    await phone.fillField('Note (optional)', DESCRIPTION)
    await phone.pressButton('Return')
}

test('acceptance 4: a damaged return makes the item available and offers a report', async ({
    organisation,
    startPhone,
}) => {
    const worker = await organisation.addMember('site')
    const drill = await organisation.assignItem(
        await organisation.addItem(),
        worker,
    )
    const phone = await startPhone(worker)

    await returnDamaged(phone, drill.tagUid)

    await expect(phone.getByText('Create a maintenance report?')).toBeVisible()
    await expect
        .poll(() => organisation.fetchItemDetail(drill))
        .toMatchObject({
            item: { status: 'available' },
            assignment: {
                returnedAt: expect.any(String),
                returnCondition: 'damaged',
            },
        })
})

test('a site worker reports an item that the return has hidden', async ({
    organisation,
    startPhone,
}) => {
    const worker = await organisation.addMember('site')
    const { id: siteId } = await organisation.addSite('Mill Lane')
    const drill = await organisation.assignItem(
        await organisation.addItem({ siteId }),
        worker,
    )
    const phone = await startPhone(worker)
    await returnDamaged(phone, drill.tagUid)

    await phone.pressButton('Create report')
    await takePhotos(phone, 1)
    await phone.pressButton('Save report')

    await expect(phone.getByRole('tab', 'Scan')).toBeVisible()
    await expect
        .poll(() => organisation.fetchItemDetail(drill))
        .toMatchObject({
            item: { status: 'maintenance' },
            maintenanceReports: [{ description: DESCRIPTION }],
        })
})

test('acceptance 10: a fault report is open and shows both photos after a restart', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.addItem()
    const phone = await startPhone(await organisation.addMember('site'))
    await reportFaultWithPhotos(phone, drill.tagUid)

    await phone.restartApp()
    await openReport(phone)

    await expect(phone.getByText('Open')).toBeVisible()
    await expect.poll(() => countLoadedPhotos(phone)).toBe(2)
})

test.describe('after a restart, the photos of an offline report', () => {
    let phone: Phone

    test.beforeEach(async ({ organisation, startPhone }) => {
        const drill = await organisation.addItem()
        phone = await startPhone(await organisation.addMember('site'))
        await disconnectAfterSync(phone)
        await reportFaultWithPhotos(phone, drill.tagUid)
        await phone.restartApp()
        await expect(phone.getByText('Offline · 3 waiting')).toBeVisible()
    })

    test('load without a connection', async () => {
        await openReport(phone)

        await expect.poll(() => countLoadedPhotos(phone)).toBe(2)
    })

    test('reach a second phone', async ({ organisation, startPhone }) => {
        await phone.setOnline(true)
        await waitUntilSynced(phone)

        const secondPhone = await startPhone(organisation.owner)
        await openReport(secondPhone)

        await expect.poll(() => countLoadedPhotos(secondPhone)).toBe(2)
    })
})

test('photos appear on an open report when their uploads arrive', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.addItem()
    const phone = await startPhone(await organisation.addMember('site'))
    const releaseUploads = await phone.network.holdRequests('POST /media')
    await reportFaultWithPhotos(phone, drill.tagUid)
    const secondPhone = await startPhone(organisation.owner)
    const notFoundResponse = secondPhone.page.waitForResponse(
        (response) =>
            response.url().includes('/media/') && response.status() === 404,
    )
    await openReport(secondPhone)
    await notFoundResponse

    releaseUploads()

    await expect.poll(() => countLoadedPhotos(secondPhone)).toBe(2)
})

test('closing the report puts the item back in service', async ({
    organisation,
    startPhone,
}) => {
    const drill = await organisation.addItem()
    await organisation.applyAction('open_maintenance_report', drill, {
        type: 'fault',
        description: DESCRIPTION,
        outOfService: true,
    })
    const phone = await startPhone(await organisation.addMember('admin'))
    await openReport(phone)

    await phone.pressButton('Close report')
    await phone.fillField('Note (optional)', 'New chuck')
    await phone.pressButton('Close report')

    await expect(phone.getByText('“New chuck”')).toBeVisible()
    await expect
        .poll(() => organisation.fetchItemDetail(drill))
        .toMatchObject({ item: { status: 'available' } })
})
