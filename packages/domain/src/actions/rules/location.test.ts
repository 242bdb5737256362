import { describe, expect, it } from 'vitest'
import {
    applyOrThrow,
    buildAction,
    buildAssignedState,
    buildState,
    getRefusal,
    HOLDER_ID,
    NOW,
    OTHER_SITE_ID,
    SITE_ID,
} from '../../test/builders'

describe('move_item', () => {
    const move = buildAction('move_item', {
        fromSiteId: SITE_ID,
        toSiteId: OTHER_SITE_ID,
    })

    it('changes the site of the item', () => {
        const { state } = applyOrThrow(buildState(), move)

        expect(state.item.siteId).toBe(OTHER_SITE_ID)
    })

    it('records both sites in the event', () => {
        const { events } = applyOrThrow(buildState(), move)

        expect(events).toMatchObject([
            { type: 'moved', fromSiteId: SITE_ID, toSiteId: OTHER_SITE_ID },
        ])
    })

    it('refuses an item that has left fromSiteId', () => {
        const refusal = getRefusal(buildState({ siteId: OTHER_SITE_ID }), move)

        expect(refusal).toEqual({ reason: 'site_changed', itemName: 'Drill A' })
    })

    it("refuses the item's current site as the destination", () => {
        const action = buildAction('move_item', { toSiteId: SITE_ID })

        expect(getRefusal(buildState(), action)?.reason).toBe('same_site')
    })

    it('refuses an archived destination', () => {
        const refusal = getRefusal(buildState(), move, {
            isActiveSite: () => false,
        })

        expect(refusal?.reason).toBe('site_unavailable')
    })
})

describe('mark_item_missing', () => {
    it('sets missingSince and keeps the status and holder', () => {
        const { state } = applyOrThrow(
            buildAssignedState(),
            buildAction('mark_item_missing'),
        )

        expect(state.item).toMatchObject({
            missingSince: NOW,
            status: 'assigned',
            holderId: HOLDER_ID,
        })
    })
})

describe('mark_item_found', () => {
    it('clears missingSince', () => {
        const { state } = applyOrThrow(
            buildState({ missingSince: NOW }),
            buildAction('mark_item_found'),
        )

        expect(state.item.missingSince).toBeNull()
    })
})
