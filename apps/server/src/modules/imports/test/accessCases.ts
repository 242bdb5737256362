import { ADMINS_AND_ABOVE, allowRoles } from '../../../test/accessTable'
import { buildImportForm, buildWorkbook } from './files'

const ROWS = [
    ['Name', 'Site'],
    ['Drill', 'Yard'],
]

export const accessCases = [
    ['POST /imports/preview', ROWS.join('\n')],
    ['POST /imports', ROWS.join('\n')],
    ['POST /imports', buildWorkbook({ Tools: ROWS })],
].map(([route, content]) => ({
    route,
    expected: allowRoles(ADMINS_AND_ABOVE),
    buildRequest: () => ({ body: buildImportForm(content) }),
}))
