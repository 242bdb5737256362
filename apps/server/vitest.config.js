import { defineConfig } from 'vitest/config'

export default defineConfig({
    test: {
        globalSetup: 'src/test/globalSetup.ts',
        // Each file has its own app and database, and no module keeps state.
        isolate: false,
        // Each worker opens up to 11 connections.
        maxWorkers: 3,
        testTimeout: 60_000,
        hookTimeout: 60_000,
    },
})
