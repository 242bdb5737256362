import { allowAnyone } from '../../../test/accessTable'

export const accessCases = [{ route: 'GET /health', expected: allowAnyone() }]
