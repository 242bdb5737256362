import { describe, expect, it } from 'vitest'
import {
    applyOrThrow,
    buildAction,
    buildAssignedState,
    buildState,
    HOLDER_ID,
    NOW,
} from '../../test/builders'

describe('retire_item', () => {
    const retire = buildAction('retire_item', { note: 'Motor burnt out' })

    it('retires the item and keeps its tag', () => {
        const { state } = applyOrThrow(
            buildState({ tagUid: '04A23F1B' }),
            retire,
        )

        expect(state.item).toMatchObject({
            status: 'retired',
            tagUid: '04A23F1B',
        })
    })

    it('records the note in the event', () => {
        const { events } = applyOrThrow(buildState(), retire)

        expect(events).toMatchObject([
            { type: 'retired', note: 'Motor burnt out', cause: null },
        ])
    })
})

describe('write_off_item', () => {
    const writeOff = buildAction('write_off_item')
    const missingState = applyOrThrow(
        buildAssignedState(),
        buildAction('mark_item_missing'),
    ).state

    it('retires the item and clears its holder and missingSince', () => {
        const { state } = applyOrThrow(missingState, writeOff)

        expect(state.item).toMatchObject({
            status: 'retired',
            holderId: null,
            dueAt: null,
            missingSince: null,
        })
    })

    it('closes the assignment without a condition', () => {
        const { state } = applyOrThrow(missingState, writeOff)

        expect(state.assignment).toMatchObject({
            returnedAt: NOW,
            returnCondition: null,
        })
    })

    it('logs the closed assignment before the retirement, and no return', () => {
        const { events } = applyOrThrow(missingState, writeOff)

        expect(events).toMatchObject([
            {
                type: 'assignment_closed',
                holderId: HOLDER_ID,
                cause: 'write_off',
            },
            { type: 'retired', cause: 'write_off' },
        ])
    })

    it('logs only the retirement of an unassigned item', () => {
        const { events } = applyOrThrow(
            buildState({ missingSince: NOW }),
            writeOff,
        )

        expect(events).toMatchObject([{ type: 'retired' }])
    })
})
