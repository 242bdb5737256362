import { randomUUID } from 'node:crypto'
import type {
    Action,
    ImportPreview,
    ImportResult,
    ImportRowStatus,
} from '@tapcrib/domain'
import type { MemberContext, WriteContext } from '../../context'
import { InvalidInputError } from '../../http/errors'
import { executeActions } from '../actions/executeActions'
import { recordOrganisationEvents } from '../events/recordEvents'
import { insertSites } from '../sites/queries'
import { buildSiteCreatedEvent } from '../sites/service'
import { InvalidFileError } from './errors'
import type { ParsedFile } from './parseImportFile'
import { planImport, type PlannedRow } from './planImport'

export interface ImportRequest {
    file: ParsedFile
    siteId: string | undefined
}

export async function previewImport(
    context: MemberContext,
    { file, siteId }: ImportRequest,
): Promise<ImportPreview> {
    const { rows, newSites } = await planImport(context, file.rows, siteId)
    return {
        ...file,
        rows: rows.map(({ siteId: _siteId, ...row }) => row),
        newSiteNames: newSites.map(({ name }) => name),
    }
}

/** Plans under the organisation's lock, so a concurrent or retried import finds these items existing. */
export async function importItems(
    context: WriteContext,
    { file, siteId }: ImportRequest,
): Promise<ImportResult> {
    if (file.columnMapping.name === null) {
        throw new InvalidFileError(
            'name_column_missing',
            'file has no recognised name column; set columnMapping.name',
        )
    }
    const { rows, newSites } = await planImport(context, file.rows, siteId)
    const actions = filterRows(rows, 'new').map((row) =>
        buildCreateAction(context, row),
    )

    await insertSites(context.db, newSites)
    await recordOrganisationEvents(context, newSites.map(buildSiteCreatedEvent))
    const results = await executeActions(context, actions)
    const refusedResult = results.find(({ status }) => status !== 'applied')
    if (refusedResult) {
        throw new Error(
            `A planned item was refused: ${JSON.stringify(refusedResult)}`,
        )
    }
    return {
        createdCount: actions.length,
        existingCount: filterRows(rows, 'existing').length,
        invalidCount: filterRows(rows, 'invalid').length,
    }
}

function filterRows(rows: PlannedRow[], status: ImportRowStatus): PlannedRow[] {
    return rows.filter((row) => row.status === status)
}

function buildCreateAction(
    { now, deviceId }: WriteContext,
    { rowNumber, name, category, serial, tagUid, siteId }: PlannedRow,
): Action {
    if (siteId === null) {
        throw new InvalidInputError({
            siteId: `siteId is required, because row ${rowNumber} names no site`,
        })
    }
    const id = randomUUID()
    return {
        id,
        type: 'create_item',
        itemId: id,
        at: now,
        deviceId,
        payload: { name, category, serial, tagUid, siteId },
    }
}
