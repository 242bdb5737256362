import { defineConfig } from 'vitest/config'

export default defineConfig({
    test: { setupFiles: '../../dev/console-warnings/vitestSetup.ts' },
})
