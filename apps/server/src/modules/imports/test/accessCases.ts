import { ADMINS_AND_ABOVE, allowRoles } from '../../../test/accessTable'
import { buildImportForm } from './files'

export const accessCases = ['POST /imports/preview', 'POST /imports'].map(
    (route) => ({
        route,
        expected: allowRoles(ADMINS_AND_ABOVE),
        buildRequest: () => ({
            body: buildImportForm('Name,Site\nDrill,Yard'),
        }),
    }),
)
