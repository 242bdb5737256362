import { buildSortKey, type Page } from '@tapcrib/domain'
import { createInputError } from './errors'

/** The cursor is the offset of the next row. */
export function getPage<Row>(
    rows: Row[],
    { cursor = '0', limit }: { cursor?: string; limit: number },
): Page<Row> {
    if (!/^\d+$/.test(cursor)) {
        throw createInputError({ cursor: 'cursor is malformed' })
    }
    const endIndex = Number(cursor) + limit
    return {
        rows: rows.slice(Number(cursor), endIndex),
        nextCursor: endIndex < rows.length ? String(endIndex) : null,
    }
}

export function toSinglePage<Row>(rows: Row[]): Page<Row> {
    return { rows, nextCursor: null }
}

/** Returns true if `filterValue` is unset or equals one of `rowValues`. */
export function isFilterMatch<Value>(
    filterValue: Value | undefined,
    ...rowValues: Value[]
): boolean {
    return filterValue === undefined || rowValues.includes(filterValue)
}

/** Compares by code unit, independent of the locale. */
export function compareText(left: string, right: string): number {
    return Number(left > right) - Number(left < right)
}

export function sortByName<Row extends { id: string }>(
    rows: Row[],
    getName: (row: Row) => string,
): Row[] {
    return rows.toSorted(
        (left, right) =>
            compareText(
                buildSortKey(getName(left)),
                buildSortKey(getName(right)),
            ) || compareText(left.id, right.id),
    )
}
