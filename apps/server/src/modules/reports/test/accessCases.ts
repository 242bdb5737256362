import { REPORT_TYPES } from '@tapcrib/domain'
import { allowRoles, OFFICE_AND_ABOVE } from '../../../test/accessTable'

export const accessCases = [...REPORT_TYPES, 'audit-log'].map((type) => ({
    route: `GET /reports/${type}`,
    expected: allowRoles(OFFICE_AND_ABOVE),
}))
