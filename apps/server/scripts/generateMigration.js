// Replaces all migrations with one that creates the current schema.
import { execFileSync } from 'node:child_process'
import { appendFile, readFile, rm } from 'node:fs/promises'

const OUTPUT_DIRECTORY = 'src/db/migrations'

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true })
execFileSync(
    process.execPath,
    [
        process.env.npm_execpath,
        'exec',
        '--',
        'drizzle-kit',
        'generate',
        '--dialect=postgresql',
        '--casing=snake_case',
        '--schema=src/db/schema/index.ts',
        `--out=${OUTPUT_DIRECTORY}`,
        '--name=initial',
    ],
    { stdio: 'inherit' },
)
const customSql = await readFile('src/db/schema/custom.sql', 'utf8')
await appendFile(
    `${OUTPUT_DIRECTORY}/0000_initial.sql`,
    `--> statement-breakpoint\n${customSql}`,
)
