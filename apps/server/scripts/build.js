import { cp, readFile, rm } from 'node:fs/promises'
import { build } from 'esbuild'

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'))

await rm('dist', { recursive: true, force: true })
await build({
    entryPoints: ['src/main.ts'],
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    // @tapcrib/domain is a development dependency, so it is bundled.
    external: Object.keys(dependencies),
})
await cp('src/db/migrations', 'dist/migrations', { recursive: true })
