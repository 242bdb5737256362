import { describe, expect, it } from 'vitest'
import {
    applyOrThrow,
    buildAction,
    buildActor,
    buildAssignedState,
    buildState,
    getRefusal,
    NOW,
    OTHER_SITE_ID,
} from '../test/builders'
import { ACTION_TYPES } from './action'

describe('applyAction', () => {
    it('records the actor, the device and both times in the event', () => {
        const at = '2027-01-07T16:00:00.000Z'
        const actor = buildActor('admin')

        const { events } = applyOrThrow(
            buildState(),
            buildAction('retire_item', {}, { at }),
            { actor },
        )

        expect(events).toMatchObject([
            { actorId: actor.id, deviceId: 'test-device', at, receivedAt: NOW },
        ])
    })

    it("replaces a time that is ahead of the server's", () => {
        const action = buildAction(
            'mark_item_missing',
            {},
            { at: '2030-01-01T00:00:00.000Z' },
        )

        const { state } = applyOrThrow(buildState(), action)

        expect(state.item.missingSince).toBe(NOW)
    })

    it('refuses an action on an item that does not exist', () => {
        expect(getRefusal(null, buildAction('retire_item'))).toEqual({
            reason: 'not_found',
        })
    })

    it.each(ACTION_TYPES)(
        'refuses %s on an unreadable item as if it did not exist',
        (type) => {
            const context = {
                actor: buildActor('site', { homeSiteId: OTHER_SITE_ID }),
            }

            const refusal = getRefusal(
                buildAssignedState(),
                buildAction(type),
                context,
            )

            expect(refusal).toEqual({
                reason: getRefusal(null, buildAction(type), context).reason,
            })
        },
    )
})
