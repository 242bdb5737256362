import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { buildAction, HOLDER_ID, SITE_ID } from '../test/builders'
import { parseAction } from './parseAction'

const NEW_ITEM = { name: 'Drill A', siteId: SITE_ID }

function listInvalidFields(input) {
    return Object.keys(parseAction(input).fields ?? {})
}

describe('parseAction', () => {
    it('normalises the payload', () => {
        const payload = {
            name: ' Drill A ',
            siteId: SITE_ID,
            serial: ' ',
            tagUid: '04:a2:3f:1b',
        }

        const { value } = parseAction(buildAction('create_item', payload))

        expect(value.payload).toEqual({
            ...NEW_ITEM,
            category: '',
            serial: null,
            tagUid: '04A23F1B',
        })
    })

    it('adds no field to an edit', () => {
        const { value } = parseAction(
            buildAction('edit_item', { tagUid: null }),
        )

        expect(value.payload).toStrictEqual({ tagUid: null })
    })

    it('drops the fields that an edit may not change', () => {
        const { value } = parseAction(
            buildAction('edit_item', { status: 'available', siteId: SITE_ID }),
        )

        expect(value.payload).toEqual({})
    })

    it.each([
        ['id', 'one'],
        ['type', 'delete_item'],
        ['type', 'constructor'],
        ['itemId', undefined],
        ['at', '2027-01-08'],
        ['deviceId', ''],
    ])('names the envelope field %s for the value %j', (field, value) => {
        expect(
            listInvalidFields(
                buildAction('retire_item', {}, { [field]: value }),
            ),
        ).toEqual([field])
    })

    it.each([
        ['name', 'edit_item', { name: ' ' }],
        ['dueAt', 'assign_item', { holderId: HOLDER_ID, dueAt: '2027-02-29' }],
        ['condition', 'return_item', { condition: 'lost' }],
        [
            'description',
            'open_maintenance_report',
            { type: 'fault', description: ' ' },
        ],
        [
            'photoKeys',
            'create_item',
            { ...NEW_ITEM, photoKeys: [SITE_ID, SITE_ID] },
        ],
    ])('names the payload field %s of %s', (field, type, payload) => {
        expect(listInvalidFields(buildAction(type, payload))).toEqual([field])
    })

    it.each([
        ['name', 120, 'edit_item'],
        ['category', 80, 'edit_item'],
        ['serial', 80, 'edit_item'],
        ['note', 1000, 'retire_item'],
        ['description', 4000, 'open_maintenance_report'],
    ])('limits %s to %i characters', (field, maxLength, type) => {
        const buildInput = (length) =>
            buildAction(type, { type: 'fault', [field]: 'x'.repeat(length) })

        expect(listInvalidFields(buildInput(maxLength))).toEqual([])
        expect(listInvalidFields(buildInput(maxLength + 1))).toEqual([field])
    })

    it('limits photoKeys to six', () => {
        const buildInput = (length) =>
            buildAction('create_item', {
                ...NEW_ITEM,
                photoKeys: Array.from({ length }, () => randomUUID()),
            })

        expect(listInvalidFields(buildInput(6))).toEqual([])
        expect(listInvalidFields(buildInput(7))).toEqual(['photoKeys'])
    })
})
