import { expect, test } from '../harness'

/** Presses the export button, and resolves to the file that reaches the share sheet. */
async function exportFile(phone, buttonName = 'Export CSV') {
    const listFiles = async () =>
        (await phone.controls.getRecords()).sharedFiles
    await phone.pressButton(buttonName)
    await expect.poll(listFiles).toHaveLength(1)
    return (await listFiles())[0]
}

test('the item export keeps formulas and serial numbers as text', async ({
    organisation,
    startPhone,
}) => {
    const item = await organisation.addItem({
        name: '=Säge, "groß"',
        serial: '000420',
        tagUid: '04123456789012',
    })
    await organisation.assignItem(item, await organisation.addMember('site'))
    const phone = await startPhone(await organisation.addMember('office'))
    await phone.pressButton('Menu')
    await phone.pressText('Export items')

    const file = await exportFile(phone)

    expect(file).toEqual({
        fileName: `Tapcrib-Inventory-${organisation.getDate()}.csv`,
        text:
            '\uFEFFName,Category,Serial number,Site,Tag UID,Status,Holder,Due date,Missing\r\n' +
            `"'=Säge, ""groß""",Power tools,'000420,Main yard,04 12 34 56 78 90 12,Assigned,Sam Porter,${organisation.getDate(1)},\r\n`,
    })
})

for (const [language, buttonName] of [
    ['en', 'Export CSV'],
    ['de', 'CSV-Export'],
]) {
    test(`the item export in ${language} imports as all existing`, async ({
        organisation,
        startPhone,
    }) => {
        const items = [
            { name: 'Drill A' },
            { name: '=Säge; 1,5 "groß"', serial: '000420', tagUid: null },
            { name: '-20° heater', serial: '12E3', tagUid: null },
        ]
        for (const fields of items) {
            await organisation.addItem(fields)
        }
        const phone = await startPhone(organisation.owner, {
            settings: { languageCodes: [language] },
        })
        await phone.openRoute('/export')
        const { fileName, text } = await exportFile(phone, buttonName)
        const form = new FormData()
        form.append('file', new Blob([text]), fileName)

        const result = await organisation.owner.api.sendRequest(
            'POST',
            '/imports',
            form,
        )

        expect(result).toMatchObject({
            createdCount: 0,
            existingCount: items.length,
        })
    })
}

test.describe("in another time zone than the phone's", () => {
    const timeZone = 'Asia/Kolkata'
    test.use({ organisationFields: { timeZone } })

    test("a report export has the organisation's local time", async ({
        organisation,
        startPhone,
    }) => {
        const item = await organisation.addItem()
        await organisation.assignItem(
            item,
            await organisation.addMember('site'),
            { dueInDays: -1 },
        )
        const { assignment } = await organisation.fetchItemDetail(item)
        const [date, time] = new Date(assignment.assignedAt)
            .toLocaleString('sv', {
                timeZone,
                dateStyle: 'short',
                timeStyle: 'short',
            })
            .split(' ')
        const phone = await startPhone(organisation.owner)
        await phone.pressTab('Reports')

        const { text } = await exportFile(phone)

        expect(text.split('\r\n')).toEqual([
            '\uFEFFDate,Time,Item,Category,Serial number,Site,Holder,Due date,Status,End date,Recorded by',
            `${date},${time},Drill A,Power tools,,Main yard,Sam Porter,${organisation.getDate(-1)},Overdue,,Olivia Grant`,
            '',
        ])
    })
})

test('the audit log export has only the filtered events', async ({
    organisation,
    startPhone,
}) => {
    const item = await organisation.addItem({ serial: '1182' })
    await organisation.applyAction('edit_item', item, { serial: '01182' })
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/audit-log')
    await phone.pressButton('Type: All types')
    await phone.getByRole('radio', 'Edited').click()

    const { text } = await exportFile(phone)

    expect(text.split('\r\n').slice(1)).toEqual([
        expect.stringContaining(
            ',Drill A,Edited,Main yard,,,Olivia Grant,Edited · Serial number: 1182 → 01182',
        ),
        '',
    ])
})
