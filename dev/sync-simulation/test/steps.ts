import { lookUpTag } from '@tapcrib/mobile/store/thunks/items'
import { createRandomDraft, TAG_UIDS } from './createRandomDraft'

const OFFLINE_ACTION_COUNT = 8
const MAX_CLOCK_OFFSET_MS = 3 * 24 * 60 * 60 * 1000

/** Each `value` takes the simulation and one of its phones. */
export const WEIGHTED_STEPS = [
    { value: submitAction, weight: 22 },
    { value: queueOfflineActions, weight: 3 },
    { value: advanceSync, weight: 45 },
    { value: finishSync, weight: 6 },
    { value: dropConnection, weight: 6 },
    { value: deliverLateRequest, weight: 2 },
    { value: restartApp, weight: 3 },
    { value: setClockOffset, weight: 4 },
    { value: tapTag, weight: 4 },
    { value: changeRole, weight: 2 },
    { value: changeHomeSite, weight: 2 },
    { value: renewSession, weight: 1 },
]

async function submitAction(simulation, phone) {
    const draft = await createRandomDraft(simulation, phone)
    if (draft) {
        await phone.submitAction(draft)
    }
}

/** Builds a longer queue, with a change of the clock in its middle. */
async function queueOfflineActions(simulation, phone) {
    for (let index = 0; index < OFFLINE_ACTION_COUNT; index += 1) {
        if (index === OFFLINE_ACTION_COUNT / 2) {
            setClockOffset(simulation, phone)
        }
        await submitAction(simulation, phone)
    }
}

function advanceSync({ random }, phone) {
    return phone.advanceSync(random.number.int({ min: 1, max: 8 }))
}

function finishSync({ random }, phone) {
    return phone.finishSync(random.number.int({ min: 2, max: 8 }))
}

/** Loses a request or a response. A lost request can still reach the server later. */
async function dropConnection({ lostRequests }, phone) {
    const request = await phone.dropConnection()
    if (request) {
        lostRequests.push(request)
    }
}

async function deliverLateRequest({ server, lostRequests }) {
    const request = lostRequests.shift()
    if (request) {
        await server.fetch(request.path, request.init)
    }
}

function restartApp(_simulation, phone) {
    return phone.restartApp()
}

function setClockOffset({ random }, phone) {
    phone.clockOffsetMs = random.number.int({
        min: -MAX_CLOCK_OFFSET_MS,
        max: MAX_CLOCK_OFFSET_MS,
    })
}

/** A cache miss stores a provisional snapshot. */
function tapTag({ random }, phone) {
    return phone.store.dispatch(
        lookUpTag(random.helpers.arrayElement(TAG_UIDS)),
    )
}

function changeRole({ random, owner }, phone) {
    const role = random.helpers.arrayElement([
        'admin',
        'owner',
        'office',
        'site',
        'site',
    ])
    return owner.sendRequest('PATCH', `/members/${phone.member.id}`, { role })
}

function changeHomeSite({ random, owner, siteIds }, phone) {
    const homeSiteId = random.helpers.arrayElement(siteIds)
    return owner.sendRequest('PATCH', `/members/${phone.member.id}`, {
        homeSiteId,
    })
}

/** Revokes the token on the server, lets a sync discover that, and signs in again. */
async function renewSession(simulation, phone) {
    await phone.client.sendRequest('POST', '/auth/sign-out')
    while (phone.member) {
        await finishSync(simulation, phone)
    }
    await phone.signIn()
}
