import { defaultExclude, defineConfig } from 'vitest/config'

const RELEASE_TESTS = 'src/test/release/*.test.ts'

const sharedOptions = {
    setupFiles: '../../dev/console-warnings/vitestSetup.ts',
    // Each file has its own app, database and organisations.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
}

export default defineConfig({
    test: {
        // Each worker opens up to 21 connections.
        maxWorkers: 3,
        projects: [
            {
                test: {
                    ...sharedOptions,
                    name: 'api',
                    exclude: [...defaultExclude, RELEASE_TESTS],
                    globalSetup: 'src/test/globalSetup.ts',
                },
            },
            {
                test: {
                    ...sharedOptions,
                    name: 'release',
                    include: [RELEASE_TESTS],
                    globalSetup: 'src/test/release/installRelease.ts',
                },
            },
        ],
    },
})
