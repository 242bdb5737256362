import { defaultExclude, defineConfig } from 'vitest/config'

export default defineConfig({
    test: {
        exclude: [...defaultExclude, 'preview/**'],
        testTimeout: 30_000,
        hookTimeout: 120_000,
    },
})
