import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { ROLES } from '../records/organisation'
import {
    buildAction,
    buildActor,
    buildContext,
    buildState,
    NOW,
    OTHER_SITE_ID,
    SITE_ID,
    TODAY,
    TOMORROW,
} from '../test/builders'
import { ACTION_TYPES } from './action'
import { applyAction } from './applyAction'

const PARAMETERS = { seed: 20270108, numRuns: 300 }
const ACTORS = ROLES.map((role) => buildActor(role))
const CHANGE_TYPES = ACTION_TYPES.filter((type) => type !== 'create_item')

/** The payload has the fields of every action type, and each rule reads its own. */
const stepsArbitrary = fc.array(
    fc.record({
        type: fc.constantFrom(...CHANGE_TYPES),
        actor: fc.constantFrom(...ACTORS),
        at: fc.constantFrom(
            '2027-01-02T00:00:00.000Z',
            NOW,
            '2027-02-01T00:00:00.000Z',
        ),
        payload: fc.record({
            name: fc.constantFrom('Drill A', 'Drill B'),
            holderId: fc.constantFrom(...ACTORS.map(({ id }) => id)),
            dueAt: fc.constantFrom('2027-01-03', TODAY, TOMORROW),
            toSiteId: fc.constantFrom(SITE_ID, OTHER_SITE_ID),
            condition: fc.constantFrom('ok', 'damaged'),
            type: fc.constant('fault'),
            description: fc.constant('Chuck slips'),
            outOfService: fc.boolean(),
        }),
    }),
    { maxLength: 40, size: 'max' },
)

/** Returns the result of each applied step, with the state before it. */
function applySteps(steps) {
    const transitions = []
    let state = buildState()
    for (const { type, actor, at, payload } of steps) {
        const references = {
            assignmentId: state.item.assignmentId,
            reportId: state.maintenanceReports.find(
                (report) => report.state === 'open',
            )?.id,
        }
        const action = buildAction(type, { ...payload, ...references }, { at })
        const previousStateCopy = structuredClone(state)
        const result = applyAction(state, action, buildContext({ actor }))
        if (result.isApplied) {
            transitions.push({
                ...result,
                type,
                previousState: state,
                previousStateCopy,
            })
            state = result.state
        }
    }
    return transitions
}

function assertInvariant(checkTransition) {
    fc.assert(
        fc.property(stepsArbitrary, (steps) => {
            applySteps(steps).forEach(checkTransition)
        }),
        PARAMETERS,
    )
}

describe('random action sequences', () => {
    it('include an applied action of every type', () => {
        const types = fc
            .sample(stepsArbitrary, PARAMETERS)
            .flatMap(applySteps)
            .map(({ type }) => type)

        expect(new Set(types)).toEqual(new Set(CHANGE_TYPES))
    })

    it('leave an open assignment exactly when the item is assigned', () => {
        assertInvariant(({ state: { item, assignment } }) => {
            expect(assignment?.returnedAt === null).toBe(
                item.status === 'assigned',
            )
        })
    })

    it('keep the holder and due date equal to those of the open assignment', () => {
        assertInvariant(({ state: { item, assignment } }) => {
            const { holderId = null, dueAt = null } =
                item.status === 'assigned' ? assignment : {}

            expect(item).toMatchObject({
                holderId,
                dueAt,
                assignmentId: assignment?.id ?? null,
            })
        })
    })

    it('keep an unassigned item in maintenance exactly while a report takes it out of service', () => {
        assertInvariant(({ state: { item, maintenanceReports } }) => {
            const isOutOfService = maintenanceReports.some(
                (report) => report.state === 'open' && report.outOfService,
            )

            expect(item.status).not.toBe(
                isOutOfService ? 'available' : 'maintenance',
            )
        })
    })

    it('never undo a retirement', () => {
        assertInvariant(({ previousState, state }) => {
            expect(
                previousState.item.status === 'retired' &&
                    state.item.status !== 'retired',
            ).toBe(false)
        })
    })

    it('never log an event whose at is later than its receivedAt', () => {
        assertInvariant(({ events }) => {
            expect(
                events.filter(({ at, receivedAt }) => at > receivedAt),
            ).toEqual([])
        })
    })

    it('never close an assignment before it opened', () => {
        assertInvariant(({ changedAssignments }) => {
            expect(
                changedAssignments.filter(
                    ({ assignedAt, returnedAt }) =>
                        returnedAt && returnedAt < assignedAt,
                ),
            ).toEqual([])
        })
    })

    it('log an event for every change', () => {
        assertInvariant(({ previousState, state, events }) => {
            if (events.length === 0) {
                expect(state).toEqual(previousState)
            }
        })
    })

    it('never mutate the previous state', () => {
        assertInvariant(({ previousState, previousStateCopy }) => {
            expect(previousState).toEqual(previousStateCopy)
        })
    })
})
