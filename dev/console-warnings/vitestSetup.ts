import { afterAll, afterEach } from 'vitest'
import { recordConsoleWarnings } from './index'

const assertNoConsoleWarnings = recordConsoleWarnings()
afterEach(assertNoConsoleWarnings)
afterAll(assertNoConsoleWarnings)
