import { defineConfig } from '@playwright/test'
import { getLaunchOptions } from './harness/setup/chromium'

const STEP_TIMEOUT_MS = 20_000

export default defineConfig({
    globalSetup: './harness/setup/globalSetup.ts',
    reporter: [['list'], ['./harness/screenshots/ContactSheetReporter.ts']],
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    retries: 0,
    timeout: 120_000,
    expect: { timeout: STEP_TIMEOUT_MS, toPass: { timeout: STEP_TIMEOUT_MS } },
    use: {
        launchOptions: getLaunchOptions(),
        actionTimeout: STEP_TIMEOUT_MS,
        screenshot: 'only-on-failure',
    },
    projects: [
        { name: 'tests', testDir: 'tests' },
        {
            name: 'screenshots',
            testDir: 'screenshots',
            timeout: 300_000,
            use: {
                deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
            },
        },
    ],
})
