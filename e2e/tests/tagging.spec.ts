import { DEFAULT_PAGE_SIZE } from '@tapcrib/domain'
import { createTagUid, expect, test } from '../harness'
import { importCsv } from '../harness/imports'

test('a tag that is undone and linked again offline reaches the server', async ({
    organisation,
    startPhone,
}) => {
    const tagUid = createTagUid()
    await importCsv(organisation, 'Name\nDrill\nSaw')
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/tagging')
    await expect(phone.getByRole('heading', 'Drill')).toBeVisible()
    await phone.setOnline(false)

    await phone.tapTag(tagUid)
    await phone.pressButton('Undo')
    await expect(phone.getByRole('heading', 'Drill')).toBeVisible()
    await phone.pressButton('Skip')
    await expect(phone.getByRole('heading', 'Saw')).toBeVisible()
    await phone.tapTag(tagUid)
    await phone.setOnline(true)

    await expect
        .poll(() => organisation.fetchRows('/items'))
        .toMatchObject([{ tagUid: null }, { tagUid }])
})

test('skipping continues beyond the first page of items', async ({
    organisation,
    startPhone,
}) => {
    await importCsv(
        organisation,
        `Name\n${'Clamp\n'.repeat(DEFAULT_PAGE_SIZE)}Saw`,
    )
    const phone = await startPhone(organisation.owner)
    await phone.openRoute('/tagging')

    for (let count = 0; count < DEFAULT_PAGE_SIZE; count += 1) {
        await phone.pressButton('Skip')
    }

    await expect(phone.getByRole('heading', 'Saw')).toBeVisible()
})
