import { describe, expect, it } from 'vitest'
import {
    applyOrThrow,
    buildAction,
    buildActor,
    buildAssignedState,
    buildState,
    getRefusal,
    HOLDER_ID,
    NOW,
    OTHER_SITE_ID,
} from '../../test/builders'

const RETURN = buildAction('return_item', { condition: 'damaged' })

function buildOpen(payload = {}) {
    return buildAction('open_maintenance_report', {
        type: 'fault',
        description: 'Chuck slips',
        ...payload,
    })
}

function buildClose(openAction, note) {
    return buildAction('close_maintenance_report', {
        reportId: openAction.id,
        note,
    })
}

function applyActions(initialState, actions) {
    return actions.reduce(
        (state, action) => applyOrThrow(state, action).state,
        initialState,
    )
}

describe('open_maintenance_report', () => {
    const outOfService = buildOpen({ outOfService: true })

    it('puts an open report with the id of the action first', () => {
        const state = applyActions(buildState(), [buildOpen(), outOfService])

        expect(state.maintenanceReports[0]).toMatchObject({
            id: outOfService.id,
            state: 'open',
            createdAt: NOW,
        })
    })

    it('keeps the item available by default', () => {
        expect(applyActions(buildState(), [buildOpen()]).item.status).toBe(
            'available',
        )
    })

    it('takes an available item out of service at once', () => {
        expect(applyActions(buildState(), [outOfService]).item.status).toBe(
            'maintenance',
        )
    })

    it('records the status change in the event', () => {
        const { events } = applyOrThrow(buildState(), outOfService)

        expect(events).toMatchObject([
            {
                type: 'maintenance_opened',
                reportId: outOfService.id,
                changes: [{ field: 'status', newValue: 'maintenance' }],
            },
        ])
    })

    it('keeps an assigned item assigned', () => {
        expect(
            applyActions(buildAssignedState(), [outOfService]).item.status,
        ).toBe('assigned')
    })

    it('takes an assigned item out of service when it is returned', () => {
        const state = applyActions(buildAssignedState(), [outOfService, RETURN])

        expect(state.item.status).toBe('maintenance')
    })

    it('accepts a site worker whose return ended their read access', () => {
        const actor = buildActor('site', {
            id: HOLDER_ID,
            homeSiteId: OTHER_SITE_ID,
        })
        const { state } = applyOrThrow(buildAssignedState(), RETURN, { actor })

        expect(getRefusal(state, outOfService, { actor })).toBeUndefined()
    })

    it('refuses a photo of another record', () => {
        const refusal = getRefusal(
            buildState(),
            buildOpen({ photoKeys: ['a'] }),
            { canAttachPhoto: () => false },
        )

        expect(refusal?.reason).toBe('photo_used')
    })
})

describe('close_maintenance_report', () => {
    const open = buildOpen({ outOfService: true })
    const close = buildClose(open, 'New chuck')
    const openState = applyActions(buildState(), [open])

    it('records who closed the report, when and why', () => {
        const actor = buildActor('admin')

        const { state } = applyOrThrow(openState, close, { actor })

        expect(state.maintenanceReports).toMatchObject([
            {
                state: 'closed',
                closedBy: actor.id,
                closedAt: NOW,
                closingNote: 'New chuck',
            },
        ])
    })

    it('makes the item available when its last out-of-service report closes', () => {
        expect(applyActions(openState, [buildOpen(), close]).item.status).toBe(
            'available',
        )
    })

    it('keeps the item in maintenance while another out-of-service report is open', () => {
        const state = applyActions(openState, [
            buildOpen({ outOfService: true }),
            close,
        ])

        expect(state.item.status).toBe('maintenance')
    })

    it('does not change an assigned item', () => {
        expect(
            applyActions(buildAssignedState(), [open, close]).item.status,
        ).toBe('assigned')
    })

    it('does not change a retired item', () => {
        const state = applyActions(openState, [
            buildAction('retire_item'),
            close,
        ])

        expect(state.item.status).toBe('retired')
    })

    it('never sets closedAt earlier than createdAt', () => {
        const { changedReport } = applyOrThrow(openState, {
            ...close,
            at: '2027-01-01T00:00:00.000Z',
        })

        expect(changedReport.closedAt).toBe(NOW)
    })

    it('refuses a closed report', () => {
        const closedState = applyActions(openState, [close])

        expect(getRefusal(closedState, buildClose(open))?.reason).toBe(
            'report_closed',
        )
    })

    it('refuses a report that the item does not have', () => {
        expect(getRefusal(buildState(), close)?.reason).toBe('report_not_found')
    })
})
