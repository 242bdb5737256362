import { randomUUID } from 'node:crypto'
import { MAX_SYNC_ACTION_COUNT } from '@tapcrib/domain'
import { expect, test } from '../harness'

const ITEM_COUNT = 10_000
const SCROLLED_ROW_COUNT = 300
/** About three screens: the visible rows, and those that the list keeps ready above and below. */
const MAX_MOUNTED_ROW_COUNT = 40

function buildItemName(index) {
    return `Tool ${String(index).padStart(5, '0')}`
}

async function addItems({ owner, site }) {
    const actions = Array.from({ length: ITEM_COUNT }, (_, index) => ({
        id: randomUUID(),
        type: 'create_item',
        itemId: randomUUID(),
        at: new Date().toISOString(),
        deviceId: 'e2e-fixture',
        payload: { name: buildItemName(index), siteId: site.id },
    }))
    while (actions.length > 0) {
        await owner.api.sendRequest('POST', '/sync', {
            actions: actions.splice(0, MAX_SYNC_ACTION_COUNT),
        })
    }
}

test('a list of 10,000 items mounts only the rows near the screen', async ({
    organisation,
    startPhone,
}) => {
    test.slow()
    await addItems(organisation)
    const phone = await startPhone(organisation.owner, {
        isDatabaseTransient: true,
    })
    await phone.pressTab('Inventory')
    await expect(phone.getByText(/^10,?000$/).first()).toBeVisible({
        timeout: 180_000,
    })
    const mountedRows = phone.page.getByText(/^Tool \d{5}$/)

    await mountedRows.first().hover()
    await expect
        .poll(
            async () => {
                await phone.page.mouse.wheel(0, 2000)
                const names = await mountedRows.allTextContents()
                return names.some(
                    (name) => name > buildItemName(SCROLLED_ROW_COUNT),
                )
            },
            { intervals: [50], timeout: 120_000 },
        )
        .toBe(true)

    expect(await mountedRows.count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT)
})
