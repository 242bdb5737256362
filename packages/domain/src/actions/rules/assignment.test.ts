import { randomUUID } from 'node:crypto'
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
    TODAY,
    TOMORROW,
} from '../../test/builders'

const YESTERDAY = '2027-01-07'
const NEXT_WEEK = '2027-01-15'

describe('assign_item', () => {
    function buildAssign(payload = {}, overrides = {}) {
        return buildAction(
            'assign_item',
            { holderId: HOLDER_ID, dueAt: TOMORROW, ...payload },
            overrides,
        )
    }

    it('sets the status, holder and due date', () => {
        const { state } = applyOrThrow(buildState(), buildAssign())

        expect(state.item).toMatchObject({
            status: 'assigned',
            holderId: HOLDER_ID,
            dueAt: TOMORROW,
        })
    })

    it('opens an assignment with the id of the action', () => {
        const action = buildAssign()
        const actor = buildActor('office')

        const { state } = applyOrThrow(buildState(), action, { actor })

        expect(state.assignment).toMatchObject({
            id: action.id,
            assignedBy: actor.id,
            assignedAt: NOW,
            returnedAt: null,
        })
    })

    it('records the holder and due date in the event', () => {
        const { events } = applyOrThrow(buildState(), buildAssign())

        expect(events).toMatchObject([
            {
                type: 'assigned',
                holderId: HOLDER_ID,
                dueAt: TOMORROW,
                cause: null,
            },
        ])
    })

    it.each([TODAY, '2028-01-08'])('accepts the due date %s', (dueAt) => {
        expect(getRefusal(buildState(), buildAssign({ dueAt }))).toBeUndefined()
    })

    it.each([YESTERDAY, '2028-01-09'])('refuses the due date %s', (dueAt) => {
        const refusal = getRefusal(buildState(), buildAssign({ dueAt }))

        expect(refusal?.reason).toBe('due_date_out_of_range')
    })

    it('validates the due date against the day of the action', () => {
        const action = buildAssign(
            { dueAt: YESTERDAY },
            { at: `${YESTERDAY}T08:00:00.000Z` },
        )

        expect(getRefusal(buildState(), action)).toBeUndefined()
    })

    it("validates the due date in the organisation's time zone", () => {
        const refusal = getRefusal(
            buildState(),
            buildAssign({ dueAt: TODAY }),
            { getLocalDate: () => TOMORROW },
        )

        expect(refusal?.reason).toBe('due_date_out_of_range')
    })

    it('refuses a holder who is not an active member', () => {
        const refusal = getRefusal(buildState(), buildAssign(), {
            isActiveMember: () => false,
        })

        expect(refusal?.reason).toBe('holder_inactive')
    })

    it('refuses an item that was assigned and returned since previousAssignmentId', () => {
        const state = buildState({ assignmentId: randomUUID() })

        const refusal = getRefusal(
            state,
            buildAssign({ previousAssignmentId: null }),
        )

        expect(refusal?.reason).toBe('assignment_changed')
    })
})

