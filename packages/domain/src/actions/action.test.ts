import { expect, it } from 'vitest'
import { buildAction } from '../test/builders'
import { getAttachedPhotoKeys } from './action'

it.each([
    ['create_item', { photoKeys: ['a'] }, ['a']],
    ['create_item', {}, []],
    ['open_maintenance_report', { photoKeys: ['a'] }, ['a']],
    ['edit_item', { addedPhotoKeys: ['a'], removedPhotoKeys: ['b'] }, ['a']],
    ['retire_item', {}, []],
])('%s with %j attaches %j', (type, payload, expectedKeys) => {
    expect(getAttachedPhotoKeys(buildAction(type, payload))).toEqual(
        expectedKeys,
    )
})
