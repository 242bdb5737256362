import { buildItem, OTHER_SITE_ID, SITE_ID } from '@tapcrib/domain/test'
import { buildEditRequests } from './buildEditRequests'

const item = buildItem({ serial: '0048', photoKeys: ['first', 'second'] })

it('returns no request if nothing changed', () => {
    expect(buildEditRequests(item, item)).toEqual([])
})

it('sends only the changed fields', () => {
    const requests = buildEditRequests(item, { ...item, serial: null })

    expect(requests).toEqual([
        { type: 'edit_item', itemId: item.id, payload: { serial: null } },
    ])
})

it('sends the added and removed photo keys', () => {
    const [request] = buildEditRequests(item, {
        ...item,
        photoKeys: ['second', 'third'],
    })

    expect(request.payload).toEqual({
        addedPhotoKeys: ['third'],
        removedPhotoKeys: ['first'],
    })
})

it('turns a changed site into a move', () => {
    const requests = buildEditRequests(item, { ...item, siteId: OTHER_SITE_ID })

    expect(requests).toEqual([
        {
            type: 'move_item',
            itemId: item.id,
            payload: { fromSiteId: SITE_ID, toSiteId: OTHER_SITE_ID },
        },
    ])
})