describe('return_item', () => {
    const damagedReturn = buildAction('return_item', {
        condition: 'damaged',
        note: 'Chuck slips',
    })

    it('makes the item available even if it is damaged', () => {
        const { state } = applyOrThrow(buildAssignedState(), damagedReturn)

        expect(state.item).toMatchObject({
            status: 'available',
            holderId: null,
            dueAt: null,
        })
    })

    it('closes the assignment with the condition', () => {
        const { state } = applyOrThrow(buildAssignedState(), damagedReturn)

        expect(state.assignment).toMatchObject({
            returnedAt: NOW,
            returnCondition: 'damaged',
        })
    })

    it('records the former holder, condition and note in the event', () => {
        const { events } = applyOrThrow(buildAssignedState(), damagedReturn)

        expect(events).toMatchObject([
            { type: 'returned', holderId: HOLDER_ID, ...damagedReturn.payload },
        ])
    })

    it('never sets returnedAt earlier than assignedAt', () => {
        const action = { ...damagedReturn, at: `${YESTERDAY}T08:00:00.000Z` }

        const { state } = applyOrThrow(buildAssignedState(), action)

        expect(state.assignment.returnedAt).toBe(NOW)
    })

    it('clears missingSince', () => {
        const missing = applyOrThrow(
            buildAssignedState(),
            buildAction('mark_item_missing'),
        )

        const { state } = applyOrThrow(missing.state, damagedReturn)

        expect(state.item.missingSince).toBeNull()
    })

    it('refuses the id of another assignment', () => {
        const action = buildAction('return_item', {
            condition: 'ok',
            assignmentId: randomUUID(),
        })

        expect(getRefusal(buildAssignedState(), action)?.reason).toBe(
            'assignment_changed',
        )
    })

    it('tells a site worker that the item has changed hands', () => {
        const action = buildAction('return_item', {
            condition: 'ok',
            assignmentId: randomUUID(),
        })
        const actor = buildActor('site')

        const refusal = getRefusal(buildAssignedState(), action, { actor })

        expect(refusal?.reason).toBe('assignment_changed')
    })
})

describe('transfer_item', () => {
    const assignedState = buildAssignedState()
    const holderId = randomUUID()
    const payload = {
        assignmentId: assignedState.assignment.id,
        holderId,
        dueAt: NEXT_WEEK,
    }
    const transfer = buildAction('transfer_item', payload)

    it('gives the item to the next holder', () => {
        const { state } = applyOrThrow(assignedState, transfer)

        expect(state.item).toMatchObject({
            status: 'assigned',
            holderId,
            dueAt: NEXT_WEEK,
        })
    })

    it('closes the assignment without a condition and opens the next', () => {
        const { changedAssignments } = applyOrThrow(assignedState, transfer)

        expect(changedAssignments).toMatchObject([
            {
                id: payload.assignmentId,
                returnedAt: NOW,
                returnCondition: null,
            },
            { id: transfer.id, returnedAt: null },
        ])
    })

    it('logs a handover and no return', () => {
        const { events } = applyOrThrow(assignedState, transfer)

        expect(events).toMatchObject([
            {
                type: 'assignment_closed',
                holderId: HOLDER_ID,
                cause: 'handover',
            },
            { type: 'assigned', holderId, cause: 'handover' },
        ])
    })

    it.each([
        ['same_holder', { holderId: HOLDER_ID }],
        ['assignment_changed', { assignmentId: randomUUID() }],
        ['due_date_out_of_range', { dueAt: YESTERDAY }],
    ])('refuses with %s', (reason, overrides) => {
        const action = buildAction('transfer_item', {
            ...payload,
            ...overrides,
        })

        expect(getRefusal(assignedState, action)?.reason).toBe(reason)
    })
})

describe('extend_assignment', () => {
    const assignedState = buildAssignedState()
    const payload = {
        assignmentId: assignedState.assignment.id,
        dueAt: NEXT_WEEK,
    }
    const extension = buildAction('extend_assignment', payload)

    it('changes only the due date of the assignment', () => {
        const { state } = applyOrThrow(assignedState, extension)

        expect(state.assignment).toEqual({
            ...assignedState.assignment,
            dueAt: NEXT_WEEK,
        })
    })

    it('records the old and new due date', () => {
        const { events } = applyOrThrow(assignedState, extension)

        expect(events).toMatchObject([
            {
                type: 'extended',
                changes: [
                    { field: 'dueAt', oldValue: TOMORROW, newValue: NEXT_WEEK },
                ],
            },
        ])
    })

    it.each([
        ['assignment_changed', { assignmentId: randomUUID() }],
        ['due_date_out_of_range', { dueAt: YESTERDAY }],
    ])('refuses with %s', (reason, overrides) => {
        const action = buildAction('extend_assignment', {
            ...payload,
            ...overrides,
        })

        expect(getRefusal(assignedState, action)?.reason).toBe(reason)
    })
})
