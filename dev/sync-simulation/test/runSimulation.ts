import { SimpleFaker } from '@faker-js/faker'
import { MAX_PAGE_SIZE } from '@tapcrib/domain'
import { createOrganisationFixture } from '../../test/organisationFixture'
import { SimulatedPhone } from '../../test/SimulatedPhone'
import { WEIGHTED_STEPS } from './steps'

const HOUR_MS = 60 * 60 * 1000
const FIRST_START_MS = Date.parse('2027-01-08T09:00:00Z')
const INITIAL_ITEM_COUNT = 5
const PHONE_ROLES = ['admin', 'office', 'site']

/** Runs `stepCount` random steps on three phones in a new organisation, then syncs them without failures. */
export async function runSimulation({ server, clock }, seed, stepCount) {
    // An hour for each seed keeps a long run below the rate limit of sign-ins.
    clock.nowMs = FIRST_START_MS + seed * HOUR_MS
    const simulation = await createSimulation(server, clock, seed)
    const { random, phones } = simulation

    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
        clock.nowMs += random.number.int(HOUR_MS / 2)
        const runStep = random.helpers.weightedArrayElement(WEIGHTED_STEPS)
        await runStep(simulation, random.helpers.arrayElement(phones))
    }
    // The rounds end the running syncs, push what is left, and pull what the others pushed.
    for (let roundIndex = 0; roundIndex < 3; roundIndex += 1) {
        await syncAllPhones(phones)
    }
    return simulation
}

async function createSimulation(server, clock, seed) {
    const random = new SimpleFaker({ seed })
    const { owner, addSite, inviteMember } =
        await createOrganisationFixture(server)
    const siteIds = [owner.homeSiteId, (await addSite()).id]
    const phones = []
    for (const role of PHONE_ROLES) {
        const phone = new SimulatedPhone(
            server,
            (await inviteMember(role)).email,
        )
        await phone.installApp(() => new Date(clock.nowMs))
        phones.push(phone)
    }
    for (let index = 0; index < INITIAL_ITEM_COUNT; index += 1) {
        const id = random.string.uuid()
        const payload = { name: `Item ${index}`, siteId: siteIds[index % 2] }
        await phones[0].submitAction({
            id,
            type: 'create_item',
            itemId: id,
            payload,
        })
    }
    await syncAllPhones(phones)
    const memberIds = phones.map(({ member }) => member.id)
    return {
        server,
        random,
        owner,
        phones,
        siteIds,
        memberIds,
        lostRequests: [],
    }
}

async function syncAllPhones(phones) {
    for (const phone of phones) {
        await phone.finishSync(MAX_PAGE_SIZE)
    }
}
