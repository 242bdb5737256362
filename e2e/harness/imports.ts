import type { ImportResult } from '@tapcrib/domain'
import type { Phone } from './Phone'
import type { TestOrganisation } from './TestOrganisation'

/** Picks a file with `content` on the first screen of the import. */
export async function chooseImportFile(
    phone: Phone,
    content: string | Uint8Array<ArrayBuffer>,
    fileName = 'Tool list 2027.csv',
): Promise<void> {
    // Playwright transfers a plain `Uint8Array`, but not a `Buffer`.
    await phone.controls.setNextDocument(
        fileName,
        typeof content === 'string' ? content : new Uint8Array(content),
    )
    await phone.pressButton('Choose file')
}

/** Imports `content` through the API. Rows without a site go to the first site. */
export function importCsv(
    { owner, site }: TestOrganisation,
    content: string,
): Promise<ImportResult> {
    const form = new FormData()
    form.append('file', new Blob([content]), 'items.csv')
    form.append('siteId', site.id)
    return owner.api.sendRequest('POST', '/imports', form)
}
