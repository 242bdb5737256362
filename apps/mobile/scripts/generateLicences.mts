// Writes the data of the Licences screen.
import { writeFileSync } from 'node:fs'
import path from 'node:path'
import { collectLicences } from './collectLicences'

const APP_DIRECTORY = path.dirname(import.meta.dirname)
const OUTPUT_PATH = path.join(
    APP_DIRECTORY,
    'src/screens/legal/licences.generated.json',
)

/** Puts each element on one line, so that a changed dependency gives a readable diff. */
function formatArray(elements: unknown[]): string {
    return `[\n${elements.map((element) => JSON.stringify(element)).join(',\n')}\n]`
}

const { packages, paragraphs } = collectLicences(APP_DIRECTORY)
writeFileSync(
    OUTPUT_PATH,
    `{"packages":${formatArray(packages)},"paragraphs":${formatArray(paragraphs)}}\n`,
)
console.log(`Wrote the licences of ${packages.length} packages.`)
