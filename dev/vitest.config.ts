import { defaultExclude, defineConfig } from 'vitest/config'

export default defineConfig({
    test: {
        exclude: [...defaultExclude, 'preview/**'],
        setupFiles: './console-warnings/vitestSetup.ts',
        testTimeout: 30_000,
        hookTimeout: 120_000,
    },
})
