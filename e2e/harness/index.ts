export { expect } from '@playwright/test'
export { createTagUid, RANDOM_TAG_UID } from '@tapcrib/dev/stand-ins'
export {
    createEmail,
    createSession,
    fetchSignInCode,
    type TestMember,
} from './accounts'
export { createApiClient } from './apiClient'
export { test } from './fixtures'
export type { Phone } from './Phone'
export { captureMenu, captureScreen } from './screenshots/captureScreen'
export type { TestOrganisation } from './TestOrganisation'
export * from './itemSteps'
