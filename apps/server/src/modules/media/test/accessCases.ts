import {
    ALL_ROLES,
    allowRoles,
    allowRolesOnRecord,
} from '../../../test/accessTable'
import { createItem } from '../../../test/fixtures'
import { buildFileForm, createJpeg, uploadPhoto } from './photos'

export const accessCases = [
    {
        route: 'POST /media',
        expected: allowRoles(ALL_ROLES),
        buildRequest: async () => ({ body: buildFileForm(await createJpeg()) }),
    },
    {
        route: 'GET /media/:key',
        expected: allowRolesOnRecord(ALL_ROLES),
        async buildRequest({ owner }) {
            const key = await uploadPhoto(owner)
            await createItem(owner, { photoKeys: [key] })
            return { params: { key } }
        },
    },
]
