// Packs drizzle-kit's SQL files into one JSON file, which Metro can bundle without a plugin.
import { readFileSync, writeFileSync } from 'node:fs'

const directory = new URL('../src/db/migrations/', import.meta.url)

function readText(path) {
    return readFileSync(new URL(path, directory), 'utf8')
}

const journal = JSON.parse(readText('meta/_journal.json'))
const migrations = Object.fromEntries(
    journal.entries.map(({ idx, tag }) => [
        `m${String(idx).padStart(4, '0')}`,
        readText(`${tag}.sql`),
    ]),
)

writeFileSync(
    new URL('packed.generated.json', directory),
    `${JSON.stringify({ journal, migrations }, null, 2)}\n`,
)
