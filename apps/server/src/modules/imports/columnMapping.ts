import type { ColumnMapping, ImportField, ImportOptions } from '@tapcrib/domain'
import { InvalidInputError } from '../../http/errors'
import { buildMatchKey } from './cellText'
import { findMaxBy } from './findMaxBy'
import { matchHeader } from './headerNames'

/** Resolves `requestedMapping` to indexes into `headers`, or detects the mapping if none is requested. */
export function resolveColumnMapping(
    headers: string[],
    requestedMapping: ImportOptions['columnMapping'],
): ColumnMapping {
    function resolveColumn(field: ImportField): number | null {
        return requestedMapping
            ? findRequestedColumn(headers, field, requestedMapping[field])
            : detectColumn(headers, field)
    }

    return {
        name: resolveColumn('name'),
        category: resolveColumn('category'),
        serial: resolveColumn('serial'),
        siteName: resolveColumn('siteName'),
        tagUid: resolveColumn('tagUid'),
    }
}

function detectColumn(headers: string[], field: ImportField): number | null {
    const candidates = headers.flatMap((header, index) => {
        const match = matchHeader(header)
        return match?.field === field ? [{ index, rank: match.rank }] : []
    })
    return findMaxBy(candidates, ({ rank }) => -rank)?.index ?? null
}

function findRequestedColumn(
    headers: string[],
    field: ImportField,
    column: number | string | null = null,
): number | null {
    if (column === null) {
        return null
    }
    const index =
        typeof column === 'number'
            ? column
            : headers.map(buildMatchKey).indexOf(buildMatchKey(column))
    if (headers[index] === undefined) {
        const path = `columnMapping.${field}`
        throw new InvalidInputError({
            [path]: `${path} must be the index or header of a column in the file`,
        })
    }
    return index
}
