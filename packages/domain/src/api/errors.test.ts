import { describe, expect, it } from 'vitest'
import { STATUS_BY_ERROR_CODE, toErrorBody } from './errors'

describe('toErrorBody', () => {
    it.each([
        ['already_assigned', 409, 'conflict'],
        ['tag_used', 409, 'tag_used'],
        ['forbidden', 403, 'forbidden'],
        ['not_found', 404, 'not_found'],
        ['report_not_found', 404, 'not_found'],
        ['due_date_out_of_range', 400, 'invalid_input'],
    ])('maps %s to %i %s', (reason, status, code) => {
        const body = toErrorBody({ reason, itemName: 'Drill A' })

        expect(body).toMatchObject({ code, reason, itemName: 'Drill A' })
        expect(STATUS_BY_ERROR_CODE[body.code]).toBe(status)
    })

    it('names dueAt for a due date out of range', () => {
        expect(
            toErrorBody({ reason: 'due_date_out_of_range' }).fields,
        ).toHaveProperty('dueAt')
    })
})
