import { allowAnyone } from '../../../test/accessTable'

export const accessCases = [
    'GET /.well-known/assetlinks.json',
    'GET /.well-known/apple-app-site-association',
].map((route) => ({ route, expected: allowAnyone() }))
