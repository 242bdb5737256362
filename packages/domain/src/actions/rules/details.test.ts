import { describe, expect, it } from 'vitest'
import {
    applyOrThrow,
    buildAction,
    buildActor,
    buildItem,
    buildState,
    getRefusal,
    SITE_ID,
} from '../../test/builders'

const TAG_UID = '04A23F1B6C8091'
const USED_TAG_CONTEXT = {
    findItemByTag: () => ({ id: 'other-item', name: 'Jigsaw' }),
}

describe('create_item', () => {
    function buildCreate(payload = {}) {
        return buildAction('create_item', {
            name: 'Drill A',
            category: 'Power tools',
            siteId: SITE_ID,
            ...payload,
        })
    }

    it('creates an available item', () => {
        const { state } = applyOrThrow(null, buildCreate({ tagUid: TAG_UID }))

        expect(state).toEqual(buildState({ tagUid: TAG_UID }))
    })

    it('logs a created event at the site', () => {
        const { events } = applyOrThrow(null, buildCreate())

        expect(events).toMatchObject([{ type: 'created', siteId: SITE_ID }])
    })

    it('refuses an id that exists', () => {
        expect(getRefusal(buildState(), buildCreate())?.reason).toBe(
            'item_exists',
        )
    })

    it('refuses an archived site', () => {
        const refusal = getRefusal(null, buildCreate(), {
            isActiveSite: () => false,
        })

        expect(refusal?.reason).toBe('site_unavailable')
    })

    it('refuses a used tag and names the item that has it', () => {
        const refusal = getRefusal(
            null,
            buildCreate({ tagUid: TAG_UID }),
            USED_TAG_CONTEXT,
        )

        expect(refusal).toEqual({ reason: 'tag_used', itemName: 'Jigsaw' })
    })

    it('refuses a photo of another record', () => {
        const refusal = getRefusal(null, buildCreate({ photoKeys: ['a'] }), {
            canAttachPhoto: () => false,
        })

        expect(refusal?.reason).toBe('photo_used')
    })
})

describe('edit_item', () => {
    const buildEdit = (payload) => buildAction('edit_item', payload)

    it('changes only the fields in the payload', () => {
        const { state } = applyOrThrow(
            buildState({ serial: '1182', tagUid: TAG_UID }),
            buildEdit({ name: 'Drill B' }),
        )

        expect(state.item).toEqual(
            buildItem({ name: 'Drill B', serial: '1182', tagUid: TAG_UID }),
        )
    })

    it('records the old and new values, including the tag', () => {
        const { events } = applyOrThrow(
            buildState({ serial: '1182' }),
            buildEdit({ serial: null, tagUid: TAG_UID }),
        )

        expect(events[0].changes).toEqual([
            { field: 'serial', oldValue: '1182', newValue: null },
            { field: 'tagUid', oldValue: null, newValue: TAG_UID },
        ])
    })

    it('logs nothing when no value changes', () => {
        const { events } = applyOrThrow(
            buildState(),
            buildEdit({ name: 'Drill A' }),
        )

        expect(events).toEqual([])
    })

    it('adds and removes photos and keeps the others', () => {
        const { state } = applyOrThrow(
            buildState({ photoKeys: ['a', 'b'] }),
            buildEdit({ addedPhotoKeys: ['b', 'c'], removedPhotoKeys: ['a'] }),
        )

        expect(state.item.photoKeys).toEqual(['b', 'c'])
    })

    it('refuses a seventh photo', () => {
        const refusal = getRefusal(
            buildState({ photoKeys: [...'abcdef'] }),
            buildEdit({ addedPhotoKeys: ['g'] }),
        )

        expect(refusal?.reason).toBe('too_many_photos')
    })

    it('refuses a tag change by an office worker', () => {
        const refusal = getRefusal(
            buildState(),
            buildEdit({ tagUid: TAG_UID }),
            { actor: buildActor('office') },
        )

        expect(refusal?.reason).toBe('forbidden')
    })

    it('names the other item, not the edited one, when the tag is used', () => {
        const refusal = getRefusal(
            buildState(),
            buildEdit({ tagUid: TAG_UID }),
            USED_TAG_CONTEXT,
        )

        expect(refusal).toEqual({ reason: 'tag_used', itemName: 'Jigsaw' })
    })

    it('accepts the tag that the item already has', () => {
        const state = buildState({ tagUid: TAG_UID })

        const refusal = getRefusal(state, buildEdit({ tagUid: TAG_UID }), {
            findItemByTag: () => state.item,
        })

        expect(refusal).toBeUndefined()
    })

    it('unlinks the tag of a retired item', () => {
        const { state } = applyOrThrow(
            buildState({ status: 'retired', tagUid: TAG_UID }),
            buildEdit({ tagUid: null }),
        )

        expect(state.item.tagUid).toBeNull()
    })

    it.each([{ name: 'Drill B' }, { tagUid: TAG_UID }])(
        'refuses %j for a retired item',
        (payload) => {
            const refusal = getRefusal(
                buildState({ status: 'retired' }),
                buildEdit(payload),
            )

            expect(refusal?.reason).toBe('retired')
        },
    )
})
